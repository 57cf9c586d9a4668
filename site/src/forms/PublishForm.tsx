import type { FormTemplate } from '@hypno/contract/forms/templates';
import { Alert, Checkbox, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import { DialogForm } from '../ui/DialogForm';
import { announce, closeDialog } from '../ui/dialogs';
import { countLookalikes } from './field-list';

export function PublishForm({ template }: { template: FormTemplate }): ReactElement {
  const lookalikes = countLookalikes(template.fields);
  const form = useForm({ initialValues: { signAgain: false } });
  const publish = api.useMutation('post', '/form-templates/{id}/publish', {
    onSuccess: ({ publishedVersion }) => {
      closeDialog();
      announce(`Version ${publishedVersion} is published.`);
    },
  });

  return (
    <DialogForm
      action="Publish"
      request={publish}
      onSubmit={form.onSubmit((body) => publish.mutate({ params: { path: { id: template.id } }, body }))}
    >
      {template.publishedVersion === null ? (
        <Text>
          Clients will see this form in the app.
          {template.requiredBeforeSession && ' They must fill it in before they can join a session.'}
        </Text>
      ) : (
        <>
          <Text>Forms that are already signed keep the wording they were signed with.</Text>
          <Checkbox
            label="Ask clients who signed an earlier version to sign again"
            {...form.getInputProps('signAgain', { type: 'checkbox' })}
          />
        </>
      )}
      {lookalikes > 0 && (
        <Alert color="caution">
          {lookalikes} fields have the same label as another on their page. Clients may not know which is
          which unless you relabel them.
        </Alert>
      )}
    </DialogForm>
  );
}
