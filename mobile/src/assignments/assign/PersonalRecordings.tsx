import { MAX_RECORDING_BYTES } from '@hypno/contract/library/limits';
import { FileAudioIcon } from 'phosphor-react-native/src/icons/FileAudio';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { serverNow } from '@/api/clock';
import { useIdentity } from '@/api/identity';
import { callIsLive } from '@/call/call-store';
import { discardAudio, pickAudio } from '@/device/own-audio';
import type { OwnAudio } from '@/device/own-audio-types';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { formatDate } from '@/ui/time';
import { toast } from '@/ui/toast';
import { KeptRecording } from './KeptRecording';
import { keepRecording, usePersonalRecordings } from './personal-recordings';
import { RecorderSheet } from './RecorderSheet';

interface PersonalRecordingsProps {
  clientProfileId: string;
  /** Gives the id that the library item will have. */
  onUpload: (id: string) => void;
}

export function PersonalRecordings({ clientProfileId, onUpload }: PersonalRecordingsProps): ReactNode {
  const practiceId = useIdentity().practice.id;
  const kept = usePersonalRecordings().kept.filter(
    (recording) => recording.clientProfileId === clientProfileId,
  );
  const [recording, setRecording] = useState(false);

  const keep = (audio: OwnAudio, title: string): void =>
    keepRecording({ audio, title, practiceId, clientProfileId, ending: 'awake' });

  async function pick(): Promise<void> {
    try {
      const audio = await pickAudio();
      if (!audio) return;
      if (audio.bytes <= MAX_RECORDING_BYTES) return keep(audio, audio.fileName.replace(/\.\w+$/, ''));
      toast('A recording can be up to 1 GB, and that file is larger.', { tone: 'danger' });
      await discardAudio(audio);
    } catch {
      toast('That file could not be opened. Check that this device has free space.', { tone: 'danger' });
    }
  }

  const record = (): void =>
    callIsLive() ? toast('You can record once the call has ended.') : setRecording(true);

  return (
    <Section title="For this client only">
      {kept.map((each) => (
        <KeptRecording key={each.audio.id} recording={each} onUpload={() => onUpload(each.audio.id)} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="secondary"
          className="grow"
          icon={MicrophoneIcon}
          label="Record"
          onPress={record}
        />
        <Button
          small
          variant="secondary"
          className="grow"
          icon={FileAudioIcon}
          label="Pick a file"
          onPress={() => void pick()}
        />
      </View>
      {recording && (
        <RecorderSheet
          onDone={(audio) => {
            setRecording(false);
            if (audio) keep(audio, `Recorded for you, ${formatDate(serverNow())}`);
          }}
        />
      )}
    </Section>
  );
}
