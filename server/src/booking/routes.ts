import {
  bookingSchema,
  bookingsPageSchema,
  bookingsQuerySchema,
  cancellationPreviewSchema,
  cancellationSchema,
  moveSchema,
  newBookingSchema,
  slotsQuerySchema,
  slotsSchema,
} from '@hypno/contract/booking/schemas';
import { idParams } from '@hypno/contract/fields';
import { readProfile } from '../clients/profiles';
import type { Api } from '../platform/http/api';
import { previewCancellation, requestCancellation } from './cancel';
import { readSlots, wantedBy } from './diary';
import { makeBooking, payWithCredit } from './make-booking';
import { moveBooking } from './move';
import { listBookings, readBooking } from './read-bookings';
import { readOfferedService } from './services';

export function bookingRoutes(app: Api): void {
  const member = { access: 'member' } as const;
  const client = { access: 'client' } as const;
  const params = idParams;
  const response = { 200: bookingSchema };

  app.get(
    '/slots',
    { config: member, schema: { querystring: slotsQuerySchema, response: { 200: slotsSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const profile = await readProfile(scope, request.query.clientProfileId);
        const { durationMin } = await readOfferedService(scope, request.query.serviceId);
        return { slots: await readSlots(scope, { ...profile, durationMin }) };
      }),
  );

  app.post('/bookings', { config: client, schema: { body: newBookingSchema, response } }, (request) =>
    request.scoped(async (scope) => readBooking(scope, await makeBooking(scope, request.body))),
  );

  app.get(
    '/bookings',
    { config: member, schema: { querystring: bookingsQuerySchema, response: { 200: bookingsPageSchema } } },
    (request) => request.scoped((scope) => listBookings(scope, request.query)),
  );

  app.get('/bookings/:id', { config: member, schema: { params, response } }, (request) =>
    request.scoped((scope) => readBooking(scope, request.params.id)),
  );

  app.post('/bookings/:id/credit', { config: client, schema: { params, response } }, (request) =>
    request.scoped(async (scope) => {
      await payWithCredit(scope, request.params.id);
      return readBooking(scope, request.params.id);
    }),
  );

  app.get(
    '/bookings/:id/slots',
    { config: member, schema: { params, response: { 200: slotsSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const booking = await readBooking(scope, request.params.id);
        const slots = await readSlots(scope, wantedBy(booking));
        return { slots: slots.filter((slot) => slot.start !== booking.start) };
      }),
  );

  app.post(
    '/bookings/:id/move',
    { config: member, schema: { params, body: moveSchema, response } },
    (request) =>
      request.scoped(async (scope) => {
        await moveBooking(scope, request.params.id, request.body.start);
        return readBooking(scope, request.params.id);
      }),
  );

  app.get(
    '/bookings/:id/cancellation',
    { config: member, schema: { params, response: { 200: cancellationPreviewSchema } } },
    (request) => request.scoped((scope) => previewCancellation(scope, request.params.id)),
  );

  app.post(
    '/bookings/:id/cancel',
    { config: member, schema: { params, body: cancellationSchema.nullish(), response } },
    (request) =>
      request.scoped(async (scope) => {
        await requestCancellation(scope, request.params.id, request.body ?? {});
        return readBooking(scope, request.params.id);
      }),
  );
}
