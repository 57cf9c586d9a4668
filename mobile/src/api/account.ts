import { Mutex } from 'async-mutex';
import { tokenName } from '@/device/secret-names';
import { currentPerson, secrets } from '@/device/secrets';
import { openStorage } from '@/device/storage';
import { toast } from '@/ui/toast';
import { client, clientWith, dataOf, useRejectedToken } from './client';
import { currentToken, updateAccount, useSignIn, type Account } from './identity';
import { writeQueue } from './pending-writes';
import { readSavedStates, runSignOutCleanups } from './person-store';
import { tokenFor, usePracticeTokens } from './practice-tokens';
import { queryClient } from './query-client';
import { eraseCaches, readCache } from './saved-cache';

type SavedAccount = Pick<Account, 'token' | 'identity' | 'chosenProfileId'>;
type Person = Pick<Account, 'storage' | 'savedStates'>;

const changes = new Mutex();
let stopSavingCache: (() => void) | undefined;

async function openPerson(userId: string): Promise<Person> {
  const storage = await openStorage(userId);
  const [savedStates] = await Promise.all([readSavedStates(storage), writeQueue.open(storage)]);
  return { storage, savedStates };
}

function closeCache(): void {
  stopSavingCache?.();
  queryClient.clear();
}

async function enter(saved: SavedAccount, { storage, savedStates }: Person): Promise<void> {
  const { token, identity, chosenProfileId } = saved;
  const openCache = identity.practice && (await readCache(storage, identity.practice.id));
  // The cache and the token change in one step, so that no answer from one practice lands in another's.
  closeCache();
  stopSavingCache = openCache?.();
  useSignIn.setState({ account: { ...saved, storage, savedStates } });
  usePracticeTokens.setState({ [identity.practice?.id ?? 'none']: token });
  await Promise.all([
    storage.set('account', { token, identity, chosenProfileId }),
    secrets.set(tokenName(identity.user.id), token),
    currentPerson.set(identity.user.id),
  ]);
}

/** Opens the app as the person and practice that a token stands for. */
export function signIn(token: string, chosenProfileId: string | null = null): Promise<void> {
  return changes.runExclusive(async () => {
    const identity = await dataOf(clientWith(token).GET('/me'));
    const { account } = useSignIn.getState();
    const person =
      account && account.identity.user.id === identity.user.id ? account : await openPerson(identity.user.id);
    await enter({ token, identity, chosenProfileId }, person);
  });
}

/** Reopens the last sign-in, from what the device has saved if it can, so that no connection is needed. */
export async function resume(): Promise<void> {
  const userId = await currentPerson.get();
  const token = userId && (await secrets.get(tokenName(userId)));
  if (!userId || !token) return;
  const person = await openPerson(userId);
  const saved = await person.storage.get<SavedAccount>('account');
  await (saved?.token === token ? enter(saved, person) : signIn(token));
}

export async function switchPractice(practiceId: string): Promise<void> {
  await signIn(await tokenFor(practiceId));
}

/** Asks again who the user is, as after adding a child. */
export async function refreshIdentity(): Promise<void> {
  const token = currentToken();
  const identity = await dataOf(client.GET('/me'));
  if (token === currentToken()) updateAccount({ identity });
}

async function leave({ identity }: Account, { forGood }: { forGood: boolean }): Promise<void> {
  useSignIn.setState({ account: null });
  closeCache();
  writeQueue.close();
  await Promise.all([
    secrets.remove(tokenName(identity.user.id)),
    currentPerson.clear(),
    runSignOutCleanups(identity.user.id, forGood),
  ]);
}

/**
 * Erases everything of the user's from this device, unsent work included, and gives up its tokens.
 * `lastRequest` must succeed first. It may end the token, which then is not taken for a 401.
 */
export function signOut(lastRequest?: () => Promise<unknown>): Promise<void> {
  return changes.runExclusive(async () => {
    const { account } = useSignIn.getState();
    if (!account) return;
    await lastRequest?.();
    const tokens = new Set([account.token, ...Object.values(usePracticeTokens.getState())]);
    await Promise.all([account.storage.destroy(), leave(account, { forGood: true })]);
    // Offline this fails, and the tokens, which nobody holds any more, lapse by themselves.
    await Promise.allSettled(
      [...tokens].map((token) => clientWith(token).POST('/auth/signout', { body: {} })),
    );
  });
}

// A 401 erases what came from the server. Unsent work waits for the same person to sign in again.
useRejectedToken.subscribe(({ token }) => {
  void changes.runExclusive(async () => {
    const { account } = useSignIn.getState();
    if (account?.token !== token) return;
    usePracticeTokens.setState({}, true);
    await leave(account, { forGood: false });
    await Promise.all([eraseCaches(account.storage), account.storage.remove('account')]);
    toast('You have been signed out. Sign in again to carry on.');
  });
});
