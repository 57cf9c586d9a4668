import { expect, test } from 'vitest';
import { correctOffset } from './clock-offset';

test('a clock that is minutes out is corrected to within one round trip', () => {
  expect(correctOffset(0, { sentAt: 1000, receivedAt: 1080, serverTime: 301_040 })).toBe(299_960);
  expect(correctOffset(0, { sentAt: 301_000, receivedAt: 301_080, serverTime: 1040 })).toBe(-299_960);
});

test('a slow reply does not disturb an offset that it agrees with', () => {
  expect(correctOffset(500, { sentAt: 1000, receivedAt: 21_000, serverTime: 2000 })).toBe(500);
});
