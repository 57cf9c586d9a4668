import { canReopen, REOPEN_MINUTES } from '@hypno/contract/booking/join-window';
import type { BookingStatus } from '@hypno/contract/booking/status';
import type { RoomState } from '@hypno/contract/call/events';
import type { RoomRequest } from '@hypno/contract/call/schemas';
import { sql } from 'kysely';
import { type BookingRow, changeStatus } from '../booking/change-status';
import type { SocketServer } from '../platform/realtime/sockets';
import { conflict, forbidden } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { changeRoom, ownBooking, publishRoom, readRoom } from './room';
import { stopWaiting } from './seats';
import { watchWait } from './waiting-mail';

type Command = (scope: Scope, io: SocketServer, request: RoomRequest) => Promise<RoomState>;
const by = 'practitioner';

export async function lockHerBooking(scope: Scope, id: string): Promise<BookingRow> {
  const booking = await ownBooking(scope, id, { lock: true });
  if (booking.side !== 'practitioner') throw forbidden('Only the practitioner can do that.');
  return booking;
}

/** A repeated or late command is answered with the room as it is. */
function command(
  leadsTo: BookingStatus,
  act: (scope: Scope, io: SocketServer, room: RoomState) => Promise<RoomState>,
): Command {
  return async (scope, io, { bookingId, sitting }) => {
    const room = await readRoom(scope, await lockHerBooking(scope, bookingId));
    const late = sitting !== undefined && sitting !== room.sitting;
    return late || room.status === leadsTo ? room : act(scope, io, room);
  };
}

export const admit = command('in_progress', async (scope, io, { bookingId, admittedAt, seats }) => {
  if (!seats.practitioner) {
    const { rows } = await sql<{
      busy: boolean;
    }>`select busy from practitioner_whereabouts(${bookingId})`.execute(scope.db);
    if (rows[0]?.busy) throw conflict('in_another_call', 'Leave the session that you are in first.');
  }
  const admitting = changeStatus(scope, bookingId, 'admit', { by });
  return publishRoom(scope, io, admitting, { admittedAt: admittedAt ?? scope.now, lateMinutes: 0 });
});

export const sendBack = command('in_waiting', async (scope, io, { bookingId, seats }) => {
  const waiting = await changeStatus(scope, bookingId, 'sendBack', { by });
  await watchWait(scope, bookingId, scope.now);
  const booking = seats.client ? waiting : await stopWaiting(scope, waiting, 'system');
  return publishRoom(scope, io, booking, { nextSitting: true, waitingSince: scope.now });
});

export const endSession = command('completed', async (scope, io, { bookingId }) => {
  const booking = await changeStatus(scope, bookingId, 'end', { by });
  return publishRoom(scope, io, booking, { nextSitting: true, endedAt: scope.now });
});

export async function reopenSession(scope: Scope, id: string): Promise<void> {
  await sql`select lock_diary()`.execute(scope.db);
  const booking = await lockHerBooking(scope, id);
  if (booking.status === 'in_progress') return;
  const room = await scope.db
    .selectFrom('callRooms')
    .select('endedAt')
    .where('bookingId', '=', id)
    .executeTakeFirst();
  if (!canReopen({ status: booking.status, endedAt: room?.endedAt ?? null }, scope.now)) {
    throw conflict(
      'cannot_reopen',
      `A session can be reopened for ${REOPEN_MINUTES} minutes after you end it.`,
    );
  }
  const rebooked = await sql`select from busy_times(${booking.practitionerId}, ${id})
    where start < ${booking.end} and "end" > ${booking.start} limit 1`.execute(scope.db);
  if (rebooked.rows.length > 0)
    throw conflict('cannot_reopen', 'The rest of this time has since been booked.');
  await changeRoom(scope, await changeStatus(scope, id, 'reopen', { by }), { endedAt: null });
}
