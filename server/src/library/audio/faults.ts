import { MAX_RECORDING_HOURS } from '@hypno/contract/library/limits';
import { Refusal } from '../../platform/refusal';

const audioFaults = {
  empty_file: 'That file is empty. Save or export the recording again, then upload it.',
  not_audio: 'That file is not audio. Choose an MP3, M4A, AAC, WAV, AIFF, FLAC, Ogg, WebM or WMA recording.',
  cut_short:
    'That recording is cut short: the end of the file is missing. Copy or export it again, then upload it.',
  damaged_audio:
    'That recording is damaged or copy-protected, and cannot be played. Export it again as an MP3.',
  too_long: `That recording is over the limit of ${MAX_RECORDING_HOURS} hours. Split it into parts.`,
  needs_ffmpeg:
    'This server takes only MP3 and M4A recordings until ffmpeg is installed on it (on Debian: apt install ffmpeg). Export the recording as an MP3, or ask whoever runs the server.',
} as const;

export type AudioFaultCode = keyof typeof audioFaults;

/** Something wrong with an uploaded recording that its sender can put right. */
export class AudioFault extends Refusal {
  constructor(override readonly code: AudioFaultCode) {
    super(code === 'too_long' ? 413 : 400, code, audioFaults[code], 'file');
  }
}

export function refuseIfTooLong(seconds: number): void {
  // Encoders pad the end, so a recording of exactly the limit measures a little over it.
  if (seconds > MAX_RECORDING_HOURS * 3600 + 1) throw new AudioFault('too_long');
}

/** Whether so much less was found than the header promised that rounding cannot explain it. */
export function fallsShort(foundSeconds: number, promisedSeconds: number): boolean {
  return promisedSeconds - foundSeconds > Math.max(0.25, Math.min(2, promisedSeconds / 100));
}
