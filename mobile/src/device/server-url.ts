import Constants from 'expo-constants';

/** The one server that this build talks to, with no slash at the end. */
export const serverUrl: string = Constants.expoConfig?.extra?.serverUrl;
