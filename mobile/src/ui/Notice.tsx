import type { Icon } from 'phosphor-react-native';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { colors, tint, type Tone } from './theme';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Icon;
  /** Buttons that act on it. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', icon, children }: NoticeProps): ReactNode {
  const Glyph = icon ?? (tone === 'danger' || tone === 'warning' ? WarningCircleIcon : InfoIcon);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row gap-3 rounded-card p-4"
      style={{ backgroundColor: tint(tone) }}
    >
      <Glyph size={22} color={colors[tone]} />
      <View className="flex-1 gap-1">
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="detail" tone="foreground">
          {message}
        </Text>
        {children ? <View className="flex-row flex-wrap gap-2 pt-2">{children}</View> : null}
      </View>
    </View>
  );
}
