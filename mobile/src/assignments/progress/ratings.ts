import type { PastListen } from '@hypno/contract/assignments/schemas';

type Rated = Pick<PastListen, 'ratingBefore' | 'ratingAfter'>;

export function isRated({ ratingBefore, ratingAfter }: Rated): boolean {
  return ratingBefore !== null || ratingAfter !== null;
}

/** Over listens rated both before and after, since a lone rating says nothing about change. */
export function averageRatings(listens: Rated[]): { before: number; after: number; count: number } | null {
  const pairs = listens.flatMap(({ ratingBefore: before, ratingAfter: after }) =>
    before === null || after === null ? [] : [{ before, after }],
  );
  if (pairs.length === 0) return null;
  const mean = (side: 'before' | 'after'): number =>
    Math.round((pairs.reduce((total, pair) => total + pair[side], 0) * 10) / pairs.length) / 10;
  return { before: mean('before'), after: mean('after'), count: pairs.length };
}
