import type { Booking } from '@hypno/contract/booking/schemas';
import { formatMoney } from '@hypno/contract/payments/money';
import { expect, test } from 'vitest';
import { waysToPay } from './ways-to-pay';
import { cancellationInWords, flagsOf } from './wording';

const pounds = (amount: number) => formatMoney(amount * 100, 'GBP');
const NOW = '2027-03-01T09:00:00Z';
const booking = {
  status: 'confirmed',
  clientName: 'Sam',
  start: '2027-03-08T14:00:00Z',
  end: '2027-03-08T15:00:00Z',
  currency: 'GBP',
  priceMinor: 10_000,
  depositMinor: 3000,
  paidMinor: 6000,
  claimedMinor: 0,
  refundMinor: 0,
  lateCancelRefundPct: 50,
  packageCreditId: null,
  formsDue: [],
} as unknown as Booking;

const LATE = 'It is too late to cancel for free.';
const withCredit = { paidMinor: 0, packageCreditId: 'credit' };

test.each([
  [{}, false, 6000, `You will be refunded ${pounds(60)}.`],
  [{}, true, 3000, `${LATE} You will be refunded ${pounds(30)} of the ${pounds(60)} paid.`],
  [{}, true, 0, `${LATE} The ${pounds(60)} paid will not be refunded.`],
  [{ lateCancelRefundPct: 100 }, true, 6000, `You will be refunded ${pounds(60)}.`],
  [withCredit, false, 0, 'You will get the credit back.'],
  [withCredit, true, 0, `${LATE} Your credit will be used.`],
  [
    { paidMinor: 0, claimedMinor: 3000 },
    true,
    0,
    `${LATE} If the ${pounds(30)} sent arrives, 50% of it will be refunded.`,
  ],
  [{ paidMinor: 0, priceMinor: 0 }, true, 0, 'There is nothing to pay or refund.'],
])('cancelling %o, late: %s, refund %i', (changes, late, refundMinor, words) => {
  expect(
    cancellationInWords({ ...booking, ...changes }, { late, refundMinor, creditRestored: !late }, true),
  ).toBe(words);
});

test('a session whose time has passed no longer asks for forms, but still for its balance', () => {
  const owing = {
    ...booking,
    balanceDue: true,
    balanceMinor: 4000,
    formsDue: [{ id: 'form', title: 'Consent' }],
  };
  const labels = (now: string) => flagsOf(owing, now).map(({ label }) => label);
  expect(labels(booking.start)).toEqual(['Confirmed', `${pounds(40)} due`, '1 form due']);
  expect(labels(booking.end)).toEqual(['Time has passed', `${pounds(40)} due`]);
});

test('the ways to pay follow from the price, the deposit and the credits', () => {
  const kinds = (changes: object, credits: number) =>
    waysToPay({ ...booking, ...changes }, credits, NOW).map(({ kind }) => kind);
  expect(kinds({}, 2)).toEqual(['credit', 'deposit', 'full']);
  expect(kinds({ depositMinor: 0 }, 0)).toEqual(['full']);
  expect(kinds({ depositMinor: 10_000 }, 0)).toEqual(['full']);
  expect(kinds({ priceMinor: 0, depositMinor: 0 }, 2)).toEqual([]);
  expect(waysToPay(booking, 0, '2027-03-07T15:00:00Z')[0]?.detail).toContain('straight afterwards');
});
