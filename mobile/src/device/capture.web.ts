import type { DeviceOption } from './capture-types';

export const canSoftenVoice = true;
export const previewIsCallCamera = true;

/** A page cannot open the browser's permission settings. */
export const openPermissionSettings: (() => void) | null = null;

export function createPeer(iceServers: RTCIceServer[]): RTCPeerConnection {
  return new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
}

async function openTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  return stream.getTracks()[0] as MediaStreamTrack;
}

export function openMicrophone(id: string | undefined, softVoice: boolean): Promise<MediaStreamTrack> {
  return openTrack({ audio: { deviceId: id && { exact: id }, noiseSuppression: !softVoice } });
}

export function openCamera(id: string | undefined): Promise<MediaStreamTrack> {
  return openTrack({ video: { deviceId: id && { exact: id }, width: 640, height: 480 } });
}

export const openPreviewCamera: (id: string | undefined) => Promise<MediaStreamTrack | null> = openCamera;

export function closeTrack(track: MediaStreamTrack): void {
  track.stop();
}

/** Empty until the user has allowed that kind of device. */
export async function listBrowserDevices(kind: MediaDeviceKind): Promise<DeviceOption[]> {
  // Absent on a page that is served without HTTPS.
  const devices = (await navigator.mediaDevices?.enumerateDevices()) ?? [];
  return devices
    .filter((device) => device.kind === kind && device.deviceId)
    .map((device) => ({
      id: device.deviceId,
      label: device.label.replace(/ \([\da-f]{4}:[\da-f]{4}\)$/, ''),
    }));
}

export function listCameras(): Promise<DeviceOption[]> {
  return listBrowserDevices('videoinput');
}
