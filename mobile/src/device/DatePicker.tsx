import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';
import { SteadyPicker } from './SteadyPicker';

export interface DatePickerProps {
  label: string;
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  /** Where the picker opens while no date is chosen. */
  startAt?: string;
  accent: string;
  className: string;
}

// The picker deals in instants. Local noon is on the same date whatever the clocks did that night.
const noon = (date: string): Date => parseISO(`${date}T12:00`);
const dateOf = (instant: Date): string => format(instant, 'yyyy-MM-dd');

export function DatePicker({
  label,
  value,
  onChange,
  min,
  max,
  startAt,
  accent,
  className,
}: DatePickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = value || startAt || min || dateOf(new Date());
  const text = value ? format(noon(value), 'd MMMM yyyy') : 'Choose a date';
  // Android shows a dialog with its own OK; iOS shows wheels in place, which report only when turned.
  const inPlace = Platform.OS === 'ios';

  const toggle = (): void => {
    Keyboard.dismiss();
    if (inPlace && !value) onChange(shown);
    setOpen(!open);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        className={className}
        onPress={toggle}
      >
        <Text className={value ? 'text-base text-foreground' : 'text-base text-muted'}>{text}</Text>
      </Pressable>
      {open && (
        <SteadyPicker
          mode="date"
          display="spinner"
          themeVariant="dark"
          accentColor={accent}
          value={noon(shown)}
          minimumDate={min ? noon(min) : undefined}
          maximumDate={max ? noon(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, instant) => {
            setOpen(inPlace);
            onChange(dateOf(instant));
          }}
        />
      )}
    </>
  );
}
