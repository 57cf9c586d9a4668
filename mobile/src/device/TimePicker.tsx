import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { SteadyPicker } from './SteadyPicker';

export interface TimePickerProps {
  label: string;
  /** "21:30". */
  value: string;
  onChange: (time: string) => void;
}

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  // The picker deals in instants, so the time is put on a day when no clocks change.
  const instant = parseISO(`2025-01-15T${value}`);
  const picker = (
    <SteadyPicker
      mode="time"
      themeVariant="dark"
      accessibilityLabel={label}
      value={instant}
      onDismiss={() => setOpen(false)}
      onValueChange={(_event, chosen) => {
        setOpen(false);
        onChange(format(chosen, 'HH:mm'));
      }}
    />
  );
  // iOS draws its own button; on Android, mounting the picker opens a dialog.
  if (Platform.OS === 'ios') return picker;
  const text = instant.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center rounded-xl bg-default px-3 active:opacity-70"
      >
        <Text className="text-base text-foreground">{text}</Text>
      </Pressable>
      {open && picker}
    </>
  );
}
