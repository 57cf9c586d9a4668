import { expect, test } from 'vitest';
import { isMinorOn } from './age';

test.each([
  ['2009-03-01', '2027-02-28', true],
  ['2009-03-01', '2027-03-01', false],
  ['2008-02-29', '2026-02-28', true],
  ['2008-02-29', '2026-03-01', false],
])('born %s, on %s: minor is %s', (born, today, minor) => {
  expect(isMinorOn(born, today)).toBe(minor);
});
