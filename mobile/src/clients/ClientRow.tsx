import { completionPercent, describeCompletion } from '@hypno/contract/assignments/completion';
import type { ClientEntry } from '@hypno/contract/clients/directory';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Face } from '@/ui/Face';
import { Row } from '@/ui/List';
import { Text } from '@/ui/Text';
import { useTimeLabels } from '@/ui/use-time-labels';

interface ClientRowProps {
  client: ClientEntry;
  first: boolean;
  last: boolean;
}

/** The rows of a recycled list have no card around them, so each draws its own part of one. */
export const ClientRow = memo(function ClientRow({ client, first, last }: ClientRowProps): ReactNode {
  const { dayAndTime } = useTimeLabels();
  const { id, name, guardianName, nextSessionStart, counted } = client;
  return (
    <View
      className={cn(
        'overflow-hidden border-x border-t border-border bg-surface',
        first && 'rounded-t-card',
        last && 'rounded-b-card border-b',
      )}
    >
      <Row
        leading={<Face name={name} />}
        title={name}
        detail={nextSessionStart ? dayAndTime(nextSessionStart) : 'No session booked'}
        onPress={() => router.push(`/client/${id}`)}
        trailing={
          counted > 0 ? (
            <View className="items-end">
              <Text variant="label">{completionPercent(client)}%</Text>
              <Text variant="small">{describeCompletion(client)} done</Text>
            </View>
          ) : undefined
        }
      >
        {guardianName && <Text variant="small">Guardian: {guardianName}</Text>}
      </Row>
    </View>
  );
});
