import { Button as KitButton } from 'heroui-native/button';
import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { cn } from 'tailwind-variants';
import { colors } from './theme';

const variants = {
  primary: { kit: 'primary', ink: colors.onAccent },
  secondary: { kit: 'tertiary', ink: colors.foreground },
  ghost: { kit: 'ghost', ink: colors.accent },
  danger: { kit: 'danger', ink: colors.onAccent },
  dangerSoft: { kit: 'danger-soft', ink: colors.danger },
} as const;

export type ButtonVariant = keyof typeof variants;

const press = { scale: { value: 0.96, ignoreScaleCoefficient: true } };

interface CommonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

interface ButtonProps extends CommonProps {
  icon?: Icon;
  /** Shows a spinner and ignores further presses. */
  busy?: boolean;
  small?: boolean;
  /** For screen readers, where the label alone does not say what is acted on. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Glyph,
  disabled = false,
  busy = false,
  small = false,
  className,
  accessibilityLabel,
  testID,
}: ButtonProps): ReactNode {
  const { kit, ink } = variants[variant];
  return (
    <KitButton
      variant={kit}
      size={small ? 'sm' : 'md'}
      animation={press}
      isDisabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel}
      testID={testID}
      onPress={() => onPress()}
      className={cn(
        'h-auto max-w-full rounded-[28px] py-2',
        small ? 'min-h-11 px-4' : 'min-h-13 px-5',
        className,
      )}
    >
      {busy && <ActivityIndicator color={ink} aria-hidden />}
      {Glyph && !busy && <Glyph size={small ? 18 : 20} color={ink} weight="bold" />}
      <KitButton.Label
        maxFontSizeMultiplier={2}
        className="shrink text-center font-semibold"
        style={{ color: ink }}
      >
        {label}
      </KitButton.Label>
    </KitButton>
  );
}

interface IconButtonProps extends CommonProps {
  icon: Icon;
  size?: number;
  filled?: boolean;
}

/** A round button. Its label is for screen readers. */
export function IconButton({
  label,
  onPress,
  icon: Glyph,
  variant = 'ghost',
  size = 44,
  filled = false,
  disabled = false,
  className,
  testID,
}: IconButtonProps): ReactNode {
  const { kit, ink } = variants[variant];
  return (
    <KitButton
      variant={kit}
      isIconOnly
      animation={press}
      isDisabled={disabled}
      aria-label={label}
      testID={testID}
      onPress={() => onPress()}
      className={cn('rounded-full', className)}
      style={{ width: size, height: size }}
    >
      <Glyph
        size={Math.round(size * 0.48)}
        color={variant === 'ghost' ? colors.foreground : ink}
        weight={filled ? 'fill' : 'bold'}
      />
    </KitButton>
  );
}
