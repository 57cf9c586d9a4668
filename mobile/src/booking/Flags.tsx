import type { Booking } from '@hypno/contract/booking/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { Chip } from '@/ui/Chip';
import { flagsOf } from './wording';

export function Flags({ booking }: { booking: Booking }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {flagsOf(booking, useNow(60_000)).map((flag) => (
        <Chip key={flag.label} {...flag} />
      ))}
    </View>
  );
}
