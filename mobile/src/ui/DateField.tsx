import type { ReactNode } from 'react';
import { DatePicker, type DatePickerProps } from '@/device/DatePicker';
import { FieldFrame, type FieldLabels } from './Field';
import { colors } from './theme';

type DateFieldProps = FieldLabels & Omit<DatePickerProps, 'className' | 'accent'>;

/** Dates are 'YYYY-MM-DD', and '' while none is chosen. */
export function DateField({ label, hideLabel, hint, error, ...picker }: DateFieldProps): ReactNode {
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <DatePicker
        label={label}
        accent={colors.accent}
        className={`min-h-13 justify-center rounded-xl border bg-surface px-4 ${error ? 'border-danger' : 'border-field-border'}`}
        {...picker}
      />
    </FieldFrame>
  );
}
