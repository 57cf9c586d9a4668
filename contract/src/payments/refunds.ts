import { type CancellationTerms, isPastCutoff, type PaidWith } from '../booking/terms';

/** A share of an amount, rounded half up, in whole numbers throughout. */
export function percentOf(amountMinor: number, percent: number): number {
  return Math.floor((amountMinor * percent + 50) / 100);
}

export interface CancellationOutcome {
  late: boolean;
  refundPct: number;
}

/** Only a client's own cancellation can be late. A late one restores no credit. */
export function cancellationOutcome(
  booking: CancellationTerms & { start: string },
  by: 'client' | 'practice',
  now: string,
): CancellationOutcome {
  const late = by === 'client' && isPastCutoff(booking.start, booking, now);
  return { late, refundPct: late ? booking.lateCancelRefundPct : 100 };
}

export interface Account {
  priceMinor: number;
  paidMinor: number;
  packageCreditId: string | null;
}

const chargeOf = (account: Account): number => (account.packageCreditId ? 0 : account.priceMinor);

export function unpaidMinor(account: Account): number {
  return Math.max(0, chargeOf(account) - account.paidMinor);
}

/** All that a booking owes back: anything paid beyond its charge, and `refundPct` of the rest. */
export function refundOwed(account: Account, refundPct: number): number {
  const towardsCharge = Math.min(account.paidMinor, chargeOf(account));
  return account.paidMinor - towardsCharge + percentOf(towardsCharge, refundPct);
}

export function paidWith(booking: Omit<Account, 'paidMinor'>): PaidWith {
  if (booking.packageCreditId) return 'credit';
  return booking.priceMinor > 0 ? 'money' : 'nothing';
}
