import { expect, test } from 'vitest';
import { canMarkNoShow, canReopen, joinOpensAt, joinState, needsOutcome } from './join-window';

const at = (time: string) => `2027-03-01T${time}Z`;
const session = { start: at('10:00:00'), end: at('11:00:00') };

test.each([
  ['confirmed', '09:49:59', 'early'],
  ['confirmed', '09:50:00', 'open'],
  ['confirmed', '10:59:59', 'open'],
  ['confirmed', '11:00:00', 'over'],
  ['in_waiting', '11:05:00', 'open'],
  ['in_progress', '15:00:00', 'open'],
  ['pending_payment', '10:00:00', 'unavailable'],
  ['completed', '10:30:00', 'unavailable'],
  ['cancelled', '10:00:00', 'unavailable'],
  ['no_show', '10:30:00', 'unavailable'],
] as const)('joining a %s session at %s: %s', (status, time, expected) => {
  expect(joinState({ ...session, status }, at(time))).toBe(expected);
});

test('Join opens ten minutes early, however the start is written', () => {
  expect(joinOpensAt({ start: '2027-03-01T05:00:00-05:00' })).toBe('2027-03-01T09:50:00.000Z');
});

test.each([
  ['confirmed', false, '10:14:59', false],
  ['confirmed', false, '10:15:00', true],
  ['confirmed', true, '10:30:00', false],
  ['in_waiting', true, '10:30:00', false],
] as const)('no-show for a %s session (client came: %s) at %s: %s', (status, clientCame, time, expected) => {
  expect(canMarkNoShow({ ...session, status, clientCame }, at(time))).toBe(expected);
});

test('an ended session can be reopened for ten minutes', () => {
  const ended = { status: 'completed', endedAt: at('11:02:00') } as const;
  expect(canReopen(ended, at('11:12:00'))).toBe(true);
  expect(canReopen(ended, at('11:12:01'))).toBe(false);
  expect(canReopen({ ...ended, endedAt: null }, at('11:03:00'))).toBe(false);
});

test.each([
  ['confirmed', '10:59:59', false],
  ['confirmed', '11:00:00', true],
  ['in_progress', '12:59:59', false],
  ['in_progress', '13:00:00', true],
  ['completed', '13:00:00', false],
] as const)('a %s session at %s needs an outcome: %s', (status, time, expected) => {
  expect(needsOutcome({ ...session, status }, at(time))).toBe(expected);
});
