export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock';

/** What a test can see of, and do to, the keychain. */
export const keychain = { locked: false, entries: new Map<string, { value: string; accessible?: string }>() };

export async function getItemAsync(key: string) {
  const entry = keychain.entries.get(key);
  if (entry && keychain.locked && !entry.accessible) throw new Error('User interaction is not allowed.');
  return entry?.value ?? null;
}

export async function setItemAsync(key: string, value: string, options?: { keychainAccessible?: string }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (value.length > 2048) throw new Error('The value is too large for the keychain.');
  // An entry keeps the accessibility of its first write.
  const { accessible } = keychain.entries.get(key) ?? { accessible: options?.keychainAccessible };
  keychain.entries.set(key, { value, accessible });
}

export async function deleteItemAsync(key: string) {
  keychain.entries.delete(key);
}
