import { MAX_PDF_BYTES, MAX_PDF_PAGES } from '@hypno/contract/forms/limits';
import { newFormTemplateSchema } from '@hypno/contract/forms/templates';
import { TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../api/client';
import { useUpload } from '../api/use-upload';
import { ChooseFile, fileProblem } from '../ui/ChooseFile';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog } from '../ui/dialogs';
import { UploadProgress } from '../ui/UploadProgress';

const PDF_LIMIT = `${MAX_PDF_BYTES / 1024 ** 2} MB`;

export function NewForm({ fromPdf }: { fromPdf: boolean }): ReactElement {
  const navigate = useNavigate();
  function openBuilder({ id }: { id: string }): void {
    closeDialog();
    void navigate(`/forms/${id}`);
  }
  const create = api.useMutation('post', '/form-templates', { onSuccess: openBuilder });
  const upload = useUpload('/form-templates/pdf', openBuilder);
  const form = useForm({
    initialValues: { title: '', file: null as File | null },
    validate: (values) => ({
      ...schemaResolver(newFormTemplateSchema, { sync: true })(values),
      file: fromPdf ? fileProblem(values.file, MAX_PDF_BYTES, PDF_LIMIT) : null,
    }),
  });

  return (
    <DialogForm
      action="Continue"
      request={fromPdf ? upload : create}
      onSubmit={form.onSubmit(({ title, file }) =>
        file ? upload.start({ title, file }) : create.mutate({ body: { title } }),
      )}
    >
      {fromPdf && (
        <ChooseFile
          accept=".pdf,application/pdf"
          hint={`Fillable, printed or scanned. Up to ${PDF_LIMIT} and ${MAX_PDF_PAGES} pages.`}
          file={form.values.file}
          error={form.errors.file}
          onChoose={(file, title) => form.setValues({ file, title: form.values.title || title })}
        />
      )}
      <TextInput label="Title" data-autofocus {...form.getInputProps('title')} />
      {upload.isPending && <UploadProgress percent={upload.percent} afterwards="Reading the PDF…" />}
    </DialogForm>
  );
}
