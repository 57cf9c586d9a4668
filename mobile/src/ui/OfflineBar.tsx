import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/api/connection';
import { Text } from './Text';
import { colors, tint } from './theme';

export function OfflineBar(): ReactNode {
  if (useOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 px-4 py-1.5"
      style={{ backgroundColor: tint('warning') }}
    >
      <CloudSlashIcon size={16} color={colors.warning} weight="bold" />
      <Text variant="small" tone="warning" className="font-semibold">
        Offline
      </Text>
    </View>
  );
}
