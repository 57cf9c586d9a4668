import type { CancellationPreview } from '@hypno/contract/booking/schemas';
import { refundStillOwed, settleRefund } from '../payments/refunds';
import { conflict } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { type BookingRow, lockBooking } from './change-status';
import { announceToParties } from './parties';

// A no-show settles like a late cancellation: part of the money goes back, and no credit does.
// These touch one booking's money under its row lock, so they need no lock on the diary.

export async function previewNoShow(scope: Scope, id: string): Promise<CancellationPreview> {
  const booking = await lockBooking(scope, id);
  const refundMinor = await refundStillOwed(scope, { ...booking, refundPct: booking.lateCancelRefundPct });
  return { late: true, refundMinor, creditRestored: false };
}

async function resettle(scope: Scope, booking: BookingRow, refundPct: number): Promise<void> {
  await scope.db.updateTable('bookings').set({ refundPct }).where('id', '=', booking.id).execute();
  await settleRefund(scope, { ...booking, refundPct });
  await announceToParties(scope, booking);
}

export async function settleNoShow(scope: Scope, id: string): Promise<void> {
  const booking = await lockBooking(scope, id);
  await resettle(scope, booking, booking.lateCancelRefundPct);
}

/** Withdraws the refund, or refuses if it has been sent. */
export async function undoNoShowSettlement(scope: Scope, id: string): Promise<void> {
  const booking = await lockBooking(scope, id);
  await scope.db
    .deleteFrom('payments')
    .where((is) => is.and({ bookingId: id, kind: 'refund', status: 'pending' }))
    .execute();
  if ((await refundStillOwed(scope, { ...booking, refundPct: 0 })) < 0) {
    throw conflict('refund_sent', 'The refund has been sent, so this can no longer be undone.');
  }
  await resettle(scope, booking, 0);
}
