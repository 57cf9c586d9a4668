import type { Agreement } from '@hypno/contract/booking/schemas';
import { balanceDueAt, type PaidWith } from '@hypno/contract/booking/terms';
import { firstPaymentKind } from '@hypno/contract/payments/amounts';
import { formatMoney } from '@hypno/contract/payments/money';
import { type Instant, msBetween } from '@hypno/contract/time';
import { counted } from './wording';

export interface WayToPay {
  kind: 'credit' | 'deposit' | 'full';
  paidWith: PaidWith;
  title: string;
  detail: string;
  /** The label of the button that does it. */
  action: string;
}

/** The likeliest comes first. A free session has none. */
export function waysToPay(
  session: Pick<Agreement, 'priceMinor' | 'depositMinor' | 'currency'> & { start: Instant },
  credits: number,
  now: Instant,
): WayToPay[] {
  const { priceMinor, depositMinor, currency, start } = session;
  if (priceMinor === 0) return [];
  const money = (amountMinor: number): string => formatMoney(amountMinor, currency);
  const ways: WayToPay[] = [];
  if (credits > 0) {
    ways.push({
      kind: 'credit',
      paidWith: 'credit',
      title: 'Use a credit',
      detail: `You have ${counted(credits, 'credit')}. Nothing to pay.`,
      action: 'Book with a credit',
    });
  }
  if (firstPaymentKind(session) === 'deposit') {
    const when =
      msBetween(now, balanceDueAt(start)) > 0 ? '24 hours before the start' : 'straight afterwards';
    ways.push({
      kind: 'deposit',
      paidWith: 'money',
      title: `Deposit of ${money(depositMinor)}`,
      detail: `The other ${money(priceMinor - depositMinor)} is due ${when}.`,
      action: `Pay ${money(depositMinor)} deposit`,
    });
  }
  ways.push({
    kind: 'full',
    paidWith: 'money',
    title: `Full price of ${money(priceMinor)}`,
    detail: 'Nothing more to pay.',
    action: `Pay ${money(priceMinor)}`,
  });
  return ways;
}
