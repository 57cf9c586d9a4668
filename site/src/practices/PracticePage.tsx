import { type PracticeChanges, practiceChangesSchema } from '@hypno/contract/practices/administration';
import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { http } from '../api/client';
import { useStaff } from '../api/use-staff';
import { Page } from '../ui/Page';
import { SaveStatus } from '../ui/SaveStatus';
import { Section } from '../ui/Section';
import { useAutosave } from '../ui/use-autosave';
import { CurrencyField, TermsFields, TimeZoneField } from './PracticeFields';

export function PracticePage(): ReactElement {
  const { id, ...settings } = useStaff().practice;
  const autosave = useAutosave((body: PracticeChanges) => http.PATCH('/practice', { body }));
  const form = useForm({
    initialValues: settings,
    validate: schemaResolver(practiceChangesSchema, { sync: true }),
    validateInputOnChange: true,
    onValuesChange: (values) => autosave.change(practiceChangesSchema.safeParse(values).data ?? null),
  });

  return (
    <Page title="Practice" actions={<SaveStatus {...autosave} />}>
      <Section
        caption="Details"
        padded
        footnote="Working hours follow the time zone. In a new currency your prices keep their figures, so check them. Booked sessions keep their time and price."
      >
        <TextInput label="Practice name" {...form.getInputProps('name')} />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TimeZoneField {...form.getInputProps('timezone')} />
          <CurrencyField {...form.getInputProps('currency')} />
        </SimpleGrid>
      </Section>
      <Section
        caption="Cancellation terms"
        padded
        footnote="Booked sessions keep the terms that the client accepted."
      >
        <TermsFields
          hours={form.getInputProps('cancellationHours')}
          refund={form.getInputProps('lateCancelRefundPct')}
        />
      </Section>
      <Section caption="What clients are told" padded>
        <Textarea
          label="Payment instructions"
          description="Shown when a client pays, with a reference to quote. Give your bank details or a payment link."
          {...form.getInputProps('paymentInstructions')}
        />
        <Textarea
          label="Reply times and crisis line"
          description="Shown in every conversation. Say how soon you reply, and where to turn in a crisis."
          {...form.getInputProps('crisisLine')}
        />
      </Section>
    </Page>
  );
}
