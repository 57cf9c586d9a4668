import { newPracticeSchema } from '@hypno/contract/practices/schemas';
import type { Identity } from '@hypno/contract/signin/schemas';
import { Button, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement, ReactNode } from 'react';
import { api } from '../api/client';
import { useAccountActions } from '../signin/use-account-actions';
import { Doorway } from '../ui/Doorway';
import { Problem } from '../ui/Problem';
import { CurrencyField, TermsFields, TimeZoneField } from './PracticeFields';
import { deviceTimeZone, likelyCurrency } from './regions';

export function NewPracticePage({
  identity,
  wayOut,
}: {
  identity: Identity;
  wayOut: ReactNode;
}): ReactElement {
  const create = api.useMutation('post', '/practices', { onSuccess: useAccountActions().enter });
  const form = useForm({
    initialValues: {
      name: '',
      ownerName: identity.user.displayName,
      timezone: deviceTimeZone,
      currency: likelyCurrency,
      cancellationHours: 24,
      lateCancelRefundPct: 50,
    },
    validate: schemaResolver(newPracticeSchema, { sync: true }),
  });

  return (
    <Doorway title="Create your practice" lead="You will be its admin and its first practitioner.">
      <form noValidate onSubmit={form.onSubmit((body) => create.mutate({ body }))}>
        <Stack>
          <TextInput
            label="Practice name"
            autoComplete="organization"
            autoFocus
            {...form.getInputProps('name')}
          />
          <TextInput label="Your name" autoComplete="name" {...form.getInputProps('ownerName')} />
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <TimeZoneField {...form.getInputProps('timezone')} />
            <CurrencyField {...form.getInputProps('currency')} />
          </SimpleGrid>
          <TermsFields
            hours={form.getInputProps('cancellationHours')}
            refund={form.getInputProps('lateCancelRefundPct')}
          />
          <Problem error={create.error} />
          <Button type="submit" loading={create.isPending}>
            Create practice
          </Button>
          {wayOut}
        </Stack>
      </form>
    </Doorway>
  );
}
