// Written from the library's source, awkward parts included. It is not the library.
export { View as RTCView } from 'react-native';

/** What a test can see of, and do to, the phone's camera and microphone. */
export const phoneCapture = {
  allowed: { microphone: true, camera: true },
  /** Tracks whose hardware has not been released. */
  held: new Set<Track>(),
};

class Track {
  enabled = true;
  constructor(
    readonly kind: string,
    readonly constraints: Record<string, unknown>,
  ) {}
  /** It only disables: releasing the stream is what frees the hardware. */
  stop() {
    this.enabled = false;
  }
  getSettings = () => ({ facingMode: this.constraints.facingMode });
}

export class MediaStream {
  constructor(private readonly tracks: Track[]) {}
  getTracks = () => this.tracks;
  toURL = () => 'stream';
  release(releaseTracks = true) {
    if (releaseTracks) for (const track of this.tracks) phoneCapture.held.delete(track);
  }
}

export const permissions = {
  request: async ({ name }: { name: 'microphone' | 'camera' }) => phoneCapture.allowed[name],
};

export const mediaDevices = {
  /** With one permission denied it still resolves, less that track. */
  async getUserMedia({ audio, video }: { audio?: object; video?: object }) {
    const tracks = [
      ...(audio && phoneCapture.allowed.microphone ? [new Track('audio', { ...audio })] : []),
      ...(video && phoneCapture.allowed.camera ? [new Track('video', { ...video })] : []),
    ];
    if (tracks.length === 0) return Promise.reject({ name: 'SecurityError', message: 'Permission denied.' });
    for (const track of tracks) phoneCapture.held.add(track);
    return new MediaStream(tracks);
  },
  /** Cameras, one placeholder microphone, and no outputs. */
  enumerateDevices: async () => [
    { kind: 'videoinput', deviceId: '1', facing: 'front' },
    { kind: 'videoinput', deviceId: '0', facing: 'environment' },
    { kind: 'audioinput', deviceId: 'audio-1', label: 'Audio' },
  ],
};
