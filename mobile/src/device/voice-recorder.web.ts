import { useEffect, useState } from 'react';
import { meterLevel } from './capture-types';
import type { VoiceRecorder } from './own-audio-types';
import { keepAudio } from './own-audio.web';

const AAC = 'audio/mp4;codecs=mp4a.40.2';

function createRecorder(): VoiceRecorder & { release: () => void } {
  let take: { recorder: MediaRecorder; context: AudioContext; meter: AnalyserNode } | undefined;

  function release(): void {
    take?.recorder.stream.getTracks().forEach((track) => track.stop());
    void take?.context.close();
    take = undefined;
  }

  return {
    async start() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
      if (!stream) return false;
      const context = new AudioContext();
      const meter = context.createAnalyser();
      context.createMediaStreamSource(stream).connect(meter);
      // AAC needs no conversion on the server; a browser without that encoder makes WebM or Ogg.
      const recorder = new MediaRecorder(stream, MediaRecorder.isTypeSupported(AAC) ? { mimeType: AAC } : {});
      recorder.start();
      take = { recorder, context, meter };
      return true;
    },
    // The meter's clock stops and starts with the recorder, and so gives the length.
    pause() {
      take?.recorder.pause();
      void take?.context.suspend();
    },
    resume() {
      take?.recorder.resume();
      void take?.context.resume();
    },
    async finish() {
      const recorder = take?.recorder;
      if (!recorder) throw new Error('Nothing was recorded.');
      const blob = await new Promise<Blob>((resolve) => {
        recorder.ondataavailable = ({ data }) => resolve(data);
        recorder.stop();
      });
      release();
      return keepAudio(blob, 'recording');
    },
    read() {
      if (!take) return { seconds: 0, level: 0 };
      const samples = new Float32Array(take.meter.fftSize);
      take.meter.getFloatTimeDomainData(samples);
      const power = samples.reduce((total, sample) => total + sample * sample, 0) / samples.length;
      return { seconds: take.context.currentTime, level: meterLevel(10 * Math.log10(power)) };
    },
    release,
  };
}

export function useVoiceRecorder(): VoiceRecorder {
  const [recorder] = useState(createRecorder);
  useEffect(() => recorder.release, [recorder]);
  return recorder;
}
