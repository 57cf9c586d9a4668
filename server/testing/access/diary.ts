import { MINUTE, shift } from '@hypno/contract/time';
import type { Insertable } from 'kysely';
import type { Bookings, Payments } from '../../generated/tables';
import { arrangeBooking } from '../bookings';
import { at, everyDay, MONDAY } from '../diary';
import { allow, type Call, ofClient, type Table } from './entry';
import { ADMINS, ANY_ADMIN, ANY_MEMBER, PAIR, PAIR_AND_ADMINS, PRACTITIONER_AND_ADMINS } from './roles';
import { PACKAGE, SERVICE, type World } from './world';

export const ofBooking = ({ bookingId }: World): Call => ({ params: [bookingId] });

async function newBooking(world: World, changes: Partial<Insertable<Bookings>> = {}) {
  return (await arrangeBooking(world.server, world.client, { start: world.freeStart(), ...changes })).id;
}

const newHold = (world: World) =>
  newBooking(world, {
    status: 'pending_payment',
    priceMinor: 6000,
    holdExpiresAt: shift(MONDAY, 10 * MINUTE),
  });

async function pendingPayment(world: World, kind: Insertable<Payments>['kind'] = 'balance'): Promise<Call> {
  const { server, practiceId, client } = world;
  const bookingId = await newBooking(world, { priceMinor: 6000, paidMinor: 3000 });
  const money = {
    amountMinor: 3000,
    currency: 'GBP',
    provider: 'direct',
    providerRef: '12345-67890',
  } as const;
  const { id } = await server.db
    .insertInto('payments')
    .values({ ...money, practiceId, clientProfileId: client.profileId, bookingId, kind })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { params: [id] };
}

/** The sheet's address is the only proof it asks for, so the others try a pass that was sealed for a file. */
async function paymentSheet({ client, packageId, otherPass }: World, body?: unknown): Promise<Call> {
  const { sheetUrl } = await client.post('/payments/intent', {
    packageId,
    clientProfileId: client.profileId,
  });
  return {
    body,
    byRole: async (role) => ({ params: [role === 'client' ? sheetUrl.split('/')[2] : otherPass] }),
  };
}

const herHours = ({ practitioner }: World, body?: unknown): Call => ({
  query: { practitionerId: practitioner.userId },
  body,
});
const HOLIDAY = { firstDate: '2031-08-01', lastDate: '2031-08-14' };

async function suggestion(world: World): Promise<Call> {
  const body = { serviceId: world.serviceId, start: world.freeStart() };
  await world.practitioner.put(`/clients/${world.client.profileId}/suggested-session`, body);
  return ofClient(world);
}

export const diaryTable: Table = {
  'GET /services': allow(ANY_MEMBER),
  'POST /services': allow(ANY_ADMIN, () => ({ body: { ...SERVICE, name: 'Follow-up' } })),
  'PATCH /services/:id': allow(ADMINS, ({ serviceId }) => ({
    params: [serviceId],
    body: { durationMin: 55 },
  })),
  'GET /packages': allow(ANY_MEMBER),
  'POST /packages': allow(ANY_ADMIN, () => ({ body: { ...PACKAGE, name: 'Short course' } })),
  'PATCH /packages/:id': allow(ADMINS, ({ packageId }) => ({ params: [packageId], body: { sessions: 6 } })),

  'GET /working-hours': allow(PRACTITIONER_AND_ADMINS, herHours),
  'PUT /working-hours': allow(PRACTITIONER_AND_ADMINS, (world) =>
    herHours(world, everyDay('09:00', '18:00')),
  ),
  'GET /time-off': allow(PRACTITIONER_AND_ADMINS, herHours),
  'POST /time-off': allow(PRACTITIONER_AND_ADMINS, (world) => herHours(world, HOLIDAY)),
  'DELETE /time-off/:id': allow(PRACTITIONER_AND_ADMINS, async ({ practitioner }) => ({
    params: [(await practitioner.post('/time-off', HOLIDAY)).id],
  })),

  'GET /slots': allow(PAIR_AND_ADMINS, ({ serviceId, client }) => ({
    query: { serviceId, clientProfileId: client.profileId },
  })),
  'POST /bookings': allow(['client'], ({ serviceId, client, freeStart }) => ({
    body: { serviceId, clientProfileId: client.profileId, start: freeStart(), termsAccepted: true },
  })),
  'GET /bookings': allow(ANY_MEMBER),
  'GET /bookings/:id': allow(PAIR_AND_ADMINS, ofBooking),
  'GET /bookings/:id/slots': allow(PAIR_AND_ADMINS, ofBooking),
  'GET /bookings/:id/cancellation': allow(PAIR_AND_ADMINS, ofBooking),
  'POST /bookings/:id/move': allow(PAIR_AND_ADMINS, async (world) => ({
    params: [await newBooking(world)],
    body: { start: world.freeStart() },
  })),
  'POST /bookings/:id/cancel': allow(PAIR_AND_ADMINS, async (world) => ({
    params: [await newBooking(world)],
  })),
  'POST /bookings/:id/credit': allow(['client'], async (world) => {
    const { server, practiceId, packageId, client } = world;
    await server.db
      .insertInto('packageCredits')
      .values({
        practiceId,
        packageId,
        clientProfileId: client.profileId,
        remaining: 2,
        expiresAt: at(90, '00:00'),
      })
      .execute();
    return { params: [await newHold(world)] };
  }),
  'GET /clients/:id/credits': allow(PAIR_AND_ADMINS, ofClient),
  'GET /clients/:id/suggested-session': allow(PAIR, suggestion, { blank: ADMINS }),
  'DELETE /clients/:id/suggested-session': allow(PAIR, suggestion, { blank: ADMINS }),
  'PUT /clients/:id/suggested-session': allow(['practitioner'], (world) => ({
    ...ofClient(world),
    body: { serviceId: world.serviceId, start: world.freeStart() },
  })),

  'POST /payments/intent': allow(['client'], async (world) => ({
    body: { bookingId: await newHold(world), kind: 'full' },
  })),
  'GET /payments/:id': allow(PAIR_AND_ADMINS, pendingPayment),
  'GET /payments': allow(ANY_MEMBER),
  'POST /payments/:id/received': allow(PRACTITIONER_AND_ADMINS, pendingPayment),
  'POST /payments/:id/decline': allow(PRACTITIONER_AND_ADMINS, pendingPayment),
  'POST /payments/:id/refund-sent': allow(PRACTITIONER_AND_ADMINS, (world) =>
    pendingPayment(world, 'refund'),
  ),
  'GET /pay/:pass': allow(['client'], paymentSheet),
  'POST /pay/:pass': allow(['client'], (world) => paymentSheet(world, { choice: 'paid' })),
};
