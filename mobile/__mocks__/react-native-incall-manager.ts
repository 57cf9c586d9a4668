import { DeviceEventEmitter, Platform } from 'react-native';

export default {
  start() {
    // Only Android reports its routes, and it sends the list as JSON text.
    if (Platform.OS !== 'android') return;
    DeviceEventEmitter.emit('onAudioDeviceChanged', {
      availableAudioDeviceList: '["SPEAKER_PHONE","EARPIECE"]',
    });
  },
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  async chooseAudioRoute() {
    if (Platform.OS === 'ios') throw new TypeError('chooseAudioRoute is not a function');
  },
};
