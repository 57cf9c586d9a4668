import type { Arrival, CheckIn, RoomDetails } from '@hypno/contract/call/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import { useIdentity } from '@/api/identity';

const path = (id: string): { params: { path: { id: string } } } => ({ params: { path: { id } } });

export function useRoomDetails(bookingId: string, enabled = true): UseQueryResult<RoomDetails> {
  return api.useQuery('get', '/bookings/{id}/room', path(bookingId), {
    enabled,
    meta: { topics: ['call', 'booking', 'forms'] },
  });
}

export function useCheckIn(bookingId: string): UseQueryResult<{ answers: CheckIn | null; confirmed: boolean }> {
  return api.useQuery('get', '/bookings/{id}/check-in', path(bookingId), { meta: { topics: ['clients'] } });
}

/** Who is waiting for the practitioner or filling in forms. Never stored: yesterday's list would mislead. */
export function useArrivals(): Arrival[] {
  const { role } = useIdentity();
  const { data } = api.useQuery('get', '/arrivals', undefined, {
    enabled: role === 'practitioner',
    meta: { topics: ['call', 'booking', 'forms'], persist: false },
  });
  return data?.arrivals ?? [];
}
