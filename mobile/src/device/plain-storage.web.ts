import { delMany, get, keys, set } from 'idb-keyval';
import type * as phone from './plain-storage';

export const plainStorage: typeof phone.plainStorage = {
  get: async (key) => (await get<string>(key)) ?? null,
  set: (key, value) => set(key, value),
  remove: (names) => delMany(names),
  keys: () => keys<string>(),
};
