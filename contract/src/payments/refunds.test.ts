import fc from 'fast-check';
import { expect, test } from 'vitest';
import { termsInWords } from '../booking/terms';
import { cancellationOutcome, percentOf, refundOwed, unpaidMinor } from './refunds';

const booking = { start: '2027-03-08T14:00:00.000Z', cancellationHours: 24, lateCancelRefundPct: 50 };

test.each([
  [3333, 50, 1667],
  [6000, 50, 3000],
  [1, 50, 1],
  [1, 49, 0],
  [12_505, 10, 1251],
  [999_999_999, 33, 330_000_000],
])('%i at %i percent refunds %i', (paid, percent, refund) => {
  expect(percentOf(paid, percent)).toBe(refund);
});

test('the cutoff itself is in time, and the moment after it is late', () => {
  expect(cancellationOutcome(booking, 'client', '2027-03-07T14:00:00.000Z').refundPct).toBe(100);
  expect(cancellationOutcome(booking, 'client', '2027-03-07T14:00:00.001Z').refundPct).toBe(50);
});

test('the practice never cancels late', () => {
  expect(cancellationOutcome(booking, 'practice', booking.start)).toEqual({ late: false, refundPct: 100 });
});

test('money paid beside a credit, or beyond the price, all goes back', () => {
  expect(refundOwed({ priceMinor: 100, paidMinor: 30, packageCreditId: 'credit' }, 0)).toBe(30);
  expect(refundOwed({ priceMinor: 100, paidMinor: 130, packageCreditId: null }, 50)).toBe(80);
  expect(unpaidMinor({ priceMinor: 100, paidMinor: 0, packageCreditId: 'credit' })).toBe(0);
});

test('a refund is whole, and never more than was paid', () => {
  const amount = fc.integer({ min: 0, max: 1_000_000_000 });
  fc.assert(
    fc.property(amount, amount, fc.integer({ min: 0, max: 100 }), (priceMinor, paidMinor, percent) => {
      const account = { priceMinor, paidMinor, packageCreditId: null };
      expect(Number.isInteger(refundOwed(account, percent))).toBe(true);
      expect(refundOwed(account, percent)).toBeLessThanOrEqual(paidMinor);
      expect(refundOwed(account, 100)).toBe(paidMinor);
    }),
    { seed: 50 },
  );
});

test.each([
  [24, 50, 'full refund, or move, up to 24 hours before the start', '50% of what you paid is refunded'],
  [1, 0, 'up to 1 hour before', 'nothing is refunded'],
  [168, 100, 'up to 7 days before', 'still refunded'],
  [0, 25, 'at any time before the start', '25%'],
])('terms of %i hours and %i percent in words', (cancellationHours, lateCancelRefundPct, early, late) => {
  expect(termsInWords({ cancellationHours, lateCancelRefundPct }, 'money')).toEqual([
    expect.stringContaining(early),
    expect.stringContaining(late),
  ]);
});
