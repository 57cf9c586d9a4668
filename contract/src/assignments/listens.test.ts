import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { completingListen, dayOfListen, mergeCopies } from './listens';
import { isHeardEnough, mergeRanges, percentHeard, secondsIn } from './ranges';
import type { Listen } from './schemas';

const seeded = { seed: 5, numRuns: 300 };
const anyRange = fc
  .record({ from: fc.nat(650), length: fc.integer({ min: 1, max: 400 }) })
  .map(({ from, length }) => ({ from, to: from + length }));

function listen(fields: Partial<Listen>): Listen {
  return {
    id: 'a',
    assignmentId: 'assignment',
    revision: 0,
    startedAt: '2027-03-01T22:00:00.000Z',
    utcOffsetMin: 0,
    lastHeardAt: '2027-03-01T22:10:00.000Z',
    ranges: [],
    positionSec: 0,
    ratingBefore: null,
    ratingAfter: null,
    ...fields,
  };
}

describe('seconds heard', () => {
  test.each([
    ['the first and last minute', [0, 60, 540, 600], 20, false],
    ['the first half twice', [0, 300, 0, 300], 50, false],
    ['one second short of 90%', [0, 500, 500, 539], 89, false],
    ['exactly 90%', [60, 300, 300, 600], 90, true],
    ['time past the end', [590, 900, 1000, 2000], 1, false],
  ])('%s of a 600 s recording', (_, [a, b, c, d], percent, complete) => {
    const heard = mergeRanges(
      [
        { from: a!, to: b! },
        { from: c!, to: d! },
      ],
      600,
    );
    expect([percentHeard(heard, 600), isHeardEnough(heard, 600)]).toEqual([percent, complete]);
  });

  test('merging counts each distinct second once', () => {
    fc.assert(
      fc.property(fc.array(anyRange), (ranges) => {
        const seconds = Array.from({ length: 600 }, (_, second) => second);
        const distinct = seconds.filter((second) =>
          ranges.some(({ from, to }) => from <= second && second < to),
        );
        expect(secondsIn(mergeRanges(ranges, 600))).toBe(distinct.length);
      }),
      seeded,
    );
  });
});

test.each([
  ['03:59 in London', '2027-03-02T03:59:59.000Z', 0, '2027-03-01'],
  ['04:00 in London', '2027-03-02T04:00:00.000Z', 0, '2027-03-02'],
  ['00:30 in Auckland', '2027-03-01T11:30:00.000Z', 780, '2027-03-01'],
  ['07:00 in Auckland', '2027-03-01T18:00:00.000Z', 780, '2027-03-02'],
  ['23:00 in Los Angeles', '2027-03-02T07:00:00.000Z', -480, '2027-03-01'],
  ['04:10 in New York, just after the clocks go forward', '2027-03-14T08:10:00.000Z', -240, '2027-03-14'],
])('a listen begun at %s belongs to its own day', (_, startedAt, utcOffsetMin, day) => {
  expect(dayOfListen({ startedAt, utcOffsetMin })).toBe(day);
});

test('copies of a listen merge to the same thing in any order, any number of times', () => {
  const anyCopy = fc
    .record({
      revision: fc.nat(12),
      ranges: fc.array(anyRange, { maxLength: 3 }),
      positionSec: fc.nat(600),
      ratingAfter: fc.option(fc.nat(10)),
    })
    .map(listen);
  const deliveries = fc
    .array(anyCopy, { minLength: 1, maxLength: 6 })
    .chain((copies) =>
      fc.tuple(
        fc.constant(copies),
        fc.shuffledSubarray([...copies, ...copies], { minLength: copies.length * 2 }),
      ),
    );
  const merge = (copies: Listen[]) =>
    copies.reduce((stored, copy) => mergeCopies(stored, copy, 600), copies[0]!);
  fc.assert(
    fc.property(deliveries, ([copies, shuffled]) => {
      expect(merge(shuffled)).toEqual(merge(copies));
    }),
    seeded,
  );
});

test('the listen that completes is the one that reached 90% when it was made', () => {
  const monday = listen({ id: 'c', ranges: [{ from: 0, to: 300 }] });
  const tuesday = listen({
    id: 'b',
    startedAt: '2027-03-02T22:00:00.000Z',
    ranges: [{ from: 300, to: 560 }],
  });
  const friday = listen({ id: 'a', startedAt: '2027-03-05T22:00:00.000Z', ranges: [{ from: 0, to: 600 }] });
  expect(completingListen([friday, tuesday, monday], 600)).toBe(tuesday);
  expect(completingListen([tuesday], 600)).toBeUndefined();
});
