import { expect, test } from 'vitest';
import { resumePoint } from './resume';

test.each([
  [240, '22:59', { positionSec: 240, wasAway: false }],
  [240, '23:00', { positionSec: 240, wasAway: true }],
  [2, '22:01', null],
  [599, '22:01', null],
])('stopped at %i s at 22:00, back at %s', (positionSec, time, expected) => {
  const assignment = { durationSec: 600, resume: { positionSec, at: '2027-03-01T22:00:00.000Z' } };
  expect(resumePoint(assignment, Date.parse(`2027-03-01T${time}:00Z`))).toEqual(expected);
});
