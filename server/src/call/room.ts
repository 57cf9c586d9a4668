import { isOpen } from '@hypno/contract/booking/status';
import type { RoomState } from '@hypno/contract/call/events';
import type { Side } from '@hypno/contract/call/schemas';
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

interface RoomRow extends Pick<RoomState, 'version' | 'sitting' | 'admittedAt'> {
  seats: Partial<RoomState['seats']> | null;
}

const roomColumns = [
  'version',
  'sitting',
  'admittedAt',
  sql<RoomRow['seats']>`(
    select json_object_agg(side, json_build_object('attempt', attempt, 'connected', socket_id is not null))
    from call_seats where booking_id = call_rooms.booking_id)`.as('seats'),
] as const;

function roomOf({ id, status }: RoomBooking, row?: RoomRow): RoomState {
  const { version = 0, sitting = 0, admittedAt = null, seats } = row ?? {};
  return {
    bookingId: id,
    version,
    status,
    sitting,
    admittedAt,
    seats: { client: null, practitioner: null, ...seats },
  };
}

export async function readRoom({ db }: Work, booking: RoomBooking): Promise<RoomState> {
  const row = await db
    .selectFrom('callRooms')
    .select(roomColumns)
    .where('bookingId', '=', booking.id)
    .executeTakeFirst();
  return roomOf(booking, row);
}

/**
 * Records a change, and has the practitioner and everyone who is about to see her look again. It is one
 * statement because Admit waits for it.
 */
export async function changeRoom(
  work: Work,
  booking: RoomBooking,
  { nextSitting = false, ...changes }: RoomChanges = {},
): Promise<RoomState> {
  const { id, practiceId, practitionerId } = booking;
  const sittings = Number(nextSitting);
  const concerned = sql<string[]>`array(
    select managed_by_user_id::text from bookings b join client_profiles p on p.id = b.client_profile_id
    where b.practitioner_id = ${practitionerId}
      and b.start between scope_now() - interval '1 day' and scope_now() + interval '1 day'
      and (b.id = ${id} or b.status in ('confirmed', 'in_waiting')
        and b.start < scope_now() + interval '1 hour' and b."end" > scope_now() - interval '1 hour'))`;
  const row = await work.db
    .insertInto('callRooms')
    .values({ ...changes, bookingId: id, practiceId, version: 1, sitting: sittings })
    .onConflict((conflict) =>
      conflict.column('bookingId').doUpdateSet((room) => ({
        ...changes,
        version: room('callRooms.version', '+', 1),
        sitting: room('callRooms.sitting', '+', sittings),
      })),
    )
    .returning([...roomColumns, concerned.as('concerned')])
    .executeTakeFirstOrThrow();
  work.announce('call', [practitionerId, ...row.concerned]);
  return roomOf(booking, row);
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
  if (!isOpen(booking.status))
    await work.db.deleteFrom('callSeats').where('bookingId', '=', booking.id).execute();
  const room = await changeRoom(work, booking, changes);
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
