import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, shift } from '@hypno/contract/time';
import { arrangeBooking } from '../bookings';
import { at, MONDAY } from '../diary';
import { ofBooking } from './diary';
import { allow, type Call, type Table } from './entry';
import { ANY_MEMBER, ANY_PRACTITIONER, PAIR, type Role } from './roles';
import { CHECK_IN, mark, VERSION, type World } from './world';

async function send({ sockets }: World, role: Role, event: string, payload: unknown) {
  const reply = await sockets[role]!.emitWithAck(event, payload);
  if (!reply.ok) throw new Error(`${event}: ${reply.message}`);
}

const joining = (bookingId: string) => ({ bookingId, attempt: randomUUID(), mode: 'enter' });

/** The one session of this morning. It replaces the last, as the practitioner has only one at a time. */
async function session(world: World, start = shift(MONDAY, 5 * MINUTE)) {
  const { server, client, practiceId } = world;
  const earlier = await server.db
    .selectFrom('bookings')
    .select('id')
    .where('practiceId', '=', practiceId)
    .where((is) => is.between('start', at(0, '00:00'), at(0, '23:00')))
    .executeTakeFirst();
  if (earlier) {
    for (const role of PAIR) await send(world, role, 'room:leave', { bookingId: earlier.id });
    await server.db.deleteFrom('bookings').where('id', '=', earlier.id).execute();
  }
  return (await arrangeBooking(server, client, { start })).id;
}

const overdue = async (world: World): Promise<Call> => ({
  params: [await session(world, shift(MONDAY, -2 * HOUR))],
});

/** Both are in the room, and the practitioner has then sent these events. */
async function room(world: World, ...events: string[]) {
  const bookingId = await session(world);
  for (const role of PAIR) await send(world, role, 'room:join', joining(bookingId));
  for (const event of events) await send(world, 'practitioner', event, { bookingId });
  return { bookingId };
}

const HER: Role[] = ['practitioner'];

export const sessionsTable: Table = {
  'GET /today': allow(ANY_PRACTITIONER, () => ({ query: { from: at(1, '00:00'), to: at(2, '00:00') } })),
  'GET /bookings/:id/detail': allow(HER, ofBooking),
  'GET /bookings/:id/no-show': allow(HER, overdue),
  'POST /bookings/:id/no-show': allow(HER, overdue),
  'DELETE /bookings/:id/no-show': allow(HER, async (world) => {
    const missed = await overdue(world);
    await world.practitioner.post(`/bookings/${missed.params}/no-show`);
    return missed;
  }),
  'POST /bookings/:id/complete': allow(HER, overdue),

  'PUT /bookings/:id/note': allow(HER, (world) => ({
    ...ofBooking(world),
    body: { body: `${mark('note')}, continued`, version: { ...VERSION, laptop: 1 } },
  })),
  'GET /bookings/:id/note': allow(HER, ofBooking),
  'GET /bookings/:id/note/revisions': allow(HER, ofBooking),
  'POST /bookings/:id/note/waive': allow(HER, overdue),

  'GET /ice-servers': allow(ANY_MEMBER),
  'GET /arrivals': allow(ANY_PRACTITIONER, (world) => room(world).then(() => ({}))),
  'GET /bookings/:id/room': allow(PAIR, ofBooking),
  'GET /bookings/:id/check-in': allow(PAIR, ofBooking),
  'PUT /bookings/:id/check-in': allow(['client'], (world) => ({ ...ofBooking(world), body: CHECK_IN })),
  'POST /bookings/:id/filling-forms': allow(['client'], async (world) => ({
    params: [await session(world)],
  })),
  'PUT /bookings/:id/running-late': allow(HER, (world) => ({ ...ofBooking(world), body: { minutes: 5 } })),
  'POST /bookings/:id/reopen': allow(HER, async (world) => ({
    params: [(await room(world, 'room:admit', 'call:end')).bookingId],
  })),

  'EVENT room:join': allow(PAIR, async (world) => ({ body: joining(await session(world)) })),
  'EVENT room:leave': allow(PAIR, async (world) => ({ body: await room(world) })),
  'EVENT room:admit': allow(HER, async (world) => ({ body: await room(world) })),
  'EVENT room:send-back': allow(HER, async (world) => ({ body: await room(world, 'room:admit') })),
  'EVENT call:signal': allow(PAIR, async (world) => ({
    body: { ...(await room(world, 'room:admit')), kind: 'offer', link: 'a', round: 1, sdp: mark('signal') },
  })),
  'EVENT call:end': allow(HER, async (world) => ({ body: await room(world, 'room:admit') })),
};
