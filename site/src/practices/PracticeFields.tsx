import { termsInWords } from '@hypno/contract/booking/terms';
import { newPracticeSchema } from '@hypno/contract/practices/schemas';
import { Autocomplete, NativeSelect, NumberInput, Paper, SimpleGrid, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { currencies, findTimeZones } from './regions';

type InputProps = ReturnType<UseFormReturnType<object>['getInputProps']>;

export function TimeZoneField(props: InputProps & { description?: string }): ReactElement {
  return (
    <Autocomplete
      label="Time zone"
      placeholder="Type the nearest large city"
      data={findTimeZones(props.value).slice(0, 6)}
      filter={({ options }) => options}
      onFocusCapture={({ target }) => target.select()}
      {...props}
    />
  );
}

export function CurrencyField(props: InputProps): ReactElement {
  return <NativeSelect label="Currency" data={currencies} {...props} />;
}

const termsSchema = newPracticeSchema.pick({ cancellationHours: true, lateCancelRefundPct: true });

export function TermsFields({ hours, refund }: { hours: InputProps; refund: InputProps }): ReactElement {
  const terms = termsSchema.safeParse({
    cancellationHours: hours.value,
    lateCancelRefundPct: refund.value,
  }).data;
  return (
    <>
      <SimpleGrid cols={2}>
        <NumberInput label="Hours of notice" {...hours} />
        <NumberInput label="Late refund (%)" {...refund} />
      </SimpleGrid>
      {terms && (
        <Paper bg="var(--mantine-color-default)" withBorder radius="md" p="sm">
          <Text size="sm" c="dimmed">
            Clients read this before they book
          </Text>
          <Text>{termsInWords(terms, 'money').join(' ')}</Text>
        </Paper>
      )}
    </>
  );
}
