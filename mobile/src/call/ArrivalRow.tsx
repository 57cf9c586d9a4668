import type { Arrival } from '@hypno/contract/call/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { useOnline } from '@/api/connection';
import { Button } from '@/ui/Button';
import { Face } from '@/ui/Face';
import { Text } from '@/ui/Text';
import { admitArrival } from './call-navigation';
import { describeWait } from './rules/durations';

/** `quiet` is for someone who arrives during another's session. */
export function ArrivalRow({ arrival, quiet = false }: { arrival: Arrival; quiet?: boolean }): ReactNode {
  const now = useNow(10_000);
  const online = useOnline();
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-border bg-surface py-2 pl-3 pr-2">
      <Face name={arrival.name} size={40} />
      <View aria-live={quiet ? 'off' : 'polite'} className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {arrival.name}
        </Text>
        <Text variant="detail" tone={arrival.since && !quiet ? 'success' : 'muted'}>
          {arrival.since ? describeWait(arrival.since, now) : 'Filling in forms'}
        </Text>
      </View>
      {arrival.state === 'waiting' && (
        <Button
          small
          label="Admit"
          accessibilityLabel={`Admit ${arrival.name}`}
          variant={quiet ? 'secondary' : 'primary'}
          disabled={!online}
          onPress={() => admitArrival(arrival)}
        />
      )}
    </View>
  );
}
