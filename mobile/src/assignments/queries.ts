import { listeningDay } from '@hypno/contract/assignments/days';
import type {
  Assignment,
  AssignmentList,
  Progress,
  ProgressQuery,
} from '@hypno/contract/assignments/schemas';
import type { ClientSummary } from '@hypno/contract/clients/directory';
import { MINUTE } from '@hypno/contract/time';
import type { Topic } from '@hypno/contract/topics';
import { useMemo } from 'react';
import { api } from '@/api/client';
import { useNow } from '@/api/clock';
import { useChosenProfile } from '@/api/identity';
import { answerWrites, deviceUtcOffsetMin, useRecentListens } from './device-work';
import { withLocalProgress } from './local-progress';

export const EARLIER_AT_A_TIME = 20;

export const live = { meta: { topics: ['assignments'] as Topic[] } };

export interface Loaded<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useAssignmentList(clientProfileId: string, earlier = 0): Loaded<AssignmentList> {
  return api.useQuery(
    'get',
    '/assignments',
    { params: { query: { clientProfileId, earlier } } },
    // Asking for earlier ones keeps the list on screen; another client's list must never stand in.
    { ...live, placeholderData: (shown) => (earlier > 0 ? shown : undefined) },
  );
}

export function useProgress(id: string, query: ProgressQuery = {}): Loaded<Progress> {
  return api.useQuery(
    'get',
    '/clients/{id}/progress',
    { params: { path: { id }, query } },
    { ...live, placeholderData: (shown) => (query.to ? shown : undefined) },
  );
}

/** By this device's clock and zone, so that the day turns offline too. */
export function useListeningDay(): string {
  const now = useNow(MINUTE);
  return listeningDay(now, deviceUtcOffsetMin(now));
}

function useLocalProgress(today: string): (assignment: Assignment) => Assignment {
  const { listens } = useRecentListens();
  const waiting = answerWrites.usePending();
  return useMemo(() => {
    const answers = waiting.filter(({ refusal }) => refusal === null).map(({ payload }) => payload);
    return (assignment) => withLocalProgress(assignment, { listens, answers }, today);
  }, [listens, waiting, today]);
}

/** A client's own list, with what they did on this device counted in. */
export function useOwnAssignments(clientProfileId: string, earlier = 0): Loaded<AssignmentList> {
  const { data: list, error, refetch } = useAssignmentList(clientProfileId, earlier);
  const today = useListeningDay();
  const addLocal = useLocalProgress(today);
  const data = useMemo(
    () => list && { ...list, today, assignments: list.assignments.map(addLocal) },
    [list, today, addLocal],
  );
  return { data, error, refetch };
}

/** From the list where it can be, so that anything listed opens offline. */
export function useOwnAssignment(id: string): Loaded<Assignment> {
  const list = useAssignmentList(useChosenProfile().id);
  const listed = list.data?.assignments.find((assignment) => assignment.id === id);
  const enabled = !listed && Boolean(list.data ?? list.error);
  const single = api.useQuery('get', '/assignments/{id}', { params: { path: { id } } }, { ...live, enabled });
  const addLocal = useLocalProgress(useListeningDay());
  const found = listed ?? single.data;
  const data = useMemo(() => found && addLocal(found), [found, addLocal]);
  return { data, error: listed ? list.error : single.error, refetch: single.refetch };
}

export function useClient(id: string): Loaded<ClientSummary> {
  return api.useQuery(
    'get',
    '/clients/{id}',
    { params: { path: { id } } },
    { meta: { topics: ['clients'] } },
  );
}
