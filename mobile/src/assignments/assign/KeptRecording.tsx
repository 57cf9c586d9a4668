import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ownAudioUri } from '@/device/own-audio';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChoiceChip } from '@/ui/Chip';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/Field';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { describeEnding } from '../wording';
import {
  dropRecording,
  keepRecording,
  uploadWrites,
  useUploadProgress,
  type PersonalRecording,
} from './personal-recordings';
import { PreviewButton, stopPreview } from './PreviewButton';

/** A personal recording on its way from this device to the library: named, then uploaded. */
export function KeptRecording({
  recording,
  onUpload,
}: {
  recording: PersonalRecording;
  onUpload: () => void;
}): ReactNode {
  const { audio, title, ending, practiceId } = recording;
  const write = uploadWrites.usePending().find(({ key }) => key === audio.id);
  const share = useUploadProgress((uploads) => uploads[audio.id]);
  const [titleError, setTitleError] = useState<string>();

  function upload(): void {
    if (!title.trim()) return setTitleError('Give it a title.');
    setTitleError(undefined);
    stopPreview();
    onUpload();
    void uploadWrites.enqueue(recording, { key: audio.id, practiceId });
  }

  async function discard(): Promise<void> {
    const message = 'It has not been uploaded, and this app’s copy will be erased.';
    if (
      !(await confirm({
        title: 'Discard this recording?',
        message,
        confirmLabel: 'Discard',
        destructive: true,
      }))
    )
      return;
    stopPreview();
    await uploadWrites.discard(audio.id);
    await dropRecording(recording);
  }

  if (share !== undefined) {
    return (
      <Card>
        <Text variant="label">{title}</Text>
        <ProgressBar value={share} label={`Uploading ${title}`} />
        <Text variant="detail">
          {share < 1 ? `Uploading, ${Math.floor(share * 100)}%` : 'Preparing the audio…'}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          New personal recording
        </Text>
        <PreviewButton id={audio.id} title={title} findUri={() => ownAudioUri(audio)} />
      </View>
      <Field
        label="Title"
        value={title}
        error={titleError}
        onChangeText={(text) => keepRecording({ ...recording, title: text })}
      />
      <View role="radiogroup" aria-label="How it ends" className="flex-row flex-wrap gap-2">
        {(['awake', 'asleep'] as const).map((option) => (
          <ChoiceChip
            key={option}
            className="grow"
            label={describeEnding(option === 'asleep')}
            selected={option === ending}
            onPress={() => keepRecording({ ...recording, ending: option })}
          />
        ))}
      </View>
      {write && (
        <Text variant="detail" tone="warning" role="alert">
          {write.refusal ?? 'Not uploaded yet.'} It is safe on this device.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button small variant="secondary" label="Discard" onPress={() => void discard()} />
        <Button small className="grow" label={write ? 'Try again' : 'Upload'} onPress={upload} />
      </View>
    </Card>
  );
}
