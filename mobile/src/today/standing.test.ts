import { expect, test } from 'vitest';
import { headlineOf, standingOf } from './standing';

const at = (time: string) => `2027-03-01T${time}Z`;
const session = { start: at('10:00:00'), end: at('11:00:00'), waitingSince: at('09:52:00') };

test.each([
  ['confirmed', '08:30:00', 'Confirmed', 'In 1 h 30 min'],
  ['confirmed', '09:59:30', 'Confirmed', 'In 1 min'],
  ['confirmed', '10:00:30', 'Confirmed', 'Starting now'],
  ['confirmed', '10:04:50', 'Not here yet', '4 min late'],
  ['in_waiting', '09:52:20', 'Waiting', 'Just arrived'],
  ['in_waiting', '09:55:20', 'Waiting', 'Waiting 3 min'],
  ['in_progress', '10:40:00', 'In session', '20 min left'],
  ['in_progress', '11:05:10', 'Running over', '5 min over'],
  ['in_progress', '13:00:00', 'Needs an outcome', '2 h over'],
] as const)('%s at %s reads "%s" and "%s"', (status, time, standing, headline) => {
  expect(standingOf({ ...session, status }, at(time)).label).toBe(standing);
  expect(headlineOf({ ...session, status }, at(time)).label).toBe(headline);
});

test('a client is filling in forms only while some are missing and they are still at it', () => {
  const filling = {
    ...session,
    status: 'confirmed',
    formsComplete: false,
    fillingFormsUntil: at('09:56:00'),
  } as const;
  expect(standingOf(filling, at('09:55:00')).label).toBe('Filling in forms');
  expect(standingOf(filling, at('09:57:00')).label).toBe('Confirmed');
  expect(standingOf({ ...filling, formsComplete: true }, at('09:55:00')).label).toBe('Confirmed');
});
