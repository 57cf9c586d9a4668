import { joinState, JOIN_OPENS_MINUTES } from '@hypno/contract/booking/join-window';
import type { RoomState } from '@hypno/contract/call/events';
import type { JoinRequest, Side } from '@hypno/contract/call/schemas';
import { sql } from 'kysely';
import { type BookingRow, changeStatus, lockBooking } from '../booking/change-status';
import type { MemberSocket, SocketServer } from '../platform/realtime/sockets';
import { conflict } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import type { Work } from '../platform/work';
import { ownBooking, publishRoom, readRoom, type RoomBooking, seatChannel } from './room';
import { watchWait } from './waiting-mail';

interface HeldSeat {
  bookingId: string;
  side: Side;
  attempt: string;
  socketId: string | null;
}

/** A waiting client who goes is no longer waiting. One who was admitted stays admitted. */
export function stopWaiting(work: Work, booking: RoomBooking, by: 'client' | 'system'): Promise<RoomBooking> {
  if (booking.status !== 'in_waiting') return Promise.resolve(booking);
  return changeStatus(work, booking.id, 'leaveWaiting', { by });
}

async function vacate(work: Work, io: SocketServer, booking: RoomBooking, side: Side): Promise<RoomState> {
  await work.db
    .deleteFrom('callSeats')
    .where('bookingId', '=', booking.id)
    .where('side', '=', side)
    .execute();
  return publishRoom(work, io, side === 'client' ? await stopWaiting(work, booking, 'client') : booking);
}

/** This seat, and those that cannot be held along with it: the socket's others, and a practitioner's others. */
function rivalSeats(
  { db, userId }: Scope,
  bookingId: string,
  side: Side,
  socketId: string,
): Promise<HeldSeat[]> {
  return db
    .selectFrom('callSeats')
    .innerJoin('bookings', 'bookings.id', 'callSeats.bookingId')
    .select(['bookingId', 'side', 'attempt', 'socketId'])
    .where((row) =>
      row.or([
        row.and({ bookingId, side }),
        row('socketId', '=', socketId),
        row.and({ side: 'practitioner', practitionerId: userId }),
      ]),
    )
    .execute();
}

function refuseUnlessOpen(booking: BookingRow, now: string, wasSeated: boolean): void {
  const state = joinState(booking, now);
  if (state === 'early') {
    throw conflict('too_early', `You can join from ${JOIN_OPENS_MINUTES} minutes before the start.`);
  }
  // Whoever was already there keeps their place when a dropped connection straddles the end.
  if (state === 'over' && !wasSeated) throw conflict('session_over', 'The time for this session has passed.');
  if (state !== 'unavailable') return;
  if (booking.status === 'pending_payment') throw conflict('unpaid', 'This session is not confirmed yet.');
  throw conflict(
    'session_over',
    `This session ${booking.status === 'cancelled' ? 'was cancelled' : 'has ended'}.`,
  );
}

function refuseIfTaken(
  rivals: HeldSeat[],
  { bookingId, attempt, mode }: JoinRequest,
  socketId: string,
): void {
  if (mode === 'takeOver') return;
  const others = rivals.filter((seat) => seat.attempt !== attempt && seat.socketId !== socketId);
  const inTheWay = others.find(
    (seat) => seat.socketId !== null || (mode === 'resume' && seat.bookingId === bookingId),
  );
  if (!inTheWay) return;
  if (mode === 'resume') throw conflict('replaced', 'You joined on another device.');
  const where = inTheWay.bookingId === bookingId ? 'this session' : 'another session';
  throw conflict('seat_taken', `You are already in ${where} on another device.`);
}

export async function missingFormIds({ db }: Scope, bookingId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`select unnest(missing_form_ids(${bookingId})) as id`.execute(db);
  return rows.map(({ id }) => id);
}

async function startWaiting(
  scope: Scope,
  io: SocketServer,
  id: string,
  wasSeated: boolean,
): Promise<RoomState> {
  if ((await missingFormIds(scope, id)).length > 0) {
    throw conflict('forms_missing', 'Please complete your forms before joining.');
  }
  const before = await scope.db
    .selectFrom('callRooms')
    .select(['firstWaitedAt', 'waitingSince'])
    .where('bookingId', '=', id)
    .executeTakeFirst();
  const waitingSince = (wasSeated && before?.waitingSince) || scope.now;
  await watchWait(scope, id, waitingSince);
  return publishRoom(scope, io, await changeStatus(scope, id, 'enter', { by: 'client' }), {
    firstWaitedAt: before?.firstWaitedAt ?? scope.now,
    waitingSince,
    fillingFormsUntil: null,
  });
}

/** Puts one user's changes of seat in a line, so that two devices cannot each take a room. */
async function lockSeatsOf({ db, userId }: Scope): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`seats ${userId}`}, 0))`.execute(db);
}

export async function takeSeat(
  scope: Scope,
  io: SocketServer,
  socket: MemberSocket,
  request: JoinRequest,
): Promise<RoomState> {
  await lockSeatsOf(scope);
  const booking = await ownBooking(scope, request.bookingId, { lock: true });
  const { id: bookingId, side, practiceId } = booking;
  const rivals = await rivalSeats(scope, bookingId, side, socket.id);
  const wasSeated = rivals.some((seat) => seat.bookingId === bookingId);
  refuseUnlessOpen(booking, scope.now, wasSeated);
  refuseIfTaken(rivals, request, socket.id);

  for (const seat of rivals) {
    const { socketId } = seat;
    scope.afterCommit(() => {
      const channel = seatChannel(seat.bookingId, seat.side);
      if (socketId === socket.id) return socket.leave(channel);
      if (!socketId) return;
      if (seat.attempt !== request.attempt) io.to(socketId).emit('room:replaced');
      io.in(socketId).socketsLeave(channel);
    });
    if (seat.bookingId !== bookingId)
      await vacate(scope, io, await lockBooking(scope, seat.bookingId), seat.side);
  }

  const holder = { attempt: request.attempt, socketId: socket.id, seenAt: sql<string>`clock_timestamp()` };
  await scope.db
    .insertInto('callSeats')
    .values({ ...holder, bookingId, side, practiceId })
    .onConflict((clash) => clash.columns(['bookingId', 'side']).doUpdateSet(holder))
    .execute();
  scope.afterCommit(() => socket.connected && socket.join(seatChannel(bookingId, side)));
  const arriving = side === 'client' && booking.status === 'confirmed';
  return arriving ? startWaiting(scope, io, bookingId, wasSeated) : publishRoom(scope, io, booking);
}

export async function leaveSeat(
  scope: Scope,
  io: SocketServer,
  socket: MemberSocket,
  id: string,
): Promise<RoomState> {
  const booking = await ownBooking(scope, id, { lock: true });
  const held = await scope.db
    .selectFrom('callSeats')
    .select('side')
    .where('bookingId', '=', id)
    .where('socketId', '=', socket.id)
    .executeTakeFirst();
  // A device that was replaced must not take its successor out with it.
  if (!held) return readRoom(scope, booking);
  scope.afterCommit(() => socket.leave(seatChannel(id, held.side)));
  return vacate(scope, io, booking, held.side);
}
