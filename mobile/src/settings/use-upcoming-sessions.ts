import type { Booking } from '@hypno/contract/booking/schemas';
import { api } from '@/api/client';

/** Of every profile that the user manages, not only the chosen one. */
export function useUpcomingSessions(enabled: boolean): Booking[] | undefined {
  const request = { params: { query: { when: 'upcoming' as const } } };
  return api.useQuery('get', '/bookings', request, { enabled, meta: { topics: ['booking'] } }).data?.bookings;
}
