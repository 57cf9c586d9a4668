import type { Arrival, CheckIn, RoomDetails } from '@hypno/contract/call/schemas';
import { DAY, shift } from '@hypno/contract/time';
import { sql } from 'kysely';
import type { Scope } from '../platform/scope';
import { ownBooking } from './room';
import { missingFormIds } from './seats';

export async function readDetails(scope: Scope, id: string): Promise<RoomDetails> {
  const { db } = scope;
  const { side, status, start, end, clientProfileId } = await ownBooking(scope, id, { lock: false });
  const room = await db
    .selectFrom('bookings')
    .innerJoin('clientProfiles', 'clientProfiles.id', 'bookings.clientProfileId')
    .innerJoin('users', 'users.id', 'bookings.practitionerId')
    .leftJoin('callRooms', 'callRooms.bookingId', 'bookings.id')
    .crossJoin(
      sql<{ here: boolean; busy: boolean; overrunning: boolean }>`practitioner_whereabouts(${id})`.as('she'),
    )
    .select(['name', 'displayName', 'endedAt', 'sitting', 'lateMinutes', 'here', 'busy', 'overrunning'])
    .where('bookings.id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    bookingId: id,
    side,
    status,
    start,
    end,
    endedAt: room.endedAt,
    sitting: room.sitting ?? 0,
    clientProfileId,
    clientName: room.name,
    practitionerName: room.displayName,
    missingFormIds: status === 'confirmed' ? await missingFormIds(scope, id) : [],
    practitioner: {
      place: room.here ? 'here' : room.busy ? 'busy' : 'away',
      lateMinutes: room.lateMinutes ?? 0,
      overrunning: room.overrunning,
    },
  };
}

/** This session's answers, or else the client's latest. */
export async function readCheckIn(
  scope: Scope,
  id: string,
): Promise<{ answers: CheckIn | null; confirmed: boolean }> {
  const { side, clientProfileId } = await ownBooking(scope, id, { lock: false });
  const latest = await scope.db
    .selectFrom('checkIns')
    .select(['bookingId', 'answers'])
    .where('clientProfileId', '=', clientProfileId)
    .orderBy((row) => row('bookingId', '=', id), 'desc')
    .orderBy('confirmedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) return { answers: null, confirmed: false };
  if (side === 'practitioner') await scope.audit('read', 'check-in', clientProfileId);
  return { answers: JSON.parse(scope.cipher.decrypt(latest.answers)), confirmed: latest.bookingId === id };
}

export async function listArrivals({ db, userId, now }: Scope): Promise<Arrival[]> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('clientProfiles', 'clientProfiles.id', 'bookings.clientProfileId')
    .innerJoin('callRooms', 'callRooms.bookingId', 'bookings.id')
    .select(['bookingId', 'name', 'start', 'status', 'waitingSince'])
    .where('bookings.practitionerId', '=', userId)
    .where('start', '>', shift(now, -DAY))
    .where('start', '<', shift(now, DAY))
    .where((row) =>
      row('status', '=', 'in_waiting').or(
        row.and([
          row('status', '=', 'confirmed'),
          row('fillingFormsUntil', '>', now),
          sql<boolean>`cardinality(missing_form_ids(bookings.id)) > 0`,
        ]),
      ),
    )
    .orderBy('start')
    .execute();
  return rows.map(({ status, waitingSince, ...arrival }) =>
    status === 'in_waiting'
      ? { ...arrival, state: 'waiting', since: waitingSince }
      : { ...arrival, state: 'fillingForms', since: null },
  );
}
