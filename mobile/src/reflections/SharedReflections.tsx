import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { client } from '@/api/client';
import { serverNow } from '@/api/clock';
import { useOnline } from '@/api/connection';
import { errorMessage } from '@/api/errors';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Loading } from '@/ui/QueryState';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { formatDay } from '@/ui/time';
import { useSharedReflections } from './use-shared-reflections';

/** They count as seen once she leaves, so that "New" stays while she reads. If that fails, they stay new. */
function useMarkSeenOnLeaving(ids: string[]): void {
  const shown = useRef(ids);
  useEffect(() => {
    shown.current = ids;
  });
  useFocusEffect(
    useCallback(
      () => () => {
        if (shown.current.length > 0)
          client.POST('/reflections/seen', { body: { ids: shown.current } }).catch(() => undefined);
      },
      [],
    ),
  );
}

/** None is shown without a connection: the client may have unshared it meanwhile. */
export function SharedReflections({ clientProfileId }: { clientProfileId: string }): ReactNode {
  const online = useOnline();
  const query = useSharedReflections(clientProfileId);
  const reflections =
    online && !query.error ? (query.data?.pages.flatMap((page) => page.reflections) ?? []) : [];
  useMarkSeenOnLeaving(reflections.filter(({ isNew }) => isNew).map(({ id }) => id));

  const loading = online && query.isPending;
  const whyNone = query.error ? errorMessage(query.error) : 'Nothing has been shared with you.';
  return (
    <Section title="Shared reflections">
      {reflections.map(({ id, body, sharedAt, updatedAt, isNew }) => (
        <Card key={id} className="gap-2">
          <View className="flex-row items-center justify-between gap-2">
            <Text variant="detail">{formatDay(sharedAt ?? updatedAt, serverNow())}</Text>
            {isNew && <Chip label="New" tone="accent" />}
          </View>
          <Text selectable>{body}</Text>
        </Card>
      ))}
      {loading && <Loading />}
      {!loading && reflections.length === 0 && (
        <Card>
          <Text tone="muted">
            {online ? whyNone : 'These are never kept on this device, so they need a connection.'}
          </Text>
        </Card>
      )}
      {reflections.length > 0 && query.hasNextPage && (
        <Button
          small
          variant="ghost"
          label="Show earlier reflections"
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
