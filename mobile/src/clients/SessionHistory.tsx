import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useNow } from '@/api/clock';
import { useIdentity } from '@/api/identity';
import { byOffset } from '@/api/offset-pages';
import { standingOf } from '@/today/standing';
import { Chip } from '@/ui/Chip';
import { ListGroup, Row } from '@/ui/List';
import { useTimeLabels } from '@/ui/use-time-labels';

export function SessionHistory({ clientProfileId }: { clientProfileId: string }): ReactNode {
  return (
    <>
      <Sessions clientProfileId={clientProfileId} when="upcoming" title="Upcoming sessions" />
      <Sessions clientProfileId={clientProfileId} when="past" title="Session history" />
    </>
  );
}

interface SessionsProps {
  clientProfileId: string;
  when: 'upcoming' | 'past';
  title: string;
}

function Sessions({ clientProfileId, when, title }: SessionsProps): ReactNode {
  const { user } = useIdentity();
  const now = useNow(60_000);
  const { dayAndTime } = useTimeLabels();
  const { data, hasNextPage, fetchNextPage, isFetchingNextPage } = api.useInfiniteQuery(
    'get',
    '/bookings',
    { params: { query: { clientProfileId, practitionerId: user.id, when, limit: 6 } } },
    { ...byOffset, meta: { topics: ['booking'] } },
  );
  const sessions =
    data?.pages.flatMap((page) => page.bookings).filter((each) => each.holdExpiresAt === null) ?? [];
  if (sessions.length === 0) return null;
  return (
    <ListGroup title={title}>
      {sessions.map((session) => (
        <Row
          key={session.id}
          title={dayAndTime(session.start)}
          detail={session.serviceName}
          trailing={<Chip {...standingOf(session, now)} />}
          onPress={() => router.push(`/session/${session.id}`)}
        />
      ))}
      {hasNextPage && (
        <Row
          title="Show more"
          tone="accent"
          trailing={null}
          disabled={isFetchingNextPage}
          onPress={() => void fetchNextPage()}
        />
      )}
    </ListGroup>
  );
}
