import { expect, test } from 'vitest';
import { EVERY_DAY, repeatDays, scheduleProblem } from './schedule';

const monday = '2027-03-08';

test('nightly for 21 days has 21 days, across a change of the clocks', () => {
  const days = repeatDays({ weekdays: EVERY_DAY, endsOn: '2027-03-28' }, monday);
  expect([days.length, days[0], days.at(-1)]).toEqual([21, monday, '2027-03-28']);
});

test('chosen weekdays skip the days between', () => {
  expect(repeatDays({ weekdays: [1, 3, 7], endsOn: '2027-03-15' }, monday)).toEqual([
    '2027-03-08',
    '2027-03-10',
    '2027-03-14',
    '2027-03-15',
  ]);
});

test.each([
  [null, null, null],
  [monday, null, null],
  ['2027-03-07', null, 'That due date has passed. Choose today or a later day.'],
  [monday, { weekdays: [1], endsOn: monday }, 'Choose a due date or a repeat, not both.'],
  [null, { weekdays: [], endsOn: monday }, 'Choose at least one day of the week.'],
  [null, { weekdays: [1], endsOn: '2027-03-01' }, 'That last day has passed. Choose today or a later day.'],
  [null, { weekdays: [5], endsOn: '2027-03-11' }, 'None of those weekdays comes before the last day.'],
  [null, { weekdays: [5], endsOn: '9999-01-01' }, 'A repeat can run for a year at most.'],
])('due %s, repeating %j: %s', (dueDate, repeat, problem) => {
  expect(scheduleProblem({ dueDate, repeat }, monday)).toBe(problem);
});
