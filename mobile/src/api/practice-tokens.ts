import { client, dataOf, useRejectedToken } from './client';
import { unreachable } from './errors';
import { useSignIn } from './identity';
import { personStore } from './person-store';

/** A token is bound to one practice. These are the ones that this device holds, by practice. */
export const usePracticeTokens = personStore<Record<string, string>>('tokens', {});

useRejectedToken.subscribe(({ token }) => {
  const accepted = Object.entries(usePracticeTokens.getState()).filter(([, held]) => held !== token);
  usePracticeTokens.setState(Object.fromEntries(accepted), true);
});

export async function tokenFor(practiceId: string): Promise<string> {
  const { account } = useSignIn.getState();
  if (!account) throw unreachable();
  if (account.identity.practice?.id === practiceId) return account.token;
  const held = usePracticeTokens.getState()[practiceId];
  if (held) return held;
  const { token } = await dataOf(client.POST('/auth/switch', { body: { practiceId } }));
  usePracticeTokens.setState({ [practiceId]: token });
  return token;
}
