import { plainAmount } from '@hypno/contract/payments/money';
import { newPackageSchema, type Package } from '@hypno/contract/payments/packages';
import { NumberInput, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { http } from '../api/client';
import { useStaff } from '../api/use-staff';
import { readPricedForm } from '../booking/priced-form';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog } from '../ui/dialogs';

export function PackageForm({ bundle }: { bundle?: Package }): ReactElement {
  const { currency } = useStaff().practice;
  const form = useForm({
    initialValues: {
      name: bundle?.name ?? '',
      sessions: bundle?.sessions ?? 4,
      validDays: bundle?.validDays ?? 180,
      priceMinor: bundle ? plainAmount(bundle.priceMinor, currency) : '',
    },
    validate: (values) => readPricedForm(newPackageSchema, values, currency).errors,
  });
  const save = useMutation({
    mutationFn: (body: z.infer<typeof newPackageSchema>): Promise<unknown> =>
      bundle
        ? http.PATCH('/packages/{id}', { params: { path: { id: bundle.id } }, body })
        : http.POST('/packages', { body }),
    onSuccess: closeDialog,
  });
  const submit = form.onSubmit((values) => {
    const { body } = readPricedForm(newPackageSchema, values, currency);
    if (body) save.mutate(body);
  });

  return (
    <DialogForm action="Save" request={save} onSubmit={submit}>
      <TextInput
        label="Name"

        data-autofocus
        {...form.getInputProps('name')}
      />
      <SimpleGrid cols={2}>
        <NumberInput label="Sessions" {...form.getInputProps('sessions')} />
        <NumberInput label="Days to use them" {...form.getInputProps('validDays')} />
      </SimpleGrid>
      <TextInput
        label={`Price (${currency})`}
        description="For the whole package."
        inputMode="decimal"
        {...form.getInputProps('priceMinor')}
      />
    </DialogForm>
  );
}
