import { useEffect, useState } from 'react';
import { meterLevel } from './capture-types';

/** How loud the microphone is, from 0 to 1. */
export function useMicrophoneLevel(track: MediaStreamTrack): number {
  const [level, setLevel] = useState(0);

  useEffect(() => {
    const context = new AudioContext();
    // Long enough to cover the time between two readings.
    const analyser = new AnalyserNode(context, { fftSize: 8192 });
    context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
    const samples = new Float32Array(analyser.fftSize);
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
      setLevel(meterLevel(10 * Math.log10(power)));
    }, 120);
    return () => {
      clearInterval(timer);
      void context.close();
    };
  }, [track]);

  return level;
}
