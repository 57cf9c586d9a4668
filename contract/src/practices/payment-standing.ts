import type { Payment } from '../payments/schemas';

export type PaymentStanding =
  | 'Test, no money moved'
  | 'Refund to send'
  | 'Refund sent'
  | 'Refund withdrawn'
  | 'To check'
  | 'Declined'
  | 'Not paid'
  | 'Received'
  | 'Received, then refunded';

/** A payment as staff are told of it, on the website and in its export. Simulated money is never received. */
export function standingOf(
  payment: Pick<Payment, 'provider' | 'kind' | 'status' | 'claimedAt'>,
): PaymentStanding {
  const { provider, kind, status, claimedAt } = payment;
  if (provider === 'test') return 'Test, no money moved';
  if (kind === 'refund') {
    if (status === 'pending') return 'Refund to send';
    return status === 'failed' ? 'Refund withdrawn' : 'Refund sent';
  }
  if (status === 'succeeded') return 'Received';
  if (status === 'refunded') return 'Received, then refunded';
  if (!claimedAt) return 'Not paid';
  return status === 'pending' ? 'To check' : 'Declined';
}
