import { expect, it } from 'vitest';
import { strokesToPath, toGrid } from './strokes';

it('gives the same signature on a narrow pad and a wide one, and keeps it on the grid', () => {
  expect(toGrid({ x: 150, y: 30 }, 300)).toEqual({ x: 300, y: 60 });
  expect(toGrid({ x: 300, y: 60 }, 600)).toEqual({ x: 300, y: 60 });
  expect(toGrid({ x: -20, y: 900 }, 300)).toEqual({ x: 0, y: 260 });
});

it('lifts the pen between strokes', () => {
  expect(
    strokesToPath([
      [
        { x: 1, y: 2 },
        { x: 3, y: 4 },
      ],
      [{ x: 5, y: 6 }],
    ]),
  ).toBe('M1 2l0 0L3 4M5 6l0 0');
});
