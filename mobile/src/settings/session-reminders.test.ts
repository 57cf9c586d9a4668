import { expect, test } from 'vitest';
import { upcomingReminders } from '@/device/reminders';
import { sessionReminders } from './session-reminders';

const session = {
  id: 'a',
  start: '2027-03-01T10:00:00Z',
  end: '2027-03-01T11:00:00Z',
  status: 'confirmed',
} as const;
const timesOf = (reminders: { at: string }[]) => reminders.map(({ at }) => at.slice(11, 16));

test('a client is reminded an hour ahead and when Join opens, a practitioner only then', () => {
  expect(timesOf(sessionReminders([session], 'client'))).toEqual(['09:00', '09:50']);
  expect(timesOf(sessionReminders([session], 'practitioner'))).toEqual(['09:50']);
});

test('a slot that is only held has no reminder', () => {
  expect(sessionReminders([{ ...session, status: 'pending_payment' }], 'client')).toEqual([]);
});

test('past reminders are dropped, and three groups fit in the 64 that iOS holds', () => {
  const now = Date.parse('2027-03-01T09:30:00Z');
  expect(timesOf(upcomingReminders(sessionReminders([session], 'client'), now))).toEqual(['09:50']);
  expect(upcomingReminders(sessionReminders(Array(99).fill(session), 'client'), now)).toHaveLength(21);
});
