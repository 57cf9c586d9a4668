import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { OwnAudio } from '@/device/own-audio-types';
import { releasePlayer } from '@/device/player';
import { useVoiceRecorder } from '@/device/voice-recorder';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { formatSeconds } from '@/ui/time';

const METER_BARS = 40;
const METER_EVERY_MS = 120;
const NO_MICROPHONE = 'Allow the microphone in this device’s settings, then try again. Or pick a file instead.';

/** Mounted only while it is open. Closing it mid-take keeps the take. */
export function RecorderSheet({ onDone }: { onDone: (audio: OwnAudio | null) => void }): ReactNode {
  const recorder = useVoiceRecorder();
  const [stage, setStage] = useState<'ready' | 'waiting' | 'recording' | 'paused'>('ready');
  const [problem, setProblem] = useState<string>();
  const [meter, setMeter] = useState({ seconds: 0, levels: Array<number>(METER_BARS).fill(0) });

  useEffect(() => {
    if (stage !== 'recording') return;
    const timer = setInterval(() => {
      const { seconds, level } = recorder.read();
      setMeter(({ levels }) => ({ seconds, levels: [...levels.slice(1), level] }));
    }, METER_EVERY_MS);
    return () => clearInterval(timer);
  }, [recorder, stage]);

  async function start(): Promise<void> {
    setStage('waiting');
    releasePlayer();
    const started = await recorder.start().catch(() => false);
    setProblem(started ? undefined : NO_MICROPHONE);
    setStage(started ? 'recording' : 'ready');
  }

  function togglePause(): void {
    if (stage === 'recording') recorder.pause();
    else recorder.resume();
    setStage(stage === 'recording' ? 'paused' : 'recording');
  }

  async function finish(): Promise<void> {
    if (stage === 'waiting') return;
    if (stage === 'ready') return onDone(null);
    setStage('waiting');
    try {
      onDone(await recorder.finish());
    } catch {
      setProblem('The recording could not be kept. Check that this device has free space.');
      setStage('ready');
    }
  }

  const underWay = stage === 'recording' || stage === 'paused';
  return (
    <Sheet open onClose={() => void finish()} title="Personal recording">
      <View className="items-center gap-1">
        <Text className="text-5xl font-light" style={{ fontVariant: ['tabular-nums'] }}>
          {formatSeconds(meter.seconds)}
        </Text>
        <Text variant="detail" tone={stage === 'recording' ? 'danger' : 'muted'} aria-live="polite" className="text-center">
          {{ recording: 'Recording', paused: 'Paused' }[stage as string] ?? 'Only this client will be able to hear it.'}
        </Text>
      </View>
      <View aria-hidden className="h-16 flex-row items-center justify-center gap-1">
        {meter.levels.map((level, index) => (
          <View key={index} className={`w-0.75 rounded-full ${underWay ? 'bg-accent' : 'bg-pressed'}`} style={{ height: 3 + level * 60 }} />
        ))}
      </View>
      {problem && <Notice tone="warning" message={problem} />}
      {underWay ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            className="grow"
            icon={stage === 'recording' ? PauseIcon : MicrophoneIcon}
            label={stage === 'recording' ? 'Pause' : 'Carry on'}
            onPress={togglePause}
          />
          <Button className="grow" label="Finish" onPress={() => void finish()} />
        </View>
      ) : (
        <Button icon={MicrophoneIcon} label="Start recording" busy={stage === 'waiting'} onPress={() => void start()} />
      )}
    </Sheet>
  );
}
