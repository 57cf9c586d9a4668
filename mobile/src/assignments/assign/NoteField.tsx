import { LONGEST_NOTE } from '@hypno/contract/assignments/limits';
import type { ReactNode } from 'react';
import { Field } from '@/ui/Field';

export function NoteField({ value, onChange }: { value: string; onChange: (note: string) => void }): ReactNode {
  return (
    <Field
      multiline
      label="Personal note"
      hint="Optional. Your client reads it before starting."
      className="min-h-24"
      maxLength={LONGEST_NOTE}
      value={value}
      onChangeText={onChange}
    />
  );
}
