import { afterEach, expect, test, vi } from 'vitest';
import { slotsByDay, weekAround } from './slot-days';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Pacific/Auckland', ['2027-03-09']],
  ['America/Los_Angeles', ['2027-03-08']],
  ['Asia/Dubai', ['2027-03-08', '2027-03-09']],
])('slots fall on the days of a device in %s', (zone, days) => {
  vi.stubEnv('TZ', zone);
  const slots = ['2027-03-08T14:00:00Z', '2027-03-08T21:00:00Z'].map((start) => ({ start, end: start }));
  expect([...slotsByDay(slots).keys()]).toEqual(days);
});

test('a week runs from Monday through a change of the clocks, and its arrows skip empty weeks', () => {
  vi.stubEnv('TZ', 'Europe/London');
  const week = weekAround('2027-03-28', [
    '2027-03-02',
    '2027-03-03',
    '2027-03-22',
    '2027-03-28',
    '2027-04-20',
  ]);
  expect(week).toMatchObject({ earlier: '2027-03-03', later: '2027-04-20' });
  expect(week.days.map((day) => day.slice(8))).toEqual(['22', '23', '24', '25', '26', '27', '28']);
});
