import type { SentMessage } from '@hypno/contract/messages/schemas';
import { expect, it } from 'vitest';
import { withPage } from './history';

const page = (...positions: number[]) => positions.map((position) => ({ position }) as SentMessage);

it.each([
  ['an overlapping newer page', page(1, 2, 3), page(3, 4), page(1, 2, 3, 4)],
  ['an older page', page(3, 4), page(1, 2), page(1, 2, 3, 4)],
  ['a newer page beyond a gap', page(1, 2), page(7, 8), page(7, 8)],
  ['an older page that no longer joins on', page(7, 8), page(1, 2), page(7, 8)],
  ['an empty page', page(1), page(), page(1)],
])('leaves no hole and no repeat after %s', (_case, held, added, result) => {
  expect(withPage(held, added)).toEqual(result);
});
