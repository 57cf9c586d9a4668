import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Text } from './Text';
import { colors, tint, type Tone } from './theme';

/** A short status. */
export function Chip({
  label,
  tone = 'muted',
  icon: Glyph,
}: {
  label: string;
  tone?: Tone;
  icon?: Icon;
}): ReactNode {
  return (
    <View className="max-w-full shrink flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
        style={{ backgroundColor: tint(tone) }}
      >
        {Glyph && <Glyph size={14} color={colors[tone]} weight="bold" />}
        <Text variant="small" tone={tone} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** Several of the set may be chosen at once. */
  multiple?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function ChoiceChip({
  label,
  selected,
  onPress,
  multiple = false,
  disabled,
  accessibilityLabel,
  className,
}: ChoiceChipProps): ReactNode {
  return (
    <Pressable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn(
        'min-h-11 min-w-11 max-w-full items-center justify-center rounded-full border px-4 active:opacity-70',
        selected ? 'border-accent bg-accent' : 'border-border bg-surface',
        disabled && 'opacity-50',
        className,
      )}
    >
      <Text
        variant="detail"
        className={selected ? 'font-bold text-accent-foreground' : 'font-medium text-foreground'}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** A count of things unseen. Draws nothing at zero. */
export function Badge({ count }: { count: number }): ReactNode {
  if (count <= 0) return null;
  return (
    <View className="min-w-5 items-center rounded-full bg-accent px-1.5 py-px">
      <Text variant="small" compact className="font-bold text-accent-foreground">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
