import { amountToPay, firstPaymentKind } from '@hypno/contract/payments/amounts';
import type { PaymentIntent } from '@hypno/contract/payments/schemas';
import type { Insertable } from 'kysely';
import type { Payments } from '../../generated/tables';
import { lockDiary } from '../booking/diary';
import { holdEnded } from '../booking/make-booking';
import { readBooking } from '../booking/read-bookings';
import { practiceCurrency } from '../booking/services';
import { readOwnProfile } from '../clients/own-profile';
import { conflict, invalid, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { providers } from './providers';
import { type PaymentRow, readPayment } from './read-payments';
import { newReference } from './reference';

type Charge = Pick<
  Insertable<Payments>,
  | 'clientProfileId'
  | 'bookingId'
  | 'packageId'
  | 'packageSessions'
  | 'packageValidDays'
  | 'kind'
  | 'amountMinor'
  | 'currency'
>;

/** Gives the charge, or the id of the payment that has already met it. */
async function chargeForBooking(
  scope: Scope,
  bookingId: string,
  asked: PaymentIntent['kind'],
): Promise<Charge | string> {
  if (asked === 'package') throw invalid('A session is paid by deposit, in full, or by its balance.', 'kind');
  const booking = await readBooking(scope, bookingId);
  const { clientProfileId, currency } = booking;
  await readOwnProfile(scope, clientProfileId);
  if (booking.status === 'cancelled' && booking.holdExpiresAt) throw holdEnded();

  const kind = asked ?? firstPaymentKind(booking);
  const amountMinor = amountToPay(booking, kind);
  if (amountMinor > 0) return { clientProfileId, bookingId, kind, amountMinor, currency };
  if (booking.status === 'pending_payment') {
    throw conflict('wrong_kind', `This session has no ${kind} to pay. Pay for it in full, or use a credit.`);
  }
  const earlier = await scope.db
    .selectFrom('payments')
    .select('id')
    .where((is) => is.and({ bookingId, kind }))
    .where((is) =>
      is('status', '=', 'succeeded').or(is('status', '=', 'pending').and('claimedAt', 'is not', null)),
    )
    .executeTakeFirstOrThrow(() => conflict('nothing_to_pay', 'There is nothing to pay for this session.'));
  return earlier.id;
}

async function chargeForPackage(scope: Scope, packageId: string, clientProfileId: string): Promise<Charge> {
  await readOwnProfile(scope, clientProfileId);
  const offer = await scope.db
    .selectFrom('packages')
    .select(['priceMinor as amountMinor', 'sessions as packageSessions', 'validDays as packageValidDays'])
    .select(practiceCurrency)
    .where((is) => is.and({ id: packageId, active: true }))
    .executeTakeFirstOrThrow(() => notFound('that package'));
  return { ...offer, clientProfileId, packageId, kind: 'package' };
}

/** Starts a payment for the amount that the server works out. Asking again gives the same payment. */
export async function startPayment(scope: Scope, intent: PaymentIntent): Promise<PaymentRow> {
  const { db, practiceId } = scope;
  const { id, bookingId, packageId = '', clientProfileId = '' } = intent;
  await lockDiary(scope, practiceId);
  const charge = bookingId
    ? await chargeForBooking(scope, bookingId, intent.kind)
    : await chargeForPackage(scope, packageId, clientProfileId);
  if (typeof charge === 'string') return readPayment(scope, charge);

  const provider = scope.config.payments;
  const earlier = await db
    .selectFrom('payments')
    .select('id')
    .where((is) => is.and({ ...charge, provider }))
    .where((is) => is.or({ id, status: 'pending' }))
    .executeTakeFirst();
  const started =
    earlier ??
    (await db
      .insertInto('payments')
      .values({ ...charge, id, practiceId, provider, providerRef: newReference() })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => conflict('id_used', 'That id belongs to another payment.')));

  const payment = await readPayment(scope, started.id);
  if (payment.status === 'pending') await providers[provider].begin(scope, payment, intent);
  return payment;
}
