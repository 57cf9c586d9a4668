import { expect, test } from 'vitest';
import { paymentKinds, paymentStatuses } from '../payments/schemas';
import { standingOf } from './payment-standing';

const claimedAt = '2027-03-01T09:00:00Z';

test.each([
  ['deposit', 'pending', null, 'Not paid'],
  ['deposit', 'pending', claimedAt, 'To check'],
  ['deposit', 'failed', claimedAt, 'Declined'],
  ['package', 'succeeded', claimedAt, 'Received'],
  ['refund', 'pending', null, 'Refund to send'],
  ['refund', 'succeeded', null, 'Refund sent'],
] as const)('a direct %s that is %s, claimed at %s, is "%s"', (kind, status, claimed, standing) => {
  expect(standingOf({ provider: 'direct', kind, status, claimedAt: claimed })).toBe(standing);
});

test('a test payment is never received, and never needs staff', () => {
  for (const kind of paymentKinds) {
    for (const status of paymentStatuses) {
      expect(standingOf({ provider: 'test', kind, status, claimedAt })).toBe('Test, no money moved');
    }
  }
});
