import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { useNow } from '@/api/clock';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { QueryState } from '@/ui/QueryState';
import { Text } from '@/ui/Text';
import { formatDay, formatTime } from '@/ui/time';

interface NoteRevisionsProps {
  bookingId: string;
  onRestore: (body: string) => void;
}

export function NoteRevisions({ bookingId, onRestore }: NoteRevisionsProps): ReactNode {
  const now = useNow(60_000);
  const query = api.useQuery(
    'get',
    '/bookings/{id}/note/revisions',
    { params: { path: { id: bookingId } } },
    { meta: { topics: ['notes'], persist: false } },
  );
  return (
    <QueryState query={query}>
      {({ revisions }) =>
        revisions.map(({ id, body, updatedAt }) => {
          const when = `${formatDay(updatedAt, now)}, ${formatTime(updatedAt)}`;
          return (
            <Card key={id} className="gap-1 pt-2">
              <View className="flex-row items-center justify-between gap-2">
                <Text variant="detail" className="shrink">
                  {when}
                </Text>
                <Button
                  small
                  variant="ghost"
                  className="px-1"
                  label="Restore"
                  accessibilityLabel={`Restore the version of ${when}`}
                  onPress={() => onRestore(body)}
                />
              </View>
              <Text selectable>{body}</Text>
            </Card>
          );
        })
      }
    </QueryState>
  );
}
