import type { PastListen } from '@hypno/contract/assignments/schemas';
import { expect, test } from 'vitest';
import { calendarWeeks } from './calendar';

test('marks each day, in whole weeks from Monday', () => {
  const listenOn = (day: string) => ({ day, ranges: [{ from: 0, to: 60 }] }) as PastListen;
  const weeks = calendarWeeks({
    today: '2027-03-08',
    from: '2027-03-03',
    to: '2027-03-08',
    completion: { completed: 2, counted: 5 },
    days: [
      { day: '2027-03-03', completed: 1, counted: 1 },
      { day: '2027-03-04', completed: 0, counted: 1 },
      { day: '2027-03-05', completed: 0, counted: 1 },
      { day: '2027-03-06', completed: 1, counted: 2 },
    ],
    listens: [listenOn('2027-03-05'), listenOn('2027-03-07')],
    stillDueToday: 1,
    answers: [],
    syncedAt: null,
  });
  expect(weeks.map((week) => week.map(({ mark }) => mark).join(' '))).toEqual([
    'outside outside done missed partly partly extra',
    'empty outside outside outside outside outside outside',
  ]);
});
