import { expect, test } from 'vitest';
import { averageRatings } from './ratings';

test('averages only listens with both ratings, and takes zero as a rating', () => {
  const rated = (ratingBefore: number | null, ratingAfter: number | null) => ({ ratingBefore, ratingAfter });
  expect(averageRatings([rated(0, 7), rated(3, 8), rated(10, null)])).toEqual({
    before: 1.5,
    after: 7.5,
    count: 2,
  });
  expect(averageRatings([rated(null, 4)])).toBeNull();
});
