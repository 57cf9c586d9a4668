import type { AudioMode, AudioStatus } from 'expo-audio';
import { useState } from 'react';
import { Platform } from 'react-native';

// Written from the library's Swift and Kotlin, awkward parts included. It is not the library.

const STATUS_EVERY_SEC = 0.5;
const ANDROID_BACKGROUND_GRACE_SEC = 180;

/** What a test can see of, and do to, the phone's audio. */
export const phoneAudio = {
  mode: {} as Partial<AudioMode>,
  players: [] as FakePlayer[],
  locked: false,
  durationSec: 600,
  /** Addresses that fail to load. */
  broken: new Set<string>(),
};

export class FakePlayer {
  uri: string | undefined;
  isLoaded = false;
  playing = false;
  currentTime = 0;
  lockScreen: { title?: string } | null = null;
  /** iOS never removes the handlers that an activation adds. */
  activations = 0;
  private lockedSec = 0;
  private readonly listeners = new Set<(status: Partial<AudioStatus>) => void>();

  addListener(_event: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  replace({ uri }: { uri?: string }) {
    Object.assign(this, { uri, isLoaded: false, playing: false, currentTime: 0 });
    if (!uri) return;
    void Promise.resolve().then(() => {
      if (phoneAudio.broken.has(uri)) return this.fail();
      this.isLoaded = true;
      this.emit();
    });
  }

  play() {
    this.playing = this.isLoaded;
    this.emit();
  }

  pause() {
    if (!this.playing) return;
    this.playing = false;
    this.emit();
  }

  async seekTo(seconds: number, ...tolerances: number[]) {
    if (!this.isLoaded) return;
    // Without a tolerance of zero, iOS lands wherever suits it.
    const isLoose = Platform.OS === 'ios' && tolerances.join() !== '0,0';
    this.currentTime = isLoose ? seconds - (seconds % 7) : seconds;
    this.emit();
  }

  setActiveForLockScreen(active: boolean, metadata = {}) {
    this.lockScreen = active ? metadata : null;
    if (active) this.activations++;
  }

  remove() {
    this.listeners.clear();
  }

  /** The lock screen's or a headphone's play button. */
  pressRemotePlay() {
    if (this.lockScreen) this.play();
  }

  fail() {
    Object.assign(this, { isLoaded: false, playing: false, currentTime: 0 });
    this.emit({ error: 'Source error' });
  }

  /** Plays one status interval, unless the system has stopped it. Gives the seconds that went by. */
  tick(): number {
    if (phoneAudio.locked) this.lockedSec += STATUS_EVERY_SEC;
    const isReclaimed =
      Platform.OS === 'android' && !this.lockScreen && this.lockedSec > ANDROID_BACKGROUND_GRACE_SEC;
    if (phoneAudio.locked && (!phoneAudio.mode.shouldPlayInBackground || isReclaimed)) this.pause();
    if (this.playing) {
      this.currentTime = Math.min(this.currentTime + STATUS_EVERY_SEC, phoneAudio.durationSec);
      this.playing = this.currentTime < phoneAudio.durationSec;
      this.emit({ didJustFinish: !this.playing });
    }
    return STATUS_EVERY_SEC;
  }

  private emit(extra: Partial<AudioStatus> = {}) {
    const { currentTime, playing, isLoaded } = this;
    const timeControlStatus = playing ? 'playing' : 'paused';
    const status = {
      currentTime,
      playing,
      isLoaded,
      timeControlStatus,
      isBuffering: false,
      error: null,
      ...extra,
    };
    // Events cross from native code later, never during the call that caused them.
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }
}

export function createAudioPlayer() {
  const player = new FakePlayer();
  phoneAudio.players.push(player);
  return player;
}

/** Fields that are left out go back to their defaults. */
export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  phoneAudio.mode = mode;
}

class FakeRecorder {
  uri: string | null = null;
  async prepareToRecordAsync() {
    this.uri = 'file:///cache/recording.m4a';
  }
  record() {}
  pause() {}
  async stop() {}
  release() {}
  getStatus = () => ({ durationMillis: 0, metering: -160 });
  getAvailableInputs = () => [{ name: 'iPhone Microphone', type: 'MicrophoneBuiltIn', uid: 'built-in' }];
  getCurrentInput = async () => this.getAvailableInputs()[0];
  setInput() {}
}

export const AudioModule = { AudioRecorder: FakeRecorder };
export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' }, LOW_QUALITY: { extension: '.m4a' } };
export const useAudioRecorder = () => useState(() => new FakeRecorder())[0];
export const requestRecordingPermissionsAsync = async () => ({ granted: true });
