import { isOpen, openStatuses } from '@hypno/contract/booking/status';
import { SECOND } from '@hypno/contract/time';
import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import { lockBooking } from '../booking/change-status';
import { loggable } from '../platform/failures';
import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { unscoped } from '../platform/work';
import { publishRoom, seatOf } from './room';
import { stopWaiting } from './seats';

const SWEEP_MS = 2 * SECOND;
const SWEEPS_PER_RENEWAL = 4;

/** Its server stopped renewing it, so that server is gone. */
const leaseLapsed = sql<boolean>`socket_id is not null and seen_at < clock_timestamp() - interval '25 seconds'`;
/** A reload or a change of network is back sooner than this. */
const clientGone = sql<boolean>`side = 'client' and socket_id is null and seen_at < clock_timestamp() - interval '3 seconds'`;
const forgotten = sql<boolean>`socket_id is null and seen_at < clock_timestamp() - interval '10 minutes'`;

/** Brings one room into line with who is really there. */
function settleRoom(
  platform: Platform,
  room: { bookingId: string; practiceId: string },
  droppedId = '',
): Promise<void> {
  const { bookingId, practiceId } = room;
  return unscoped(platform, practiceId, async (work) => {
    const booking = await lockBooking(work, bookingId);
    const gone = await work.db
      .selectFrom('callSeats')
      .select('side')
      .where('bookingId', '=', bookingId)
      .where(clientGone)
      .executeTakeFirst();
    await work.db
      .updateTable('callSeats')
      .set({ socketId: null, seenAt: sql`clock_timestamp()` })
      .where('bookingId', '=', bookingId)
      .where((seat) => seat.or([seat('socketId', '=', droppedId), leaseLapsed]))
      .execute();
    // A session in progress keeps its seats however long, since its media may still be flowing.
    if (booking.status === 'confirmed') {
      await work.db.deleteFrom('callSeats').where('bookingId', '=', bookingId).where(forgotten).execute();
    }
    const settled = gone ? await stopWaiting(work, booking, 'system') : booking;
    await publishRoom(work, platform.io, settled, { nextSitting: !isOpen(settled.status) });
  });
}

async function sweep(platform: Platform): Promise<void> {
  const rooms = await platform.database.db
    .selectFrom('callSeats')
    .innerJoin('bookings', 'bookings.id', 'callSeats.bookingId')
    .select(['bookingId', 'bookings.practiceId'])
    .distinct()
    .where((row) =>
      row.or([
        leaseLapsed,
        row.and([row('status', '=', 'confirmed'), forgotten]),
        row.and([row('status', '=', 'in_waiting'), clientGone]),
        // Cancelled, or given its outcome, from another screen.
        row('status', 'not in', openStatuses),
      ]),
    )
    .execute();
  for (const room of rooms) await settleRoom(platform, room);
}

async function renewLeases({ io, database }: Platform): Promise<void> {
  const socketIds = [...io.sockets.sockets.keys()];
  if (socketIds.length === 0) return;
  // Skipping a seat that is being changed avoids a deadlock, and that change renews it anyway.
  await sql`update call_seats set seen_at = clock_timestamp() where (booking_id, side) in (
    select booking_id, side from call_seats where socket_id = any (${socketIds}) for update skip locked)`.execute(
    database.db,
  );
}

async function dropSocket(platform: Platform, socketId: string): Promise<void> {
  const rooms = await platform.database.db
    .selectFrom('callSeats')
    .select(['bookingId', 'practiceId'])
    .where('socketId', '=', socketId)
    .execute();
  for (const room of rooms) await settleRoom(platform, room, socketId);
}

/** Notices who has gone without a word, on this server or on one that died. */
export function watchPresence(app: Api, platform: Platform): void {
  const running = new Set<Promise<unknown>>();
  const sweeping = new Mutex();
  let closing = false;
  let sweeps = 0;
  let timer: NodeJS.Timeout | undefined;

  function run(task: () => Promise<unknown>): void {
    if (closing) return;
    const done = task()
      .catch((error: unknown) => platform.log.error(loggable(error), 'call presence'))
      .finally(() => running.delete(done));
    running.add(done);
  }

  async function tick(): Promise<void> {
    if (++sweeps % SWEEPS_PER_RENEWAL === 0) await renewLeases(platform);
    await sweep(platform);
  }

  app.addHook('onListen', async () => {
    timer = setInterval(() => {
      if (!sweeping.isLocked()) run(() => sweeping.runExclusive(tick));
    }, SWEEP_MS);
    platform.io.on('connection', (socket) => {
      socket.on('disconnecting', (reason) => {
        // Sockets that go with the server keep their seats, and resume them after the restart.
        if (seatOf(socket) && reason !== 'server shutting down') run(() => dropSocket(platform, socket.id));
      });
    });
  });

  app.addHook('preClose', async () => {
    closing = true;
    clearInterval(timer);
    await Promise.all(running);
  });
}
