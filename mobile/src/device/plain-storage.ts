import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted. Anything about a person goes through ./storage instead. */
export const plainStorage = {
  get: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  set: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
  remove: async (keys: string[]): Promise<void> => {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: (): Promise<readonly string[]> => AsyncStorage.getAllKeys(),
};
