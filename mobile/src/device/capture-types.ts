export type DeviceKind = 'camera' | 'microphone' | 'speaker';

export interface DeviceOption {
  id: string;
  label: string;
}

export type CaptureProblem = 'denied' | 'missing' | 'busy';

export interface AudioOptions {
  microphone: DeviceOption[];
  speaker: DeviceOption[];
}

export interface TrackViewProps {
  track: MediaStreamTrack | null;
  /** Your own picture: mirrored, and drawn above the other person's. */
  own?: boolean;
  label: string;
}

export interface CameraPreviewProps {
  cameraId: string | undefined;
  track: MediaStreamTrack | null;
  onBusy: () => void;
}

/** Names the way forward from a failure of getUserMedia, whose error names both platforms share. */
export function captureProblem(error: unknown): CaptureProblem {
  const name = (error as { name?: string } | null)?.name ?? '';
  if (['NotAllowedError', 'SecurityError'].includes(name)) return 'denied';
  return ['NotFoundError', 'OverconstrainedError'].includes(name) ? 'missing' : 'busy';
}

/** Places decibels on a meter from 0 to 1, on which a whisper still shows. */
export function meterLevel(decibels: number): number {
  return Math.min(1, Math.max(0, (decibels + 60) / 50));
}
