import { afterEach, expect, test, vi } from 'vitest';

async function timeIn(zone: string) {
  vi.stubEnv('TZ', zone);
  vi.resetModules();
  return import('./time');
}

afterEach(() => void vi.unstubAllEnvs());

test('the practice’s time is given only where its clock reads differently', async () => {
  const { formatPracticeTime } = await timeIn('Europe/London');
  expect(formatPracticeTime('2027-03-15T13:00:00Z', 'America/New_York')).toMatch(/^0?9:00.* in New York$/);
  expect(formatPracticeTime('2027-03-15T13:00:00Z', 'Europe/Lisbon')).toBeNull();
  expect(formatPracticeTime('2027-03-15T13:00:00Z', 'Europe/Unknown_Here')).toBeNull();
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])('a date stays the same date in %s', async (zone) => {
  expect((await timeIn(zone)).formatDate('2015-03-01')).toBe('1 Mar 2015');
});

test('days are named by the device’s calendar', async () => {
  const { formatDay } = await timeIn('Pacific/Auckland');
  const now = '2027-01-06T10:30:00Z';
  const days = ['2027-01-06T10:59:00Z', '2027-01-06T11:00:00Z', '2027-01-09', '2026-12-25'];
  expect(days.map((day) => formatDay(day, now))).toEqual([
    'Today',
    'Tomorrow',
    'Sat 9 Jan',
    'Fri 25 Dec 2026',
  ]);
});

test('spans round up to the minute, and positions down to the second', async () => {
  const { formatSpan, formatSeconds } = await timeIn('UTC');
  expect([1, 3_600_000, 5_400_000, 3 * 86_400_000].map(formatSpan)).toEqual([
    '1 min',
    '1 h',
    '1 h 30 min',
    '3 days',
  ]);
  expect([0, 59.9, 247, 3847].map(formatSeconds)).toEqual(['0:00', '0:59', '4:07', '1:04:07']);
});
