import { periodSchema } from '@hypno/contract/practices/administration';
import { SimpleGrid, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { bodyOf, http } from '../api/client';
import { useStaff } from '../api/use-staff';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog } from '../ui/dialogs';
import { dayIn } from '../ui/wording';

export function ExportForm({ table }: { table: 'bookings' | 'payments' }): ReactElement {
  const year = dayIn(useStaff().practice.timezone).slice(0, 4);
  const form = useForm({
    initialValues: { from: `${year}-01-01`, to: `${year}-12-31` },
    validate: schemaResolver(periodSchema, { sync: true }),
  });
  const download = useMutation({
    async mutationFn(query: typeof form.values) {
      const file = await bodyOf(http.GET(`/exports/${table}.csv`, { params: { query }, parseAs: 'blob' }));
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), {
        href,
        download: `${table}-${query.from}-to-${query.to}.csv`,
      }).click();
      URL.revokeObjectURL(href);
    },
    onSuccess: closeDialog,
  });

  return (
    <DialogForm
      action="Download CSV"
      request={download}
      onSubmit={form.onSubmit((period) => download.mutate(period))}
    >
      <SimpleGrid cols={2}>
        <TextInput type="date" label="First day" data-autofocus {...form.getInputProps('from')} />
        <TextInput type="date" label="Last day" {...form.getInputProps('to')} />
      </SimpleGrid>
    </DialogForm>
  );
}
