import { MINUTE, type Day } from '@hypno/contract/time';
import type { PractitionerDay } from '@hypno/contract/today/schemas';
import type { Topic } from '@hypno/contract/topics';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import { dayRange } from './calendar-days';

export const SESSION_TOPICS: Topic[] = ['booking', 'call', 'clients', 'payments', 'forms', 'assignments'];

export function useDay(day: Day, enabled = true): UseQueryResult<PractitionerDay> {
  return api.useQuery(
    'get',
    '/today',
    { params: { query: dayRange(day) } },
    // Time alone makes a balance fall due or a listener go quiet, and nothing announces that.
    { enabled, refetchInterval: MINUTE, meta: { topics: [...SESSION_TOPICS, 'notes', 'reflections'] } },
  );
}
