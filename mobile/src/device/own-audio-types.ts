/** Audio that was recorded or picked on this device, and is kept here until it is discarded. */
export interface OwnAudio {
  id: string;
  fileName: string;
  bytes: number;
}

export interface AudioUpload {
  url: string;
  token: string;
  fields: Record<string, string>;
  onProgress: (share: number) => void;
}

export interface UploadReply {
  status: number;
  body: string;
}

export interface VoiceRecorder {
  /** False if the microphone is not allowed. */
  start: () => Promise<boolean>;
  pause: () => void;
  resume: () => void;
  finish: () => Promise<OwnAudio>;
  /** The length so far, and the loudness now from 0 to 1. */
  read: () => { seconds: number; level: number };
}
