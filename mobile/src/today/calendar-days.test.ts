import { HOUR, msBetween } from '@hypno/contract/time';
import { afterEach, expect, test, vi } from 'vitest';
import { dayRange, weekOf } from './calendar-days';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Europe/London', '2027-03-28', '2027-03-28T00:00:00.000Z', 23],
  ['Europe/London', '2027-10-31', '2027-10-30T23:00:00.000Z', 25],
  ['Pacific/Auckland', '2027-03-01', '2027-02-28T11:00:00.000Z', 24],
  // Its clocks skip midnight itself.
  ['America/Havana', '2027-03-14', '2027-03-14T05:00:00.000Z', 23],
])('in %s, %s begins at %s and lasts %i hours', (zone, day, begins, hours) => {
  vi.stubEnv('TZ', zone);
  const { from, to } = dayRange(day);
  expect([from, msBetween(from, to) / HOUR]).toEqual([begins, hours]);
});

test('a week runs from Monday to Sunday, across a clock change and a new month', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  expect(
    weekOf('2027-04-04')
      .map((day) => day.slice(5))
      .join(' '),
  ).toBe('03-29 03-30 03-31 04-01 04-02 04-03 04-04');
});
