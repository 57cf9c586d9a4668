import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

const TAG = 'call';
// A locked phone may start the return-to-alertness recording only while a service still runs.
const LINGER_MS = 5000;

let stopping: ReturnType<typeof setTimeout> | undefined;

/** Keeps the screen on and, on Android, the microphone and timers alive in the background. */
export async function keepCallAwake(hasMicrophone: boolean): Promise<void> {
  clearTimeout(stopping);
  await activateKeepAwakeAsync(TAG);
  // Android refuses a microphone service to an app without the permission. iOS needs only its audio mode.
  if (Platform.OS !== 'android' || !hasMicrophone || BackgroundService.isRunning()) return;
  await BackgroundService.start(() => new Promise<void>(() => undefined), {
    taskName: TAG,
    taskTitle: 'Call in progress',
    taskDesc: 'Tap to return to it',
    taskIcon: { name: 'ic_launcher', type: 'mipmap' },
    linkingURI: createURL('/call'),
    foregroundServiceType: ['microphone'],
  });
}

export async function letCallSleep(): Promise<void> {
  clearTimeout(stopping);
  if (BackgroundService.isRunning()) stopping = setTimeout(() => void BackgroundService.stop(), LINGER_MS);
  await deactivateKeepAwake(TAG);
}
