import { AudioModule, RecordingPresets } from 'expo-audio';
import { File } from 'expo-file-system';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { meterLevel } from './capture-types';

/** Records only for the meter, since WebRTC reports no level before it connects. Returns how to stop. */
async function startMeter(onLevel: (level: number) => void): Promise<() => Promise<void>> {
  const { ios, android, ...common } = RecordingPresets.HIGH_QUALITY;
  const options = { ...common, ...(Platform.OS === 'ios' ? ios : android), isMeteringEnabled: true };
  const recorder = new AudioModule.AudioRecorder(options);
  await recorder.prepareToRecordAsync();
  recorder.record();
  const timer = setInterval(() => onLevel(meterLevel(recorder.getStatus().metering ?? -Infinity)), 120);

  return async () => {
    clearInterval(timer);
    const file = recorder.uri ? new File(recorder.uri) : null;
    try {
      await recorder.stop();
    } finally {
      if (file?.exists) file.delete();
      recorder.release();
    }
  };
}

/** How loud the microphone is, from 0 to 1. */
export function useMicrophoneLevel(track: MediaStreamTrack): number {
  const [level, setLevel] = useState(0);

  useEffect(() => {
    // A meter that cannot start stays at zero, which is what the user needs to see.
    const started = startMeter(setLevel).catch(() => undefined);
    return () => void started.then((stop) => stop?.()).catch(() => undefined);
  }, [track]);

  return level;
}
