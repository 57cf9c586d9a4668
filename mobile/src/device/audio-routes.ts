import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { DeviceOption } from './capture-types';

const LOUDSPEAKER = { id: 'SPEAKER_PHONE', label: 'Phone speaker' };
const EARPIECE = { id: 'EARPIECE', label: 'Phone at your ear' };
const IOS_POLL_MS = 1500;

interface AudioRoutes {
  watch: (onChange: () => void) => Promise<() => void>;
  /** Headsets first, since the first is used until the user chooses. */
  list: () => DeviceOption[];
  choose: (id: string) => Promise<void>;
}

let reported: string[] = [];

export const androidRoutes: AudioRoutes = {
  async watch(onChange) {
    if (Number(Platform.Version) >= 31)
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
    const subscription = DeviceEventEmitter.addListener('onAudioDeviceChanged', (event) => {
      reported = JSON.parse(event.availableAudioDeviceList);
      onChange();
    });
    return () => {
      subscription.remove();
      reported = [];
    };
  },
  list: () =>
    [
      { id: 'BLUETOOTH', label: 'Bluetooth headset' },
      { id: 'WIRED_HEADSET', label: 'Wired headset' },
      LOUDSPEAKER,
      EARPIECE,
    ].filter(({ id }) => reported.includes(id)),
  async choose(id) {
    await InCallManager.chooseAudioRoute(id);
  },
};

// Never records. Its input methods act on the shared audio session, which nothing else of ours reaches.
let session: AudioRecorder | undefined;

function iosInputs(): ReturnType<AudioRecorder['getAvailableInputs']> {
  return session?.getAvailableInputs() ?? [];
}

export const iosRoutes: AudioRoutes = {
  async watch(onChange) {
    const { ios, ...common } = RecordingPresets.HIGH_QUALITY;
    session ??= new AudioModule.AudioRecorder({ ...common, ...ios });
    // iOS tells the library nothing when a Bluetooth headset comes or goes.
    let known = '';
    const poll = setInterval(() => {
      const current = JSON.stringify(iosInputs());
      if (current !== known) onChange();
      known = current;
    }, IOS_POLL_MS);
    return () => clearInterval(poll);
  },
  list: () => [
    ...iosInputs()
      .filter(({ type }) => type !== 'MicrophoneBuiltIn')
      .map(({ uid, name }) => ({ id: uid, label: name })),
    LOUDSPEAKER,
    EARPIECE,
  ],
  async choose(id) {
    InCallManager.setForceSpeakerphoneOn(id === LOUDSPEAKER.id);
    const inputs = iosInputs();
    const input =
      inputs.find(({ uid }) => uid === id) ?? inputs.find(({ type }) => type === 'MicrophoneBuiltIn');
    if (input) session?.setInput(input.uid);
  },
};
