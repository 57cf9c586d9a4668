import { isOpen } from '@hypno/contract/booking/status';
import type { RoomState } from '@hypno/contract/call/events';
import type { Side } from '@hypno/contract/call/schemas';
import { HOUR, shift } from '@hypno/contract/time';
import { sql, type Updateable } from 'kysely';
import type { CallRooms } from '../../generated/tables';
import type { BookingRow } from '../booking/change-status';
import type { MemberSocket, SocketServer } from '../platform/realtime/sockets';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import type { Work } from '../platform/work';

export type RoomBooking = Pick<BookingRow, 'id' | 'practiceId' | 'practitionerId' | 'status'>;
type RoomChanges = Omit<Updateable<CallRooms>, 'version' | 'sitting'> & { nextSitting?: boolean };

/** The Socket.IO room that holds the one socket in a seat. Being in it is the right to signal. */
export const seatChannel = (bookingId: string, side: Side): string => `seat:${side}:${bookingId}`;

export function seatOf(socket: MemberSocket): { bookingId: string; side: Side } | undefined {
  const [, side, bookingId] = [...socket.rooms].find((room) => room.startsWith('seat:'))?.split(':') ?? [];
  return bookingId ? { bookingId, side: side as Side } : undefined;
}

/** The caller's booking and their side of it. To anyone but its two people, admins included, it does not exist. */
export async function ownBooking(
  { db }: Scope,
  id: string,
  { lock }: { lock: boolean },
): Promise<BookingRow & { side: Side }> {
  const booking = await db
    .selectFrom('bookings')
    .selectAll()
    .select(
      sql<Side | null>`case when practitioner_id = scope_practitioner() then 'practitioner'
        when client_profile_id = any (scope_profiles()) then 'client' end`.as('side'),
    )
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  if (!booking?.side) throw notFound('that session');
  return { ...booking, side: booking.side };
}

export async function readRoom({ db }: Work, { id, status }: RoomBooking): Promise<RoomState> {
  const rows = await db
    .selectFrom('callRooms')
    .leftJoin('callSeats', 'callSeats.bookingId', 'callRooms.bookingId')
    .select(['version', 'sitting', 'admittedAt', 'side', 'attempt', 'socketId'])
    .where('callRooms.bookingId', '=', id)
    .execute();
  const seats: RoomState['seats'] = { client: null, practitioner: null };
  for (const { side, attempt, socketId } of rows) {
    if (side && attempt) seats[side] = { attempt, connected: socketId !== null };
  }
  const { version = 0, sitting = 0, admittedAt = null } = rows[0] ?? {};
  return { bookingId: id, version, status, sitting, admittedAt, seats };
}

/** Records a change, and has the practitioner and everyone who is about to see her look again. */
export async function changeRoom(
  work: Work,
  { id, practiceId, practitionerId }: RoomBooking,
  { nextSitting = false, ...changes }: RoomChanges = {},
): Promise<void> {
  const sittings = Number(nextSitting);
  await work.db
    .insertInto('callRooms')
    .values({ ...changes, bookingId: id, practiceId, version: 1, sitting: sittings })
    .onConflict((conflict) =>
      conflict.column('bookingId').doUpdateSet((row) => ({
        ...changes,
        version: row('callRooms.version', '+', 1),
        sitting: row('callRooms.sitting', '+', sittings),
      })),
    )
    .execute();
  const concerned = await work.db
    .selectFrom('bookings')
    .innerJoin('clientProfiles', 'clientProfiles.id', 'bookings.clientProfileId')
    .select('managedByUserId')
    .where('bookings.practitionerId', '=', practitionerId)
    .where('start', '>', shift(work.now, -24 * HOUR))
    .where('start', '<', shift(work.now, 24 * HOUR))
    .where((row) =>
      row('bookings.id', '=', id).or(
        row.and([
          row('status', 'in', ['confirmed', 'in_waiting']),
          row('start', '<', shift(work.now, HOUR)),
          row('end', '>', shift(work.now, -HOUR)),
        ]),
      ),
    )
    .execute();
  work.announce('call', [practitionerId, ...concerned.map(({ managedByUserId }) => managedByUserId)]);
}

/**
 * Records a change and sends the room to both seats. A room whose session is over is then emptied. Given a
 * change of status that is still under way, the room goes out ahead of that change's own announcements.
 */
export async function publishRoom(
  work: Work,
  io: SocketServer,
  changed: RoomBooking | Promise<RoomBooking>,
  changes?: RoomChanges,
): Promise<RoomState> {
  work.afterCommit(() => sendRoom(io, room));
  const booking = await changed;
  if (!isOpen(booking.status)) await work.db.deleteFrom('callSeats').where('bookingId', '=', booking.id).execute();
  await changeRoom(work, booking, changes);
  const room = await readRoom(work, booking);
  return room;
}

function sendRoom(io: SocketServer, room: RoomState): void {
  const channels = [seatChannel(room.bookingId, 'client'), seatChannel(room.bookingId, 'practitioner')];
  if (isOpen(room.status)) {
    io.to(channels).emit(room.status === 'in_progress' ? 'room:admitted' : 'room:waiting', room);
    return;
  }
  io.to(channels).emit('call:end', room);
  io.in(channels).socketsLeave(channels);
}
