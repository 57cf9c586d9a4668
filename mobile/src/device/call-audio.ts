import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { androidRoutes, iosRoutes } from './audio-routes';
import type { AudioOptions } from './capture-types';

const TEST_SOUND_MS = 3000;
const SESSION_SETTLING_MS = 1000;

const routes = Platform.OS === 'android' ? androidRoutes : iosRoutes;
let routeId: string | undefined;
let settling: ReturnType<typeof setTimeout> | undefined;

/** On a phone the microphone and the speaker are one route, and choosing either moves both. */
export const sharesAudioRoute = true;
export const startsMuted = false;

/** Takes the phone's audio session, until the returned function gives it back. */
export async function startCallAudio(onDevicesChanged: () => void): Promise<() => void> {
  // Only ever set here, ahead of the call: during one it would replace the call's session.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
    allowsRecording: true,
  });
  const stopWatching = await routes.watch(onDevicesChanged);
  InCallManager.start({ media: 'video' });
  return () => {
    routeId = undefined;
    stopWatching();
    InCallManager.stop();
  };
}

export async function listAudioDevices(): Promise<AudioOptions> {
  const options = routes.list();
  return { microphone: options, speaker: options };
}

export async function routeAudio(id: string): Promise<void> {
  routeId = id;
  await routes.choose(id);
}

/** WebRTC plays the voice by itself, but resets the route as it starts. */
export function playVoice(track: MediaStreamTrack | null): void {
  clearTimeout(settling);
  if (!track) return;
  settling = setTimeout(() => {
    // A route that has just gone is dealt with when the list changes.
    if (routeId) routes.choose(routeId).catch(() => undefined);
  }, SESSION_SETTLING_MS);
}

export async function playTestSound(): Promise<void> {
  const player = createAudioPlayer(require('../../assets/test-sound.mp3'), { keepAudioSessionActive: true });
  player.play();
  setTimeout(() => player.remove(), TEST_SOUND_MS);
}
