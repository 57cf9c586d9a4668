import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { createContext, use, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { cn } from 'tailwind-variants';
import { Section, type SectionProps } from './Section';
import { Text } from './Text';
import { colors, type Tone } from './theme';

const InGroup = createContext(false);

/** A caption over a card of rows. */
export function ListGroup({ children, ...section }: SectionProps): ReactNode {
  return (
    <Section {...section}>
      <View className="overflow-hidden rounded-card border border-border bg-surface">
        {/* Each row draws the divider above itself; the first one is pulled out of sight. */}
        <View className="-mt-px">
          <InGroup value>{children}</InGroup>
        </View>
      </View>
    </Section>
  );
}

interface RowContent {
  title: string;
  detail?: string;
  icon?: Icon;
  /** Takes the icon's place: a face, say. */
  leading?: ReactNode;
  tone?: Tone;
  /** Goes under the detail: chips or a progress bar. */
  children?: ReactNode;
}

function RowBody({
  title,
  detail,
  icon: Glyph,
  leading,
  tone,
  children,
  trailing,
  value,
}: RowContent & { trailing: ReactNode; value?: string }): ReactNode {
  const divided = use(InGroup);
  return (
    <View className="flex-row items-center gap-3 pl-4">
      {Glyph ? <Glyph size={22} color={colors[tone ?? 'muted']} /> : leading}
      <View
        className={cn(
          'min-h-13 flex-1 flex-row items-center gap-2 py-3 pr-4',
          divided && 'border-t border-border',
        )}
      >
        <View className="flex-1 gap-0.5">
          {/* A value that does not fit beside the title drops below it. */}
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text tone={tone} className="max-w-full">
              {title}
            </Text>
            {value !== undefined && (
              <Text variant="detail" className="max-w-full">
                {value}
              </Text>
            )}
          </View>
          {detail !== undefined && <Text variant="detail">{detail}</Text>}
          {children}
        </View>
        {trailing}
      </View>
    </View>
  );
}

interface RowProps extends RowContent {
  onPress?: () => void;
  /** Quiet text at the end of the row. */
  value?: string;
  /** Takes the caret's place. In a row that has `onPress`, it must not be a control. */
  trailing?: ReactNode;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function Row({
  onPress,
  trailing = onPress && <CaretRightIcon size={16} color={colors.muted} weight="bold" />,
  disabled,
  accessibilityLabel,
  testID,
  ...content
}: RowProps): ReactNode {
  const body = <RowBody {...content} trailing={trailing} />;
  if (!onPress) return <View testID={testID}>{body}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={testID}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn('active:bg-default', disabled && 'opacity-50')}
    >
      {body}
    </Pressable>
  );
}

interface ToggleProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const slide = { transitionProperty: 'transform', transitionDuration: 150 } as const;

/** The whole row is the switch. The kit's own is too small to tap, and gives browsers invalid ARIA. */
export function SwitchRow({ value, onChange, disabled, ...content }: ToggleProps): ReactNode {
  const track = (
    <View className={cn('h-7 w-12 rounded-full p-0.5', value ? 'bg-accent' : 'bg-field-border')}>
      <Animated.View style={[slide, { width: 24, transform: [{ translateX: value ? 20 : 0 }] }]}>
        <View className={cn('size-6 rounded-full', value ? 'bg-accent-foreground' : 'bg-foreground')} />
      </Animated.View>
    </View>
  );
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn('active:bg-default', disabled && 'opacity-50')}
    >
      <RowBody {...content} trailing={track} />
    </Pressable>
  );
}

export function CheckRow({ value, onChange, disabled, ...content }: ToggleProps): ReactNode {
  const box = value ? (
    <CheckSquareIcon size={28} color={colors.accent} weight="fill" />
  ) : (
    <SquareIcon size={28} color={colors.muted} />
  );
  return (
    <Pressable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={cn('active:bg-default', disabled && 'opacity-50')}
    >
      <RowBody {...content} leading={box} trailing={null} />
    </Pressable>
  );
}

interface ChoiceProps extends RowContent {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One of several rows, of which one is chosen. */
export function ChoiceRow({ selected, onPress, disabled, ...content }: ChoiceProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={cn('active:bg-default', disabled && 'opacity-50')}
    >
      <RowBody
        {...content}
        trailing={
          <View className="w-5">
            {selected && <CheckIcon size={20} color={colors.accent} weight="bold" />}
          </View>
        }
      />
    </Pressable>
  );
}
