import { Asset } from 'expo-asset';
import type { AudioOptions } from './capture-types';
import { listBrowserDevices } from './capture.web';

export const sharesAudioRoute = false;

/** The demo opens one of its two tabs muted, so that one computer does not howl. */
export const startsMuted = performance.getEntriesByType('navigation').some(({ name }) => /[?&#]muted=1/.test(name));

let speakerId = '';
let voice: HTMLAudioElement | undefined;

async function sendToSpeaker(audio: HTMLAudioElement): Promise<void> {
  // A browser that cannot choose an output lists none, so the id stays empty there.
  if (speakerId) await audio.setSinkId(speakerId);
}

export async function startCallAudio(onDevicesChanged: () => void): Promise<() => void> {
  navigator.mediaDevices?.addEventListener('devicechange', onDevicesChanged);
  return () => navigator.mediaDevices?.removeEventListener('devicechange', onDevicesChanged);
}

export async function listAudioDevices(): Promise<AudioOptions> {
  return {
    microphone: await listBrowserDevices('audioinput'),
    speaker: await listBrowserDevices('audiooutput'),
  };
}

export async function routeAudio(id: string): Promise<void> {
  speakerId = id;
  if (voice) await sendToSpeaker(voice);
}

/** The voice has an element of its own, outside any screen, so that it carries on as the user moves about. */
export function playVoice(track: MediaStreamTrack | null): void {
  if (voice) voice.srcObject = null;
  voice?.remove();
  voice = undefined;
  if (!track) return;
  voice = document.body.appendChild(document.createElement('audio'));
  voice.autoplay = true;
  voice.srcObject = new MediaStream([track]);
  // A speaker that has just gone leaves the voice on the default one.
  sendToSpeaker(voice).catch(() => undefined);
}

export async function playTestSound(): Promise<void> {
  const sound = new Audio(Asset.fromModule(require('../../assets/test-sound.mp3')).uri);
  await sendToSpeaker(sound);
  await sound.play();
}
