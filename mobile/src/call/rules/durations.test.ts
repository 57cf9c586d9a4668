import { expect, test } from 'vitest';
import { describeSessionTime, describeWait } from './durations';

const at = (time: string) => `2027-03-01T${time}Z`;

test.each([
  ['09:59:58', 'Just arrived'],
  ['10:00:59', 'Just arrived'],
  ['10:03:10', 'Waiting 3 min'],
])('someone who came at ten, at %s: %s', (now, text) => {
  expect(describeWait(at('10:00:00'), at(now))).toBe(text);
});

test.each([
  ['10:02:00', '0 min · 58 min left', false],
  ['10:59:30', '57 min · 1 min left', false],
  ['11:00:30', '58 min · time is up', true],
  ['11:05:00', '63 min · 5 min over', true],
])('a session admitted at 10:02 that ends at eleven, at %s: %s', (now, text, over) => {
  expect(describeSessionTime(at('10:02:00'), at('11:00:00'), at(now))).toEqual({ text, over });
});
