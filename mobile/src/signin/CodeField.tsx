import type { ReactNode } from 'react';
import OtpInput from 'react-native-otp-textinput';
import { FieldFrame } from '@/ui/Field';
import { colors } from '@/ui/theme';
import { digitsOf } from './typed-codes';

interface CodeFieldProps {
  value: string;
  onChange: (digits: string) => void;
  onSubmit: () => void;
  error?: string;
}

const LABEL = 'Six-digit code';

const cell = {
  flex: 1,
  minWidth: 0,
  height: 64,
  margin: 0,
  borderWidth: 1,
  borderBottomWidth: 1,
  borderRadius: 12,
  backgroundColor: colors.surface,
  color: colors.foreground,
  fontSize: 28,
  letterSpacing: 10,
};

/** One wide cell: given six, the library keeps only the first character of a pasted or autofilled code. */
export function CodeField({ value, onChange, onSubmit, error }: CodeFieldProps): ReactNode {
  return (
    <FieldFrame label={LABEL} error={error}>
      <OtpInput
        inputCount={1}
        // The limit also cuts what is pasted, which may be a whole line of the email.
        inputCellLength={200}
        value={value}
        onChangeText={(typed) => onChange(digitsOf(typed))}
        onSubmitEditing={onSubmit}
        autoFocus
        aria-label={LABEL}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.4}
        tintColor={error ? colors.danger : colors.accent}
        textInputStyle={cell}
      />
    </FieldFrame>
  );
}
