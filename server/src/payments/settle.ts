import { nextStatus } from '@hypno/contract/booking/status';
import { formatMoney } from '@hypno/contract/payments/money';
import { DAY, shift } from '@hypno/contract/time';
import { cancelBooking } from '../booking/cancel';
import { type BookingRow, lockBooking } from '../booking/change-status';
import { confirmBooking } from '../booking/confirm';
import { findSlot, wantedBy } from '../booking/diary';
import { mailClient } from '../booking/mail';
import { announceToParties } from '../booking/parties';
import type { Scope } from '../platform/scope';
import type { Work } from '../platform/work';
import type { PaymentRow } from './read-payments';
import { settleRefund } from './refunds';

// Every function here needs the diary's lock, and does nothing to a payment that is no longer pending.

async function close(work: Work, payment: PaymentRow, status: 'succeeded' | 'failed'): Promise<boolean> {
  const closed = await work.db
    .updateTable('payments')
    .set({ status, settledAt: work.now })
    .where((is) => is.and({ id: payment.id, status: 'pending' }))
    .returning('id')
    .executeTakeFirst();
  if (closed) await announceToParties(work, payment);
  return closed !== undefined;
}

async function applyToBooking(work: Work, payment: PaymentRow, before: BookingRow): Promise<void> {
  const paidMinor = before.paidMinor + payment.amountMinor;
  await work.db.updateTable('bookings').set({ paidMinor }).where('id', '=', before.id).execute();

  let booking = { ...before, paidMinor };
  if (before.status === 'pending_payment') booking = await confirmBooking(work, before.id, 'pay');
  else if (before.cancelReason === 'hold_ended' && (await findSlot(work, wantedBy(before), before.start))) {
    booking = await confirmBooking(work, before.id, 'payLate');
  }

  const refundMinor = await settleRefund(work, booking);
  if (refundMinor === 0) return;
  await mailClient(work, booking, {
    subject: 'A payment is being refunded',
    happened: whyRefunded(booking),
    details: [`You will be refunded ${formatMoney(refundMinor, booking.currency, 'en')}.`],
  });
}

function whyRefunded({ cancelReason, status }: BookingRow): string {
  if (cancelReason === 'hold_ended') {
    return 'could not be booked: your payment arrived after the hold had ended, and the time was no longer free';
  }
  if (status === 'no_show') return 'was missed';
  return cancelReason ? 'had been cancelled when your payment arrived' : 'was paid for twice';
}

async function grantPackage({ db, now }: Work, payment: PaymentRow, packageId: string): Promise<void> {
  await db
    .insertInto('packageCredits')
    .values({
      packageId,
      practiceId: payment.practiceId,
      clientProfileId: payment.clientProfileId,
      remaining: payment.packageSessions ?? 0,
      expiresAt: shift(now, (payment.packageValidDays ?? 0) * DAY),
    })
    .execute();
}

export async function succeedPayment(work: Work, payment: PaymentRow): Promise<void> {
  const booking = payment.bookingId && (await lockBooking(work, payment.bookingId));
  if (!(await close(work, payment, 'succeeded'))) return;
  if (booking) await applyToBooking(work, payment, booking);
  if (payment.packageId) await grantPackage(work, payment, payment.packageId);
}

/** A hold stays, to be paid another way. A session that rested on this claim alone is cancelled. */
export async function failPayment(scope: Scope, payment: PaymentRow): Promise<void> {
  const booking = payment.bookingId && (await lockBooking(scope, payment.bookingId));
  if (!(await close(scope, payment, 'failed')) || !booking) return;
  const restedOnIt = payment.claimedAt && payment.kind !== 'balance' && booking.paidMinor === 0;
  if (restedOnIt && nextStatus(booking.status, 'cancel'))
    await cancelBooking(scope, booking, 'payment_declined');
}

export async function sendRefund(work: Work, refund: PaymentRow, bookingId: string): Promise<void> {
  const { paidMinor } = await lockBooking(work, bookingId);
  if (!(await close(work, refund, 'succeeded'))) return;
  const settled = await work.db
    .selectFrom('payments')
    .select('amountMinor')
    .where((is) => is.and({ bookingId, kind: 'refund', status: 'succeeded' }))
    .execute();
  if (settled.reduce((sum, each) => sum + each.amountMinor, 0) < paidMinor) return;
  await work.db
    .updateTable('payments')
    .set({ status: 'refunded' })
    .where((is) => is.and({ bookingId, status: 'succeeded' }).and('kind', '<>', 'refund'))
    .execute();
}
