import { expect, test } from 'vitest';
import { sampleListen } from '../../../testing/assignments';
import { wantsAfterRating } from './after-rating';

test.each([
  ['awake', '2027-03-08T23:11', true],
  ['awake', '2027-03-09T07:00', false],
  ['asleep', '2027-03-08T23:11', false],
  ['asleep', '2027-03-09T03:30', false],
  ['asleep', '2027-03-09T07:00', true],
  ['asleep', '2027-03-10T07:00', false],
])('a recording that ended %s at 23:10 on the 8th, at %s', (ending, now, asked) => {
  const recording = { durationSec: 600, endsAsleep: ending === 'asleep' };
  expect(wantsAfterRating(sampleListen(), recording, `${now}:00.000Z`)).toBe(asked);
});

test('a listen that was rated, or broken off, is not asked about', () => {
  const recording = { durationSec: 600, endsAsleep: false };
  const listens = [
    sampleListen({ ratingAfter: 0 }),
    sampleListen({ ranges: [{ from: 0, to: 60 }], positionSec: 60 }),
  ];
  expect(listens.map((listen) => wantsAfterRating(listen, recording, listen.lastHeardAt))).toEqual([
    false,
    false,
  ]);
});
