import { Mutex } from 'async-mutex';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { plainStorage } from './plain-storage';
import { storageKeyName } from './secret-names';
import { secrets } from './secrets';

/** One person's JSON values, encrypted with a key of their own. Operations take effect in the order asked. */
export interface PersonStorage {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  keys(prefix?: string): Promise<string[]>;
  /** Erases every value and the key. Later writes are dropped, so that a straggler leaves nothing behind. */
  destroy(): Promise<void>;
}

async function loadKey(name: string): Promise<AESEncryptionKey> {
  const stored = await secrets.get(name);
  if (stored) return AESEncryptionKey.import(stored, 'base64');
  const key = await AESEncryptionKey.generate();
  await secrets.set(name, await key.encoded('base64'));
  return key;
}

// Android's `fromCombined` takes bytes only, though its types allow base64.
function unpack(base64: string): AESSealedData {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return AESSealedData.fromCombined(bytes);
}

export async function openStorage(userId: string): Promise<PersonStorage> {
  const keyName = storageKeyName(userId);
  const folder = `${userId}/`;
  const cipherKey = await loadKey(keyName);
  const turns = new Mutex();
  let destroyed = false;

  const storedKeys = async (prefix: string): Promise<string[]> =>
    (await plainStorage.keys()).filter((key) => key.startsWith(folder + prefix));

  return {
    get: (key) =>
      turns.runExclusive(async () => {
        const sealed = await plainStorage.get(folder + key);
        if (sealed === null) return null;
        try {
          const bytes = await aesDecryptAsync(unpack(sealed), cipherKey);
          return JSON.parse(new TextDecoder().decode(bytes));
        } catch {
          // Its key is gone, as after a restore onto another phone, so nobody can read it again.
          return null;
        }
      }),
    set: (key, value) => {
      const bytes = new TextEncoder().encode(JSON.stringify(value));
      return turns.runExclusive(async () => {
        if (destroyed) return;
        const sealed = await aesEncryptAsync(bytes, cipherKey);
        await plainStorage.set(folder + key, await sealed.combined('base64'));
      });
    },
    remove: (key) => turns.runExclusive(() => plainStorage.remove([folder + key])),
    keys: (prefix = '') =>
      turns.runExclusive(async () => (await storedKeys(prefix)).map((key) => key.slice(folder.length))),
    destroy: () =>
      turns.runExclusive(async () => {
        destroyed = true;
        await secrets.remove(keyName);
        await plainStorage.remove(await storedKeys(''));
      }),
  };
}
