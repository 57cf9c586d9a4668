import { DeviceEventEmitter, Platform } from 'react-native';

const BUILT_IN = ['SPEAKER_PHONE', 'EARPIECE'];

/** Only Android reports its routes, and it sends the list as JSON text. */
export function reportHeadsets(...headsets: string[]) {
  if (Platform.OS !== 'android') return;
  const availableAudioDeviceList = JSON.stringify([...BUILT_IN, ...headsets]);
  DeviceEventEmitter.emit('onAudioDeviceChanged', { availableAudioDeviceList });
}

export default {
  start: jest.fn(() => void Promise.resolve().then(() => reportHeadsets())),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  chooseAudioRoute: jest.fn(async () => {
    if (Platform.OS === 'ios') throw new TypeError('chooseAudioRoute is not a function');
  }),
};
