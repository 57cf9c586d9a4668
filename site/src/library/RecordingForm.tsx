import { MAX_RECORDING_BYTES, MAX_RECORDING_HOURS } from '@hypno/contract/library/limits';
import { type ContentItem, contentChangesSchema } from '@hypno/contract/library/schemas';
import { Checkbox, Radio, Stack, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import { useUpload } from '../api/use-upload';
import { ChooseFile, fileProblem } from '../ui/ChooseFile';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog } from '../ui/dialogs';
import { UploadProgress } from '../ui/UploadProgress';

const SIZE_LIMIT = `${MAX_RECORDING_BYTES / 1024 ** 3} GB`;

/** With no item it uploads a new recording. With one it edits it, or takes a file to replace it. */
export function RecordingForm({ item, replace }: { item?: ContentItem; replace?: boolean }): ReactElement {
  const needsFile = !item || replace;
  const upload = useUpload('/recordings', closeDialog);
  const change = api.useMutation('patch', '/library/{id}', { onSuccess: closeDialog });
  const form = useForm({
    initialValues: {
      file: null as File | null,
      title: item?.title ?? '',
      ending: item?.ending ?? 'awake',
      returnToAlertness: item?.returnToAlertness ?? false,
    },
    validate: (values) => ({
      ...schemaResolver(contentChangesSchema, { sync: true })(values),
      file: needsFile ? fileProblem(values.file, MAX_RECORDING_BYTES, SIZE_LIMIT) : null,
    }),
  });

  const submit = form.onSubmit(({ file, title, ending, ...marks }) => {
    const returnToAlertness = marks.returnToAlertness && ending === 'awake';
    if (file) {
      const replaced = item && { replacesId: item.id };
      upload.start({ title, ending, returnToAlertness: String(returnToAlertness), ...replaced, file });
    } else if (item) {
      change.mutate({ params: { path: { id: item.id } }, body: { title, ending, returnToAlertness } });
    }
  });

  return (
    <DialogForm
      action={needsFile ? 'Upload' : 'Save'}
      request={needsFile ? upload : change}
      onSubmit={submit}
    >
      {replace && (
        <Text c="dimmed">Clients who already have this recording keep it, with their progress.</Text>
      )}
      {needsFile && (
        <ChooseFile
          accept="audio/*,.m4a,.m4b,.mp4,.aac,.aif,.aiff,.flac,.opus,.webm,.wma"
          hint={`MP3, M4A, WAV and most other audio. Up to ${SIZE_LIMIT} and ${MAX_RECORDING_HOURS} hours.`}
          file={form.values.file}
          error={form.errors.file}
          onChoose={(file, title) => form.setValues({ file, title: form.values.title || title })}
        />
      )}
      <TextInput label="Title" data-autofocus {...form.getInputProps('title')} />
      <Radio.Group label="How it ends" {...form.getInputProps('ending')}>
        <Stack gap="sm" mt={4}>
          <Radio value="awake" label="Awake" description="It brings the listener back to full alertness." />
          <Radio value="asleep" label="Asleep" description="It leaves the listener to drift into sleep." />
        </Stack>
      </Radio.Group>
      {form.values.ending === 'awake' && (
        <Checkbox
          mt="xs"
          label="Use for return to alertness"
          description="Played to a client if the connection is lost during a session. It takes over from any other recording with this mark."
          {...form.getInputProps('returnToAlertness', { type: 'checkbox' })}
        />
      )}
      {upload.isPending && (
        <UploadProgress
          percent={upload.percent}
          afterwards="Checking the recording. A long one can take a few minutes."
        />
      )}
    </DialogForm>
  );
}
