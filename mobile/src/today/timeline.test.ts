import type { BookingStatus } from '@hypno/contract/booking/status';
import { expect, test } from 'vitest';
import { buildTimeline, nextSession } from './timeline';

const at = (time: string) => `2027-03-01T${time}:00.000Z`;
const session = (id: string, start: string, end: string, status: BookingStatus = 'confirmed') => ({
  id,
  start: at(start),
  end: at(end),
  status,
});
const day = [
  session('Ana', '09:00', '10:00'),
  session('Ben', '10:10', '11:00'),
  session('Cy', '13:00', '14:00'),
];

function outline(sessions: typeof day, now: string | null) {
  return buildTimeline(sessions, now && at(now))
    .map((item) => (item.kind === 'gap' ? item.minutes : item.key))
    .join(' ');
}

test.each([
  [null, 'Ana Ben 120 Cy'],
  ['08:00', 'now Ana Ben 120 Cy'],
  ['10:30', 'Ana Ben now 120 Cy'],
  ['12:15', 'Ana Ben now 45 Cy'],
  ['12:55', 'Ana Ben now Cy'],
  ['15:00', 'Ana Ben 120 Cy now'],
])('the timeline at %s', (now, expected) => {
  expect(outline(day, now)).toBe(expected);
});

test('the time of a cancelled session counts as free', () => {
  const sessions = day.map((each) => (each.id === 'Ben' ? { ...each, status: 'cancelled' as const } : each));
  expect(outline(sessions, null)).toBe('Ana Ben 180 Cy');
});

test('an empty day has no now line', () => {
  expect(outline([], '09:00')).toBe('');
});

test.each([
  ['confirmed', 'confirmed', '09:40', 'Ana'],
  ['confirmed', 'confirmed', '10:00', 'Ben'],
  ['confirmed', 'in_waiting', '09:55', 'Ben'],
  ['in_progress', 'in_waiting', '10:15', 'Ana'],
  ['in_progress', 'completed', '12:00', undefined],
  ['no_show', 'confirmed', '09:20', 'Ben'],
] as const)('with Ana %s and Ben %s at %s, next is %s', (ana, ben, now, expected) => {
  const sessions = [session('Ana', '09:00', '10:00', ana), session('Ben', '10:00', '11:00', ben)];
  expect(nextSession(sessions, at(now))?.id).toBe(expected);
});
