import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useSignIn } from '@/api/identity';
import { goHome } from '@/ui/navigation';
import { takeDestination } from './destination';
import { SignInSteps } from './SignInSteps';

function moveOn(): void {
  const destination = takeDestination();
  if (destination) router.replace(destination);
  else goHome();
}

export function SignInScreen(): ReactNode {
  const signedIn = useSignIn(({ account }) => account !== null);
  useFocusEffect(useCallback(() => (signedIn ? moveOn() : undefined), [signedIn]));
  return signedIn ? null : <SignInSteps />;
}
