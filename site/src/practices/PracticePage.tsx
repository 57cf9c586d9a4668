import { type PracticeChanges, practiceChangesSchema } from '@hypno/contract/practices/administration';
import { Button, Group, SimpleGrid, Text, Textarea, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';
import { api, http } from '../api/client';
import { useStaff } from '../api/use-staff';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog, openDialog } from '../ui/dialogs';
import { Page } from '../ui/Page';
import { SaveStatus } from '../ui/SaveStatus';
import { Section } from '../ui/Section';
import { useAutosave } from '../ui/use-autosave';
import { CurrencyField, TermsFields, TimeZoneField } from './PracticeFields';

/** The one setting that does not save itself, since it changes every price. */
function CurrencyForm({ currency }: { currency: string }): ReactElement {
  const form = useForm({ initialValues: { currency } });
  const save = api.useMutation('patch', '/practice', { onSuccess: closeDialog });
  return (
    <DialogForm
      action="Change currency"
      request={save}
      onSubmit={form.onSubmit((body) => save.mutate({ body }))}
    >
      <CurrencyField data-autofocus {...form.getInputProps('currency')} />
      <Text c="dimmed">
        Prices keep their figures and are not converted, so check your services and packages afterwards.
        Booked sessions stay in {currency}.
      </Text>
    </DialogForm>
  );
}

export function PracticePage(): ReactElement {
  const { id, currency, ...settings } = useStaff().practice;
  const { hash } = useLocation();
  const autosave = useAutosave((body: PracticeChanges) => http.PATCH('/practice', { body }));
  const form = useForm({
    initialValues: settings,
    validate: schemaResolver(practiceChangesSchema, { sync: true }),
    validateInputOnChange: true,
    onValuesChange: (values) => autosave.change(practiceChangesSchema.safeParse(values).data ?? null),
  });

  return (
    <Page title="Practice" pinned actions={<SaveStatus {...autosave} />}>
      <Section
        caption="Details"
        padded
        footnote="Working hours follow the time zone. Booked sessions do not move."
      >
        <TextInput label="Practice name" {...form.getInputProps('name')} />
        <SimpleGrid cols={{ base: 1, xs: 2 }} style={{ alignItems: 'start' }}>
          <TimeZoneField {...form.getInputProps('timezone')} />
          <Group align="flex-end" gap="xs" wrap="nowrap">
            <TextInput label="Currency" readOnly value={currency} flex={1} />
            <Button
              variant="light"
              aria-label="Change currency"
              onClick={() => openDialog('Change currency', <CurrencyForm currency={currency} />)}
            >
              Change
            </Button>
          </Group>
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
          autoFocus={hash === '#paymentInstructions'}
          {...form.getInputProps('paymentInstructions')}
        />
        <Textarea
          label="Reply times and crisis line"
          description="Shown in every conversation. Say how soon you reply, and where to turn in a crisis."
          autoFocus={hash === '#crisisLine'}
          {...form.getInputProps('crisisLine')}
        />
      </Section>
    </Page>
  );
}
