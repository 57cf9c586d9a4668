import type { ReactNode } from 'react';
import type { DatePickerProps } from './DatePicker';

export function DatePicker({ label, value, onChange, min, max, className }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={min}
      // Without a maximum, browsers let the year run to six digits.
      max={max ?? '9999-12-31'}
      onChange={(event) => onChange(event.target.value)}
      className={`${className} font-sans text-base text-foreground`}
    />
  );
}
