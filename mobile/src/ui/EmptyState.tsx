import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { colors, tint } from './theme';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message?: string;
  /** The next step, as a button. */
  children?: ReactNode;
}

export function EmptyState({ icon: Glyph, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View
        className="mb-2 size-16 items-center justify-center rounded-full"
        style={{ backgroundColor: tint('accent') }}
      >
        <Glyph size={30} color={colors.accent} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="max-w-90 text-center">
          {message}
        </Text>
      )}
      {children ? <View className="max-w-full gap-2 pt-3">{children}</View> : null}
    </View>
  );
}
