import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { listAudioDevices, routeAudio, sharesAudioRoute, startCallAudio, startsMuted } from '@/device/call-audio';
import { keepCallAwake, letCallSleep } from '@/device/call-service';
import {
  closeTrack,
  listCameras,
  openCamera,
  openMicrophone,
  openPreviewCamera,
  previewIsCallCamera,
} from '@/device/capture';
import {
  captureProblem,
  type CaptureProblem,
  type DeviceKind,
  type DeviceOption,
} from '@/device/capture-types';
import { releasePlayer } from '@/device/player';
import { useDevicePreferences } from '../device-preferences';
import { describeFallback, newcomer, pickDevice } from '../rules/device-choice';

type Input = 'microphone' | 'camera';
type Purpose = 'check' | 'call';

interface OwnDevices {
  purpose: Purpose | null;
  microphone: MediaStreamTrack | null;
  camera: MediaStreamTrack | null;
  problems: Partial<Record<Input, CaptureProblem>>;
  options: Record<DeviceKind, DeviceOption[]>;
  inUse: Partial<Record<DeviceKind, DeviceOption>>;
  /** Whether both inputs have been opened or have failed. */
  ready: boolean;
  /** Says that a device went away. */
  notice: string | null;
  muted: boolean;
  cameraOff: boolean;
}

const closed = {
  purpose: null,
  microphone: null,
  camera: null,
  problems: {},
  options: { camera: [], microphone: [], speaker: [] },
  inUse: {},
  ready: false,
  notice: null,
} satisfies Partial<OwnDevices>;

export const useOwnDevices = create<OwnDevices>(() => ({ ...closed, muted: startsMuted, cameraOff: false }));
const { getState, setState } = useOwnDevices;

const holders = new Set<{ purpose: Purpose }>();
const changes = new Mutex();
/** What each input was last opened as, so that it is reopened only when that changes. */
const opened: Partial<Record<Input, string>> = {};
let stopAudio: (() => void) | null = null;
let justConnected: string | undefined;

function closeInput(input: Input): void {
  const track = getState()[input];
  if (track) closeTrack(track);
  opened[input] = undefined;
}

async function setInput(
  input: Input,
  as: string,
  open: () => Promise<MediaStreamTrack | null>,
): Promise<void> {
  if (opened[input] === as) return;
  // Closed first: a phone has one camera to give, and a browser shares one microphone's processing.
  closeInput(input);
  opened[input] = as;
  let problem: CaptureProblem | undefined;
  const track = await open().catch((error: unknown) => {
    problem = captureProblem(error);
    return null;
  });
  if (track) {
    track.enabled = input === 'camera' || !getState().muted;
    track.onended = () => void reopenDevice(input);
  }
  setState(({ problems }) => ({ [input]: track, problems: { ...problems, [input]: problem } }));
}

async function chooseDevices(): Promise<OwnDevices['inUse']> {
  const options = { ...(await listAudioDevices()), camera: await listCameras() };
  const before = getState();
  const remembered = useDevicePreferences.getState();
  if (sharesAudioRoute)
    justConnected = newcomer(before.options.speaker, options.speaker)?.id ?? justConnected;
  const speaker =
    options.speaker.find(({ id }) => id === justConnected) ?? pickDevice(options.speaker, remembered.speaker);
  const inUse = {
    camera: pickDevice(options.camera, remembered.camera),
    microphone: sharesAudioRoute ? speaker : pickDevice(options.microphone, remembered.microphone),
    speaker,
  };
  const notice = (['microphone', 'speaker', 'camera'] as const)
    .map((kind) => describeFallback(kind, before.inUse[kind], options[kind], inUse[kind]))
    .find(Boolean);
  setState({ options, inUse, notice: notice ?? before.notice });
  // An output that cannot be taken leaves the sound where it was.
  if (speaker && speaker.id !== before.inUse.speaker?.id) await routeAudio(speaker.id).catch(() => undefined);
  return inUse;
}

async function openInputs(purpose: Purpose): Promise<void> {
  const { microphone, camera } = await chooseDevices();
  const { softVoice } = useDevicePreferences.getState();
  await setInput('microphone', `${sharesAudioRoute || microphone?.id} ${softVoice}`, () =>
    openMicrophone(microphone?.id, softVoice),
  );
  const previewOnly = purpose === 'check' && !previewIsCallCamera;
  if (getState().cameraOff) await setInput('camera', 'off', async () => null);
  else {
    await setInput('camera', `${camera?.id} ${previewOnly}`, () =>
      (previewOnly ? openPreviewCamera : openCamera)(camera?.id),
    );
  }
}

async function closeAll(): Promise<void> {
  if (!stopAudio) return;
  closeInput('microphone');
  closeInput('camera');
  stopAudio();
  stopAudio = null;
  justConnected = undefined;
  setState(closed);
  await letCallSleep();
}

/** Makes what is open match what is wanted. Every change comes through here, one at a time. */
function reconcile(): Promise<void> {
  return changes.runExclusive(async () => {
    if (holders.size === 0) return closeAll();
    const purpose = [...holders].some((holder) => holder.purpose === 'call') ? 'call' : 'check';
    setState({ purpose });
    if (!stopAudio) releasePlayer();
    stopAudio ??= await startCallAudio(() => void reconcile());
    await openInputs(purpose);
    // A browser names its devices only once they are allowed, so a first visit needs a second look.
    if (!getState().inUse.camera || !getState().inUse.microphone) await openInputs(purpose);
    setState({ ready: true });
    // Android refuses a new service to an app that is already in the background; the call then goes on without.
    if (purpose === 'call') await keepCallAwake(getState().microphone !== null).catch(() => undefined);
  });
}

/** Keeps the camera and microphone open until the returned function is called. */
export function holdDevices(purpose: Purpose): () => Promise<void> {
  const holder = { purpose };
  holders.add(holder);
  void reconcile();
  return () => {
    holders.delete(holder);
    return reconcile();
  };
}

export function reopenDevice(input: Input): Promise<void> {
  opened[input] = undefined;
  return reconcile();
}

export function chooseDevice(kind: DeviceKind, id: string): Promise<void> {
  const audioRoute = sharesAudioRoute && kind !== 'camera';
  if (audioRoute) justConnected = undefined;
  useDevicePreferences.setState({ [audioRoute ? 'speaker' : kind]: id });
  setState({ notice: null });
  return reconcile();
}

export function setSoftVoice(softVoice: boolean): Promise<void> {
  useDevicePreferences.setState({ softVoice });
  return reconcile();
}

export function setMuted(muted: boolean): void {
  const { microphone } = getState();
  if (microphone) microphone.enabled = !muted;
  setState({ muted });
}

/** Closes the camera rather than sending black, so that its light goes out. */
export function setCameraOff(cameraOff: boolean): Promise<void> {
  setState({ cameraOff });
  return reconcile();
}

export function reportBusyCamera(): void {
  setState(({ problems }) => ({ problems: { ...problems, camera: 'busy' } }));
}

export function dismissDeviceNotice(): void {
  setState({ notice: null });
}

/** Mute and camera-off carry over into a Rejoin, but not into the next session. */
export function resetSwitches(): void {
  setState({ muted: startsMuted, cameraOff: false });
}
