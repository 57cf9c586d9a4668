import Constants from 'expo-constants';
import { withoutMessage } from './crash-scrubbing';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

let record: ((error: Error) => void) | undefined;

/** Does nothing in a build without Firebase's files, and nothing here may ever stop the app. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  try {
    const ownHandler = ErrorUtils.getGlobalHandler();
    const { getCrashlytics, recordError }: Crashlytics = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, error);
    // The library has just installed a handler that would send each error's message as it stands.
    ErrorUtils.setGlobalHandler((error, fatal) => {
      reportError(error);
      ownHandler(__DEV__ ? error : withoutMessage(error), fatal);
    });
  } catch {
    record = undefined;
  }
}

export function reportError(error: unknown): void {
  try {
    record?.(withoutMessage(error));
  } catch {
    // A report that cannot be made is dropped.
  }
}
