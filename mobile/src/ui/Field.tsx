import { Input } from 'heroui-native/input';
import type { ReactNode, Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { cn } from 'tailwind-variants';
import { Text } from './Text';

export interface FieldLabels {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a label above any input, and its hint or error below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldLabels & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text variant="detail" tone="foreground" className="px-1 font-semibold">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="detail" tone="danger" role="alert" aria-live="polite" className="px-1">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="small" className="px-1">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export type FieldProps = FieldLabels & TextInputProps & { ref?: Ref<TextInput> };

export function Field({ label, hideLabel, hint, error, className, ...input }: FieldProps): ReactNode {
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Input
        aria-label={label}
        isInvalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        keyboardAppearance="dark"
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={cn(
          'min-h-13 px-4 py-3 text-base',
          input.multiline && 'min-h-32',
          error && 'border-danger',
          className,
        )}
        {...input}
      />
    </FieldFrame>
  );
}
