import { EVERY_DAY } from '@hypno/contract/assignments/schedule';
import type { Assignment, Listen } from '@hypno/contract/assignments/schemas';
import { expect, test } from 'vitest';
import { MONDAY, sampleAssignment, sampleListen } from '../../../testing/assignments';
import { withLocalProgress } from '../local-progress';
import { agendaOf } from './agenda';

const TUESDAY = '2027-03-09';
const nightly = { repeat: { weekdays: EVERY_DAY, endsOn: '2027-03-14' } };
const monWedFri = { repeat: { weekdays: [1, 3, 5], endsOn: '2027-03-14' } };
const half = sampleListen({ ranges: [{ from: 0, to: 300 }], positionSec: 300 });

test.each<[Partial<Assignment>, Listen[], string, string]>([
  [{}, [], TUESDAY, 'today, 0%: Whenever suits you'],
  [{ dueDate: TUESDAY }, [half, half], MONDAY, 'upcoming, 50%: Due tomorrow'],
  [{ dueDate: MONDAY }, [], TUESDAY, 'today, 0%: Was due yesterday · still time'],
  [{ dueDate: '2027-03-12' }, [sampleListen()], MONDAY, 'today, 100%: Completed today'],
  [{ dueDate: '2027-03-12' }, [sampleListen()], TUESDAY, 'done, 100%: Completed yesterday'],
  [nightly, [sampleListen()], MONDAY, 'today, 100%: Done for today · 1 of 7'],
  [nightly, [sampleListen()], TUESDAY, 'today, 0%: Day 2 of 7'],
  [nightly, [sampleListen()], '2027-03-15', 'done, 0%: Ended · you did 1 of 7'],
  [monWedFri, [], TUESDAY, 'upcoming, 0%: Next due tomorrow'],
  [{ ...nightly, status: 'paused' }, [], TUESDAY, 'upcoming, 0%: Paused for now'],
])('an unsynced device places %j after %j', (fields, listens, today, expected) => {
  const assignment = withLocalProgress(sampleAssignment(fields), { listens, answers: [] }, today);
  const entries = Object.values(agendaOf([assignment], today)).flat();
  expect(entries.map(({ section, percent, standing }) => `${section}, ${percent}%: ${standing}`)).toEqual([
    expected,
  ]);
});

test('unfinished work leads the day, and withdrawn work is gone', () => {
  const finished = withLocalProgress(sampleAssignment(), { listens: [sampleListen()], answers: [] }, MONDAY);
  const others = [sampleAssignment({ id: 'waiting' }), sampleAssignment({ id: 'gone', status: 'withdrawn' })];
  const { today, upcoming, done } = agendaOf([finished, ...others], MONDAY);
  expect([...today, ...upcoming, ...done].map(({ assignment }) => assignment.id)).toEqual([
    'waiting',
    'assignment',
  ]);
});

test('the later of this device and the server gives the place to resume', () => {
  const resumeWith = (at: string) =>
    withLocalProgress(
      sampleAssignment({ resume: { positionSec: 42, at } }),
      { listens: [half], answers: [] },
      MONDAY,
    ).resume?.positionSec;
  expect([resumeWith(`${MONDAY}T20:00:00.000Z`), resumeWith(`${MONDAY}T23:30:00.000Z`)]).toEqual([300, 42]);
});
