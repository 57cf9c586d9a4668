export { View as RTCView } from 'react-native';

class Track {
  enabled = true;
  constructor(readonly kind: string) {}
  /** It only disables: releasing the stream is what frees the hardware. */
  stop() {
    this.enabled = false;
  }
  getSettings = () => ({ facingMode: 'user' });
  addEventListener() {}
}

export class MediaStream {
  constructor(private readonly tracks: Track[]) {}
  getTracks = () => this.tracks;
  toURL = () => 'stream';
  release() {}
}

export const permissions = { request: async () => true };

export const mediaDevices = {
  getUserMedia: async ({ video }: { video?: unknown }) =>
    new MediaStream([new Track(video ? 'video' : 'audio')]),
  /** Cameras, one placeholder microphone, and no outputs. */
  enumerateDevices: async () => [
    { kind: 'videoinput', deviceId: '1', facing: 'front' },
    { kind: 'videoinput', deviceId: '0', facing: 'environment' },
    { kind: 'audioinput', deviceId: 'audio-1', label: 'Audio' },
  ],
};
