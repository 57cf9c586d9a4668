import type { Booking, CancellationPreview, CancelReason } from '@hypno/contract/booking/schemas';
import type { Service } from '@hypno/contract/booking/services';
import { isPastCutoff } from '@hypno/contract/booking/terms';
import { firstPaymentKind } from '@hypno/contract/payments/amounts';
import { formatMoney } from '@hypno/contract/payments/money';
import type { PackageCredit } from '@hypno/contract/payments/packages';
import { type Instant, msBetween } from '@hypno/contract/time';
import type { Tone } from '@/ui/theme';

export interface Flag {
  label: string;
  tone: Tone;
}

export const counted = (count: number, thing: string): string => `${count} ${thing}${count === 1 ? '' : 's'}`;

export const totalCredits = (credits: PackageCredit[] = []): number =>
  credits.reduce((sum, credit) => sum + credit.remaining, 0);

export function priceInWords({ priceMinor, currency }: Pick<Service, 'priceMinor' | 'currency'>): string {
  return priceMinor === 0 ? 'Free' : formatMoney(priceMinor, currency);
}

export function serviceInWords(service: Service): string {
  const parts = [`${service.durationMin} min`, priceInWords(service)];
  if (firstPaymentKind(service) === 'deposit') {
    parts.push(`${formatMoney(service.depositMinor, service.currency)} deposit`);
  }
  return parts.join(' · ');
}

const STATUSES: Record<Booking['status'], Flag> = {
  pending_payment: { label: 'Held, not paid', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  in_waiting: { label: 'In the waiting room', tone: 'accent' },
  in_progress: { label: 'In progress', tone: 'accent' },
  completed: { label: 'Completed', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
  no_show: { label: 'Missed', tone: 'muted' },
};

/** The status, then whatever needs attention. */
export function flagsOf(booking: Booking, now: Instant): Flag[] {
  const money = (amountMinor: number): string => formatMoney(amountMinor, booking.currency);
  const isOver = booking.status === 'confirmed' && msBetween(now, booking.end) <= 0;
  const flags: Flag[] = [isOver ? { label: 'Time has passed', tone: 'muted' } : STATUSES[booking.status]];
  if (booking.balanceDue) flags.push({ label: `${money(booking.balanceMinor)} due`, tone: 'warning' });
  if (booking.claimedMinor > 0) flags.push({ label: 'Payment not yet received', tone: 'info' });
  if (booking.refundMinor > 0) {
    flags.push({
      label: `${money(booking.refundMinor)} ${booking.refundPending ? 'to be refunded' : 'refunded'}`,
      tone: 'info',
    });
  }
  if (booking.creditRestored) flags.push({ label: 'Credit restored', tone: 'info' });
  if (booking.formsDue.length > 0 && !isOver) {
    flags.push({ label: `${counted(booking.formsDue.length, 'form')} due`, tone: 'warning' });
  }
  return flags;
}

export function cancelledInWords(reason: CancelReason, forClient: boolean): string {
  return {
    client: `${forClient ? 'You' : 'The client'} cancelled this session.`,
    practice: 'The practice cancelled this session.',
    hold_ended: 'This time was held for 10 minutes, and the hold ended before a payment arrived.',
    payment_declined: 'This session was cancelled because the practice did not receive its payment.',
  }[reason];
}

/** What cancelling now would do with the money or the credit. */
export function cancellationInWords(
  booking: Booking,
  preview: CancellationPreview,
  forClient: boolean,
): string {
  const money = (amountMinor: number): string => formatMoney(amountMinor, booking.currency);
  const who = forClient ? 'You' : booking.clientName;
  const sentences: string[] = [];
  const costs =
    booking.packageCreditId !== null || (booking.priceMinor > 0 && booking.lateCancelRefundPct < 100);
  if (preview.late && costs) sentences.push('It is too late to cancel for free.');

  if (booking.packageCreditId) {
    sentences.push(preview.creditRestored ? `${who} will get the credit back.` : 'Your credit will be used.');
  }
  if (preview.refundMinor > 0) {
    const share = preview.refundMinor < booking.paidMinor ? ` of the ${money(booking.paidMinor)} paid` : '';
    sentences.push(`${who} will be refunded ${money(preview.refundMinor)}${share}.`);
  } else if (booking.paidMinor > 0 && !booking.packageCreditId) {
    sentences.push(`The ${money(booking.paidMinor)} paid will not be refunded.`);
  }
  if (booking.claimedMinor > 0) {
    const share = preview.late ? `${booking.lateCancelRefundPct}% of it` : 'it';
    sentences.push(`If the ${money(booking.claimedMinor)} sent arrives, ${share} will be refunded.`);
  }
  if (sentences.length === 0) sentences.push('There is nothing to pay or refund.');
  if (!forClient) sentences.push('We will let them know by email.');
  return sentences.join(' ');
}

/** `moved` is the booking with its new start. */
export function moveInWords(moved: Booking, forClient: boolean, now: Instant): string {
  if (!forClient) return `We will let ${moved.clientName} know by email.`;
  return isPastCutoff(moved.start, moved, now)
    ? 'That is soon, so you could not move it again, and cancelling would count as late.'
    : 'Everything else stays the same.';
}

export const ADD_HOURS = 'Add working hours on the practice website.';

export const peopleInWords = (practitionerName: string, childName?: string | false): string =>
  childName ? `For ${childName}, with ${practitionerName}` : `With ${practitionerName}`;
