import type { ReactNode } from 'react';
import type { TimePickerProps } from './TimePicker';

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={value}
      // It is empty while half typed.
      onChange={({ target }) => target.value && onChange(target.value)}
      className="min-h-11 rounded-xl bg-default px-3 font-sans text-base text-foreground"
    />
  );
}
