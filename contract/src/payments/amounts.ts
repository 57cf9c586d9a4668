import type { Booking } from '../booking/schemas';

export type BookingPaymentKind = 'deposit' | 'full' | 'balance';

type Priced = Pick<Booking, 'priceMinor' | 'depositMinor'>;

/** A deposit of nothing, or of the whole price, leaves only paying in full. */
export function firstPaymentKind({ priceMinor, depositMinor }: Priced): 'deposit' | 'full' {
  return depositMinor > 0 && depositMinor < priceMinor ? 'deposit' : 'full';
}

/** Zero when the booking cannot take this kind of payment now. */
export function amountToPay(
  booking: Priced & Pick<Booking, 'status' | 'balanceMinor'>,
  kind: BookingPaymentKind,
): number {
  if (kind === 'balance') return booking.balanceMinor;
  if (booking.status !== 'pending_payment') return 0;
  return kind === 'deposit' ? booking.depositMinor : booking.priceMinor;
}
