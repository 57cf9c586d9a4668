import { videoAllowance, type LinkQuality } from './link-quality';

/** What each side tells the other several times a second, directly, so that it needs no server. */
export interface Pulse {
  microphone: 'on' | 'muted' | 'unavailable';
  camera: boolean;
  /** How well the sender of this pulse is receiving. */
  quality: LinkQuality;
}

export function readPulse(text: unknown): Pulse | null {
  try {
    const { microphone, camera, quality } = JSON.parse(String(text));
    const valid =
      ['on', 'muted', 'unavailable'].includes(microphone) &&
      typeof camera === 'boolean' &&
      Object.keys(videoAllowance).includes(quality);
    return valid ? { microphone, camera, quality } : null;
  } catch {
    return null;
  }
}
