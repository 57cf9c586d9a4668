import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// By default the keychain is shut while the phone is locked, which is when recordings play.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: (name: string): Promise<string | null> => SecureStore.getItemAsync(name, options),
  set: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value, options),
  remove: (name: string): Promise<void> => SecureStore.deleteItemAsync(name, options),
};

/** Whose app this is. It is kept outside the keychain, which outlives an uninstall on iOS. */
export const currentPerson = {
  get: (): Promise<string | null> => AsyncStorage.getItem('person'),
  set: (userId: string): Promise<void> => AsyncStorage.setItem('person', userId),
  clear: (): Promise<void> => AsyncStorage.removeItem('person'),
};
