import type { Booking, Slot, Suggestion } from '@hypno/contract/booking/schemas';
import type { Service } from '@hypno/contract/booking/services';
import type { Package, PackageCredit } from '@hypno/contract/payments/packages';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import type { ApiError } from '@/api/errors';

type Query<Data> = UseQueryResult<Data, ApiError>;

const byId = (id: string): { params: { path: { id: string } } } => ({ params: { path: { id } } });

export function useBooking(id = ''): Query<Booking> {
  return api.useQuery('get', '/bookings/{id}', byId(id), {
    enabled: id !== '',
    meta: { topics: ['booking', 'payments', 'forms'] },
  });
}

export function useOfferedServices(): Query<Service[]> {
  return api.useQuery('get', '/services', undefined, {
    select: ({ services }) => services.filter((service) => service.active),
    meta: { topics: ['booking'] },
  });
}

/** Free times go stale too quickly to be worth keeping. */
export const FRESH_SLOTS = { gcTime: 0, meta: { topics: ['booking' as const], persist: false as const } };

export function useSlots(serviceId: string, clientProfileId: string): Query<{ slots: Slot[] }> {
  return api.useQuery('get', '/slots', { params: { query: { serviceId, clientProfileId } } }, FRESH_SLOTS);
}

export function useCredits(clientProfileId: string): Query<PackageCredit[]> {
  return api.useQuery('get', '/clients/{id}/credits', byId(clientProfileId), {
    select: ({ credits }) => credits,
    meta: { topics: ['payments'] },
  });
}

export function useSuggestion(clientProfileId: string): Query<Suggestion | null> {
  return api.useQuery('get', '/clients/{id}/suggested-session', byId(clientProfileId), {
    select: ({ suggestion }) => suggestion,
    meta: { topics: ['booking'] },
  });
}

export function usePackages(): Query<Package[]> {
  return api.useQuery('get', '/packages', undefined, {
    select: ({ packages }) => packages.filter((offer) => offer.active),
    meta: { topics: ['payments'] },
  });
}
