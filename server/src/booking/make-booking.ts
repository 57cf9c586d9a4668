import { isDeepStrictEqual } from 'node:util';
import type { Agreement, NewBooking } from '@hypno/contract/booking/schemas';
import { HOLD_MIN } from '@hypno/contract/booking/slots';
import { MINUTE, shift } from '@hypno/contract/time';
import { readOwnProfile } from '../clients/own-profile';
import { spendCredit } from '../payments/credits';
import { conflict, type Refusal } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { cancelBooking } from './cancel';
import { lockBooking } from './change-status';
import { confirmBooking } from './confirm';
import { lockDiary, requireSlot, slotTaken } from './diary';
import { watchHold } from './jobs';
import { announceToParties } from './parties';
import { readOfferedService } from './services';

export const holdEnded = (): Refusal =>
  conflict('hold_ended', 'This time is no longer held for you. Please choose a time again.');

async function currentAgreement(
  scope: Scope,
  price: Pick<Agreement, 'priceMinor' | 'depositMinor'>,
): Promise<Agreement> {
  const terms = await scope.db
    .selectFrom('practices')
    .select(['currency', 'cancellationHours', 'lateCancelRefundPct'])
    .executeTakeFirstOrThrow();
  return { ...terms, priceMinor: price.priceMinor, depositMinor: price.depositMinor };
}

/** Holds the slot, and confirms it at once if it is free of charge or a credit pays. Gives the booking's id. */
export async function makeBooking(scope: Scope, request: NewBooking): Promise<string> {
  const { db, practiceId, now } = scope;
  const { id, clientProfileId, serviceId, agreed } = request;
  const { practitionerId } = await readOwnProfile(scope, clientProfileId);
  await lockDiary(scope, practiceId);

  const ofProfile = db.selectFrom('bookings').selectAll().where('clientProfileId', '=', clientProfileId);
  if (id && (await ofProfile.where('id', '=', id).executeTakeFirst())) return id;

  const service = await readOfferedService(scope, serviceId);
  const agreement = await currentAgreement(scope, service);
  if (agreed && !isDeepStrictEqual(agreed, agreement)) {
    throw conflict('terms_changed', 'The price or the terms have just changed. Please look over them again.');
  }
  const wanted = { practiceId, practitionerId, durationMin: service.durationMin };
  const { start, end } = await requireSlot(scope, wanted, request.start);

  // A profile has one hold at a time: choosing another slot lets the earlier one go.
  const earlierHold = await ofProfile.where('status', '=', 'pending_payment').executeTakeFirst();
  if (earlierHold) await cancelBooking(scope, earlierHold, 'client');

  const booking = await db
    .insertInto('bookings')
    .values({
      ...agreement,
      id,
      practiceId,
      clientProfileId,
      practitionerId,
      serviceId,
      start,
      end,
      status: 'pending_payment',
      holdExpiresAt: shift(now, HOLD_MIN * MINUTE),
      termsAcceptedAt: now,
    })
    // Her diary in another practice is under another lock, so the constraint has the last word.
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(slotTaken);

  if (booking.priceMinor === 0) await confirmBooking(scope, booking.id, 'pay');
  else if (request.useCredit) await payWithCredit(scope, booking.id);
  else {
    await watchHold(scope, booking);
    await announceToParties(scope, booking);
  }
  return booking.id;
}

export async function payWithCredit(scope: Scope, id: string): Promise<void> {
  await lockDiary(scope, scope.practiceId);
  const booking = await lockBooking(scope, id);
  await readOwnProfile(scope, booking.clientProfileId);
  if (booking.status === 'cancelled') throw holdEnded();
  if (booking.packageCreditId) return;
  if (booking.status !== 'pending_payment') throw conflict('already_paid', 'This session is already booked.');

  const packageCreditId = await spendCredit(scope, booking.clientProfileId);
  await scope.db.updateTable('bookings').set({ packageCreditId }).where('id', '=', id).execute();
  await confirmBooking(scope, id, 'pay');
  await announceToParties(scope, booking);
}
