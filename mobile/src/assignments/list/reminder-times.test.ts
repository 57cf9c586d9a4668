import { format, parseISO } from 'date-fns';
import { expect, test } from 'vitest';
import { MONDAY, sampleAssignment, sampleListen } from '../../../testing/assignments';
import { withLocalProgress } from '../local-progress';
import { reminderTimes } from './reminder-times';

const monWedFri = sampleAssignment({ repeat: { weekdays: [1, 3, 5], endsOn: '2027-03-14' } });
const remind = (assignment: typeof monWedFri, time: string) =>
  reminderTimes([assignment], MONDAY, time, parseISO(`${MONDAY}T12:00`)).map((at) => format(at, 'EEE HH:mm'));

test('reminds only on days with something to do, and not in the past', () => {
  expect(remind(monWedFri, '21:30')).toEqual(['Mon 21:30', 'Wed 21:30', 'Fri 21:30']);
  expect(remind(monWedFri, '08:00')).toEqual(['Wed 08:00', 'Fri 08:00']);
});

test('a time after midnight belongs to the evening before', () => {
  expect(remind(monWedFri, '00:30')).toEqual(['Tue 00:30', 'Thu 00:30', 'Sat 00:30']);
});

test('stays quiet once the day is done, and while paused', () => {
  const done = withLocalProgress(monWedFri, { listens: [sampleListen()], answers: [] }, MONDAY);
  expect(remind(done, '21:30')).toEqual(['Wed 21:30', 'Fri 21:30']);
  expect(remind({ ...monWedFri, status: 'paused' }, '21:30')).toEqual([]);
});
