import { refundOwed } from '@hypno/contract/payments/refunds';
import type { BookingRow } from '../booking/change-status';
import type { Work } from '../platform/work';
import { newReference } from './reference';

/** What the booking owes back, less the refunds that it already has. */
export async function refundStillOwed({ db }: Work, booking: BookingRow): Promise<number> {
  const refunds = await db
    .selectFrom('payments')
    .select('amountMinor')
    .where((is) => is.and({ bookingId: booking.id, kind: 'refund' }))
    .execute();
  return refunds.reduce((owed, refund) => owed - refund.amountMinor, refundOwed(booking, booking.refundPct));
}

/**
 * The only place that makes a refund. It makes up the difference between what is owed and what has been
 * refunded, so calling it again does nothing. Gives the amount.
 */
export async function settleRefund(work: Work, booking: BookingRow): Promise<number> {
  const amountMinor = await refundStillOwed(work, booking);
  if (amountMinor <= 0) return 0;
  const { id: bookingId, practiceId, clientProfileId, currency } = booking;
  const { provider } = await work.db
    .selectFrom('payments')
    .select('provider')
    .where((is) => is.and({ bookingId, status: 'succeeded' }))
    .executeTakeFirstOrThrow();
  await work.db
    .insertInto('payments')
    .values({
      practiceId,
      clientProfileId,
      bookingId,
      amountMinor,
      currency,
      provider,
      kind: 'refund',
      providerRef: newReference(),
    })
    .execute();
  return amountMinor;
}
