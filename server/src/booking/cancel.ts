import type { CancellationPreview, CancelReason } from '@hypno/contract/booking/schemas';
import { formatMoney } from '@hypno/contract/payments/money';
import { type CancellationOutcome, cancellationOutcome } from '@hypno/contract/payments/refunds';
import { msBetween } from '@hypno/contract/time';
import { restoreCredit } from '../payments/credits';
import { refundStillOwed, settleRefund } from '../payments/refunds';
import { conflict } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { type BookingRow, changeStatus, lockBooking } from './change-status';
import { lockDiary } from './diary';
import { mailClient, mailPractitioner } from './mail';
import { actorFor, announceToParties } from './parties';

function outcomeOf(scope: Scope, booking: BookingRow, reason: CancelReason): CancellationOutcome {
  // Letting a hold go costs nothing, however soon its slot is.
  const isBound = reason === 'client' && !booking.holdExpiresAt;
  return cancellationOutcome(booking, isBound ? 'client' : 'practice', scope.now);
}

async function previewOf(
  scope: Scope,
  booking: BookingRow,
  reason: CancelReason,
): Promise<CancellationPreview> {
  const { late, refundPct } = outcomeOf(scope, booking, reason);
  return {
    late,
    refundMinor: await refundStillOwed(scope, { ...booking, refundPct }),
    creditRestored: !late && booking.packageCreditId !== null,
  };
}

const reasonFor = async (scope: Scope, booking: BookingRow): Promise<CancelReason> =>
  (await actorFor(scope, booking)) === 'client' ? 'client' : 'practice';

export async function previewCancellation(scope: Scope, id: string): Promise<CancellationPreview> {
  const booking = await lockBooking(scope, id);
  return previewOf(scope, booking, await reasonFor(scope, booking));
}

/** Cancels for the caller. Repeating it does nothing. `agreed` is the preview that they were shown. */
export async function requestCancellation(
  scope: Scope,
  id: string,
  agreed: Partial<CancellationPreview> = {},
): Promise<void> {
  await lockDiary(scope, scope.practiceId);
  const booking = await lockBooking(scope, id);
  if (booking.status === 'cancelled') return;
  const reason = await reasonFor(scope, booking);
  if (reason === 'client' && msBetween(scope.now, booking.end) <= 0) {
    throw conflict('session_over', 'This session’s time has passed, so it can no longer be cancelled.');
  }
  const { refundMinor, creditRestored } = await previewOf(scope, booking, reason);
  if (
    (agreed.refundMinor ?? refundMinor) !== refundMinor ||
    (agreed.creditRestored ?? creditRestored) !== creditRestored
  ) {
    throw conflict('refund_changed', 'The refund has changed since you looked. Please check it again.');
  }
  await cancelBooking(scope, booking, reason);
}

const HAPPENED: Record<CancelReason, string> = {
  client: 'is cancelled, as you asked',
  practice: 'has been cancelled by the practice',
  payment_declined: 'is cancelled, because the practice did not receive your payment',
  hold_ended: 'is no longer held',
};

/** Cancels, settles the money and tells both people. The caller holds the diary's lock. */
export async function cancelBooking(
  scope: Scope,
  before: BookingRow,
  cancelReason: CancelReason,
): Promise<void> {
  const { late, refundPct } = outcomeOf(scope, before, cancelReason);
  const creditToRestore = late ? null : before.packageCreditId;
  const booking = await changeStatus(scope, before.id, 'cancel', {
    by: 'system',
    set: { cancelReason, refundPct, creditRestored: creditToRestore !== null, revision: before.revision + 1 },
  });
  if (creditToRestore) await restoreCredit(scope, creditToRestore);
  const refundMinor = await settleRefund(scope, booking);
  await announceToParties(scope, booking);
  if (booking.holdExpiresAt) return;

  await mailClient(scope, booking, {
    subject: 'Your session is cancelled',
    happened: HAPPENED[cancelReason],
    details: [
      ...(refundMinor > 0
        ? [`You will be refunded ${formatMoney(refundMinor, booking.currency, 'en')}.`]
        : []),
      ...(creditToRestore ? ['Your credit is back, to use for another session.'] : []),
    ],
    withCalendar: true,
  });
  if (cancelReason === 'client') await mailPractitioner(scope, booking, 'cancelled');
}
