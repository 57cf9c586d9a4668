import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { signIn } from '@/api/account';
import { useSignIn } from '@/api/identity';
import { queryClient } from '@/api/query-client';

configure({ asyncUtilTimeout: 30_000 });

// The real server's answers arrive when they will, which no act() can wrap.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterAll(() => queryClient.clear());

/** The whole app at a path, on real timers, as a token's holder or as nobody. */
export async function openApp(path: string, token?: string) {
  if (token) await signIn(token);
  else useSignIn.setState({ account: null });
  useSignIn.setState({ started: true });
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
}
