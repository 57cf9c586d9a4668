import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { storageKeyName, tokenName } from './secret-names';

// By default the keychain is shut while the phone is locked, which is when recordings play.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, options),
  set: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value, options),
  remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, options),
};

const PERSON = 'person';

/** iOS keeps the keychain through an uninstall, so a new install erases what the last one left there. */
async function eraseLeftovers(): Promise<void> {
  const userId = await secrets.get(PERSON);
  if (userId) await Promise.all([tokenName(userId), storageKeyName(userId), PERSON].map(secrets.remove));
}

/** Whose app this is. */
export const currentPerson = {
  async get(): Promise<string | null> {
    const userId = await AsyncStorage.getItem(PERSON);
    if (!userId) await eraseLeftovers();
    return userId;
  },
  async set(userId: string): Promise<void> {
    await AsyncStorage.setItem(PERSON, userId);
    await secrets.set(PERSON, userId);
  },
  async clear(): Promise<void> {
    await secrets.remove(PERSON);
    await AsyncStorage.removeItem(PERSON);
  },
};
