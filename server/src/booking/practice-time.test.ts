import { expect, test } from 'vitest';
import { workingSpans } from './practice-time';

const hoursOn = (date: string, spans: { start: number; end: number }[]) =>
  spans
    .filter((span) => new Date(span.start).toISOString().startsWith(date))
    .map((span) => (span.end - span.start) / 3_600_000);

test('a night on which the clocks change is an hour shorter or longer', () => {
  const sundays = [{ weekday: 7, from: '00:00', to: '06:00' }];
  const zone = 'America/New_York';
  expect(hoursOn('2027-03-14', workingSpans(sundays, zone, '2027-03-01T00:00:00Z'))).toEqual([5]);
  expect(hoursOn('2027-11-07', workingSpans(sundays, zone, '2027-11-01T00:00:00Z'))).toEqual([7]);
});

test('the weekday is that of the practice, and 24:00 ends its day', () => {
  const mondays = [{ weekday: 1, from: '09:00', to: '24:00' }];
  expect(workingSpans(mondays, 'Pacific/Auckland', '2027-03-05T00:00:00Z')[0]).toEqual({
    start: Date.parse('2027-03-07T20:00:00Z'),
    end: Date.parse('2027-03-08T11:00:00Z'),
  });
});
