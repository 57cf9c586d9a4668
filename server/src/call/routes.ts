import { canJoin } from '@hypno/contract/booking/join-window';
import { isOpen } from '@hypno/contract/booking/status';
import {
  arrivalSchema,
  checkInSchema,
  iceServerSchema,
  roomDetailsSchema,
  runningLateSchema,
} from '@hypno/contract/call/schemas';
import { DONE, doneSchema, idParams } from '@hypno/contract/fields';
import { MINUTE, shift } from '@hypno/contract/time';
import { z } from 'zod';
import type { BookingRow } from '../booking/change-status';
import type { Api } from '../platform/http/api';
import { conflict, forbidden } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { lockHerBooking, reopenSession } from './admission';
import { listArrivals, readCheckIn, readDetails } from './details';
import { iceServersFor } from './ice-servers';
import { changeRoom, ownBooking } from './room';

const FILLING_FORMS_MS = 20 * MINUTE;

async function lockClientsBooking(scope: Scope, id: string): Promise<BookingRow> {
  const booking = await ownBooking(scope, id, { lock: true });
  if (booking.side !== 'client') throw forbidden('Only the client can do that.');
  if (!isOpen(booking.status)) throw conflict('session_over', 'This session is no longer open.');
  return booking;
}

export function callRoutes(app: Api): void {
  const done = { params: idParams, response: { 200: doneSchema } };

  app.get(
    '/bookings/:id/room',
    { config: { access: 'member' }, schema: { params: idParams, response: { 200: roomDetailsSchema } } },
    (request) => request.scoped((scope) => readDetails(scope, request.params.id)),
  );

  const checkInReply = z.object({ answers: checkInSchema.nullable(), confirmed: z.boolean() });
  app.get(
    '/bookings/:id/check-in',
    { config: { access: 'member' }, schema: { params: idParams, response: { 200: checkInReply } } },
    (request) => request.scoped((scope) => readCheckIn(scope, request.params.id)),
  );

  app.put(
    '/bookings/:id/check-in',
    { config: { access: 'client' }, schema: { ...done, body: checkInSchema } },
    (request) =>
      request.scoped(async (scope) => {
        const { id, practiceId, clientProfileId, practitionerId } = await lockClientsBooking(
          scope,
          request.params.id,
        );
        const saved = {
          practitionerId,
          answers: scope.cipher.encrypt(JSON.stringify(request.body)),
          confirmedAt: scope.now,
        };
        await scope.db
          .insertInto('checkIns')
          .values({ ...saved, bookingId: id, practiceId, clientProfileId })
          .onConflict((clash) => clash.column('bookingId').doUpdateSet(saved))
          .execute();
        await scope.audit('change', 'check-in', clientProfileId);
        scope.announce('clients', [practitionerId, scope.userId]);
        return DONE;
      }),
  );

  app.post('/bookings/:id/filling-forms', { config: { access: 'client' }, schema: done }, (request) =>
    request.scoped(async (scope) => {
      const booking = await lockClientsBooking(scope, request.params.id);
      if (canJoin(booking, scope.now)) {
        await changeRoom(scope, booking, { fillingFormsUntil: shift(scope.now, FILLING_FORMS_MS) });
      }
      return DONE;
    }),
  );

  app.put(
    '/bookings/:id/running-late',
    { config: { access: 'practitioner' }, schema: { ...done, body: runningLateSchema } },
    (request) =>
      request.scoped(async (scope) => {
        const booking = await lockHerBooking(scope, request.params.id);
        if (!['confirmed', 'in_waiting'].includes(booking.status)) {
          throw conflict('wrong_status', 'Nobody is waiting for this session any more.');
        }
        await changeRoom(scope, booking, { lateMinutes: request.body.minutes });
        return DONE;
      }),
  );

  app.post('/bookings/:id/reopen', { config: { access: 'practitioner' }, schema: done }, async (request) => {
    await request.scoped((scope) => reopenSession(scope, request.params.id));
    return DONE;
  });

  app.get(
    '/arrivals',
    {
      config: { access: 'practitioner' },
      schema: { response: { 200: z.object({ arrivals: z.array(arrivalSchema) }) } },
    },
    (request) => request.scoped(async (scope) => ({ arrivals: await listArrivals(scope) })),
  );

  app.get(
    '/ice-servers',
    {
      config: { access: 'member' },
      schema: { response: { 200: z.object({ iceServers: z.array(iceServerSchema) }) } },
    },
    (request) => request.scoped(async (scope) => ({ iceServers: iceServersFor(scope) })),
  );
}
