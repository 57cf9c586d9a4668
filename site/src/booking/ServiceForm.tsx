import { newServiceSchema, type Service } from '@hypno/contract/booking/services';
import { plainAmount } from '@hypno/contract/payments/money';
import { NumberInput, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { http } from '../api/client';
import { useStaff } from '../api/use-staff';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog } from '../ui/dialogs';
import { readPricedForm } from './priced-form';

export function ServiceForm({ service }: { service?: Service }): ReactElement {
  const { currency } = useStaff().practice;
  const form = useForm({
    initialValues: {
      name: service?.name ?? '',
      durationMin: service?.durationMin ?? 60,
      priceMinor: service ? plainAmount(service.priceMinor, currency) : '',
      depositMinor: service?.depositMinor ? plainAmount(service.depositMinor, currency) : '',
    },
    validate: (values) => readPricedForm(newServiceSchema, values, currency).errors,
  });
  const save = useMutation({
    mutationFn: (body: z.infer<typeof newServiceSchema>): Promise<unknown> =>
      service
        ? http.PATCH('/services/{id}', { params: { path: { id: service.id } }, body })
        : http.POST('/services', { body }),
    onSuccess: closeDialog,
  });
  const submit = form.onSubmit((values) => {
    const { body } = readPricedForm(newServiceSchema, values, currency);
    if (body) save.mutate(body);
  });

  return (
    <DialogForm action="Save" request={save} onSubmit={submit}>
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <NumberInput label="Length in minutes" {...form.getInputProps('durationMin')} />
      <TextInput
        label={`Price (${currency})`}
        description="Enter 0 for a free session."
        inputMode="decimal"
        {...form.getInputProps('priceMinor')}
      />
      <TextInput
        label={`Deposit (${currency})`}
        description="Leave blank to ask for the full price at booking."
        inputMode="decimal"
        {...form.getInputProps('depositMinor')}
      />
    </DialogForm>
  );
}
