import { activitySchema, type ActivityInput, type ContentItem } from '@hypno/contract/library/schemas';
import { Textarea, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { http } from '../api/client';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog } from '../ui/dialogs';

export function ActivityForm({ item }: { item?: ContentItem }): ReactElement {
  const form = useForm({
    initialValues: { title: item?.title ?? '', prompt: item?.prompt ?? '' },
    validate: schemaResolver(activitySchema, { sync: true }),
  });
  const save = useMutation({
    mutationFn: (body: ActivityInput): Promise<unknown> =>
      item
        ? http.PATCH('/library/{id}', { params: { path: { id: item.id } }, body })
        : http.POST('/activities', { body }),
    onSuccess: closeDialog,
  });

  return (
    <DialogForm action="Save" request={save} onSubmit={form.onSubmit((body) => save.mutate(body))}>
      <TextInput label="Title" data-autofocus {...form.getInputProps('title')} />
      <Textarea
        label="Prompt"
        description={
          item
            ? 'Clients who already have it keep the earlier wording.'
            : 'The client answers this in writing.'
        }
        minRows={5}
        {...form.getInputProps('prompt')}
      />
    </DialogForm>
  );
}
