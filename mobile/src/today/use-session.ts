import type { DaySession, PractitionerDay, SessionDetail } from '@hypno/contract/today/schemas';
import { api } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { SESSION_TOPICS } from './use-day';

type Known = Pick<SessionDetail, 'session'> & Partial<SessionDetail>;

function fromCachedDays(id: string): DaySession | undefined {
  return queryClient
    .getQueriesData<PractitionerDay>({ queryKey: ['get', '/today'] })
    .flatMap(([, day]) => (day ? [...day.sessions, day.following ?? []].flat() : []))
    .find((session) => session.id === id);
}

/** Until the details come, the day's own entry stands in: the screen opens at once, and offline too. */
export function useSession(id: string): { data: Known | undefined; error: unknown; refetch: () => unknown } {
  const { data, error, refetch } = api.useQuery(
    'get',
    '/bookings/{id}/detail',
    { params: { path: { id } } },
    { meta: { topics: SESSION_TOPICS } },
  );
  const session = data ? undefined : fromCachedDays(id);
  return { data: data ?? (session && { session }), error, refetch };
}
