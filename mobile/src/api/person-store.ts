import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { PersonStorage } from '@/device/storage';
import { useSignIn, type Account } from './identity';

const FOLDER = 'state/';

/** Read before the first screen, so that a store has its saved state from the moment it is made. */
export async function readSavedStates(storage: PersonStorage): Promise<Account['savedStates']> {
  const read = async (key: string): Promise<[string, object | null]> => [
    key.slice(FOLDER.length),
    await storage.get<object>(key),
  ];
  return Object.fromEntries(await Promise.all((await storage.keys(FOLDER)).map(read)));
}

/** A store of JSON data that belongs to whoever is signed in. It saves itself, encrypted, on each change. */
export function personStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  let owner = useSignIn.getState().account;
  const saved = (): State => ({ ...initial, ...owner?.savedStates[name] });
  let loaded = saved();
  const store = create<State>(() => loaded);

  store.subscribe((state) => {
    if (state !== loaded) void owner?.storage.set(FOLDER + name, state);
  });
  useSignIn.subscribe(({ account }) => {
    if (account?.storage === owner?.storage) return;
    owner = account;
    loaded = saved();
    store.setState(loaded, true);
  });
  return store;
}

/** `forGood` is false after a 401, when unsent work is kept for the same user. */
type Cleanup = (userId: string, forGood: boolean) => unknown;
const cleanups: Cleanup[] = [];

/** Registers what to erase, outside the encrypted storage, when a sign-in ends. */
export function onSignOut(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export async function runSignOutCleanups(userId: string, forGood: boolean): Promise<void> {
  await Promise.allSettled(cleanups.map(async (cleanup) => cleanup(userId, forGood)));
}
