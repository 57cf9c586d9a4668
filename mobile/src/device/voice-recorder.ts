import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, useRef } from 'react';
import { meterLevel } from './capture-types';
import { keepAudio } from './own-audio';
import type { VoiceRecorder } from './own-audio-types';

// AAC in an M4A file, which both phones play and the server stores as it comes.
const SPEECH = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
};

const PAUSE_CHECK_MS = 100;

export function useVoiceRecorder(): VoiceRecorder {
  // A phone that locks itself would stop the recording.
  useKeepAwake();
  const recorder = useAudioRecorder(SPEECH);
  const paused = useRef(false);

  // expo-audio resumes a paused recorder by itself, with no event, when the app comes back or a phone call ends.
  useEffect(() => {
    const timer = setInterval(
      () => paused.current && recorder.isRecording && recorder.pause(),
      PAUSE_CHECK_MS,
    );
    return () => clearInterval(timer);
  }, [recorder]);

  return useMemo(
    () => ({
      async start() {
        if (!(await requestRecordingPermissionsAsync()).granted) return false;
        await setAudioModeAsync({
          allowsRecording: true,
          playsInSilentMode: true,
          interruptionMode: 'doNotMix',
        });
        // Passing the options again makes a new file for each take.
        await recorder.prepareToRecordAsync(SPEECH);
        recorder.record();
        return true;
      },
      pause() {
        paused.current = true;
        recorder.pause();
      },
      resume() {
        paused.current = false;
        recorder.record();
      },
      async finish() {
        paused.current = false;
        await recorder.stop();
        if (!recorder.uri) throw new Error('Nothing was recorded.');
        return keepAudio(recorder.uri, 'recording.m4a');
      },
      read() {
        const { durationMillis, metering = -Infinity } = recorder.getStatus();
        return { seconds: durationMillis / 1000, level: meterLevel(metering) };
      },
    }),
    [recorder],
  );
}
