import { waitFor } from '@testing-library/react-native';
import { AudioModule } from 'expo-audio';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { useDevicePreferences } from '../device-preferences';
import {
  chooseDevice,
  holdDevices,
  reopenDevice,
  resetSwitches,
  setCameraOff,
  setMuted,
  useOwnDevices,
} from './own-devices';

const { phoneCapture } =
  require('react-native-webrtc') as typeof import('../../../__mocks__/react-native-webrtc');
const { reportHeadsets } =
  require('react-native-incall-manager') as typeof import('../../../__mocks__/react-native-incall-manager');

// A build's URL scheme comes from its native manifest.
jest.mock('expo-linking', () => ({ createURL: (path: string) => `app:/${path}` }));

const android = Platform.OS === 'android';
const devices = useOwnDevices.getState;
const held = () => [...phoneCapture.held].map(({ kind }) => kind).sort();
const until = (check: () => void) => waitFor(check, { timeout: 30_000 });
let releases: (() => Promise<void>)[] = [];

const builtIn = { name: 'iPhone Microphone', type: 'MicrophoneBuiltIn', uid: 'built-in' };
let inputs = [builtIn];
const setInput = jest.fn();
jest
  .spyOn(AudioModule, 'AudioRecorder')
  .mockImplementation(() => ({ getAvailableInputs: () => inputs, setInput }) as never);

async function hold(purpose: 'check' | 'call') {
  releases.push(holdDevices(purpose));
  // Changes go one at a time, so this one finishes after the opening has.
  await setCameraOff(false);
}

afterEach(async () => {
  for (const release of releases) await release();
  releases = [];
  await BackgroundService.stop();
  resetSwitches();
  useDevicePreferences.setState({ softVoice: false }, true);
  phoneCapture.allowed = { microphone: true, camera: true };
  jest.clearAllMocks();
});

test('Device Check leaves the camera to its preview, the call takes it, and leaving frees everything', async () => {
  await hold('check');
  expect([held(), BackgroundService.isRunning()]).toEqual([['audio'], false]);
  await hold('call');
  expect([held(), BackgroundService.isRunning()]).toEqual([['audio', 'video'], android]);
  await setCameraOff(true);
  expect(held()).toEqual(['audio']);
  for (const release of releases) await release();
  expect(held()).toEqual([]);
  expect(InCallManager.start).toHaveBeenCalledTimes(1);
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test('the back camera replaces the front one, and a reopened microphone is still muted', async () => {
  await hold('call');
  await chooseDevice('camera', 'environment');
  expect([held(), devices().camera?.getSettings().facingMode]).toEqual([['audio', 'video'], 'environment']);
  setMuted(true);
  await reopenDevice('microphone');
  expect(devices().microphone?.enabled).toBe(false);
});

test('without the microphone permission the call has a camera, and starts no microphone service', async () => {
  phoneCapture.allowed.microphone = false;
  await hold('call');
  expect([devices().problems.microphone, held(), BackgroundService.isRunning()]).toEqual([
    'denied',
    ['video'],
    false,
  ]);
  phoneCapture.allowed.microphone = true;
  await reopenDevice('microphone');
  expect([devices().problems.microphone, held(), BackgroundService.isRunning()]).toEqual([
    undefined,
    ['audio', 'video'],
    android,
  ]);
});

test('microphone and speaker move together, to a new headset and back when it goes', async () => {
  const labels = () => [devices().inUse.microphone?.label, devices().inUse.speaker?.label];
  await hold('call');
  await until(() => expect(labels()).toEqual(['Phone speaker', 'Phone speaker']));
  const { microphone } = devices();

  await chooseDevice('microphone', 'EARPIECE');
  expect(labels()).toEqual(['Phone at your ear', 'Phone at your ear']);
  if (android) expect(InCallManager.chooseAudioRoute).toHaveBeenLastCalledWith('EARPIECE');
  else expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(false);

  inputs = [builtIn, { name: 'Bluetooth headset', type: 'BluetoothHFP', uid: 'BLUETOOTH' }];
  reportHeadsets('BLUETOOTH');
  await until(() =>
    expect(android ? InCallManager.chooseAudioRoute : setInput).toHaveBeenLastCalledWith('BLUETOOTH'),
  );
  inputs = [builtIn];
  reportHeadsets();
  await until(() =>
    expect(devices().notice).toBe('Bluetooth headset was disconnected. Now using Phone at your ear.'),
  );
  expect(devices().microphone).toBe(microphone);
});
