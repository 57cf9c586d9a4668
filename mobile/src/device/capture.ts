import { Linking, Platform } from 'react-native';
import * as native from 'react-native-webrtc';
import type { DeviceOption } from './capture-types';

// The preview's camera closes some time after it unmounts, and WebRTC only logs a camera that is busy.
const PREVIEW_CLOSING_MS = 400;

const streams = new Map<MediaStreamTrack, native.MediaStream>();
let previewed = false;

/** iOS ignores audio constraints. */
export const canSoftenVoice = Platform.OS === 'android';

/** Device Check shows expo-camera's picture, so the call has to open the camera afresh. */
export const previewIsCallCamera = false;

export const openPermissionSettings: (() => void) | null = () => void Linking.openSettings();

// The library follows the browser's interfaces, though its types do not say so.
export function createPeer(iceServers: RTCIceServer[]): RTCPeerConnection {
  // The constructor rewrites the servers that it is given.
  const copies = iceServers.map((server) => ({ ...server }));
  return new native.RTCPeerConnection({
    iceServers: copies,
    bundlePolicy: 'max-bundle',
  }) as unknown as RTCPeerConnection;
}

async function openTrack(constraints: object): Promise<MediaStreamTrack> {
  const stream = await native.mediaDevices.getUserMedia(constraints);
  const track = stream.getTracks()[0] as unknown as MediaStreamTrack;
  streams.set(track, stream);
  return track;
}

/** A phone has one microphone as far as WebRTC knows; the audio route decides which. */
export function openMicrophone(_id: string | undefined, softVoice: boolean): Promise<MediaStreamTrack> {
  return openTrack({ audio: softVoice ? { googNoiseSuppression: false, googHighpassFilter: false } : true });
}

export async function openCamera(id: string | undefined): Promise<MediaStreamTrack> {
  if (previewed) await new Promise((resolve) => setTimeout(resolve, PREVIEW_CLOSING_MS));
  previewed = false;
  return openTrack({ video: { facingMode: id ?? 'user', width: 1280, height: 720, frameRate: 24 } });
}

export async function openPreviewCamera(_id: string | undefined): Promise<MediaStreamTrack | null> {
  if (!(await native.permissions.request({ name: 'camera' }))) {
    throw Object.assign(new Error('The camera is not allowed.'), { name: 'NotAllowedError' });
  }
  previewed = true;
  return null;
}

export function closeTrack(track: MediaStreamTrack): void {
  // Stopping only disables a track; releasing its stream frees the hardware.
  track.stop();
  streams.get(track)?.release();
  streams.delete(track);
}

/** By direction, which expo-camera and WebRTC both understand, rather than by each lens. */
export async function listCameras(): Promise<DeviceOption[]> {
  const devices = (await native.mediaDevices.enumerateDevices()) as { facing?: string }[];
  return [
    { facing: 'front', id: 'user', label: 'Front camera' },
    { facing: 'environment', id: 'environment', label: 'Back camera' },
  ]
    .filter(({ facing }) => devices.some((device) => device.facing === facing))
    .map(({ id, label }) => ({ id, label }));
}
