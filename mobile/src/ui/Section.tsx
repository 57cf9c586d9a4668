import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface SectionProps {
  title?: string;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <View className="flex-row items-center justify-between gap-3 px-1">
          <Text variant="caption" role="heading" className="shrink">
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="small" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
