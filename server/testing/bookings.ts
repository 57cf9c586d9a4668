import { MINUTE, shift } from '@hypno/contract/time';
import type { Insertable } from 'kysely';
import type { Bookings } from '../generated/tables';
import type { Client } from './people';
import type { TestServer } from './test-server';

/** Puts a booking straight in the diary. By default it is free, confirmed, and an hour long from five minutes on. */
export async function arrangeBooking(
  server: TestServer,
  client: Client,
  changes: Partial<Insertable<Bookings>> = {},
) {
  const { practiceId, practitionerId, profileId } = client;
  const now = server.clock.now();
  const start = changes.start ?? shift(now, 5 * MINUTE);
  const price = { priceMinor: changes.priceMinor ?? 0, depositMinor: changes.depositMinor ?? 0 };
  const practice = await server.db
    .selectFrom('practices')
    .select(['currency', 'cancellationHours', 'lateCancelRefundPct'])
    .where('id', '=', practiceId)
    .executeTakeFirstOrThrow();
  const service = await server.db
    .insertInto('services')
    .values({ ...price, practiceId, name: 'Hypnotherapy session', durationMin: 60, active: false })
    .returning('id')
    .executeTakeFirstOrThrow();
  return server.db
    .insertInto('bookings')
    .values({
      ...practice,
      ...price,
      practiceId,
      practitionerId,
      clientProfileId: profileId,
      serviceId: service.id,
      start,
      end: shift(start, 60 * MINUTE),
      status: 'confirmed',
      termsAcceptedAt: now,
      ...changes,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
