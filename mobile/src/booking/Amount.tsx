import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';

/** One line of a bill. */
export function Amount({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="detail">{label}</Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}
