export interface AudioStatus {
  /** `closed` is the last that a listener hears: it closed the audio, or other audio took the one player. */
  state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed' | 'closed';
  positionSec: number;
  rate: number;
}

export interface AudioRequest {
  uri: string;
  startSec?: number;
  autoplay: boolean;
  /** Called from the player's own events, which keep coming while a locked phone has stopped its timers. */
  onStatus?: (status: AudioStatus) => void;
}

/** Does nothing once it is closed. */
export interface OpenAudio {
  play: () => void;
  pause: () => void;
  seek: (positionSec: number) => void;
  close: () => void;
}

/** Anyone can read a lock screen, so it never names the recording. */
export const LOCK_SCREEN_LABEL = { title: 'Your recording', artist: 'Hypnotherapy Practice' };
