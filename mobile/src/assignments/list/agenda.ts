import type { Assignment } from '@hypno/contract/assignments/schemas';
import { isOpen, occurrenceOn } from '@hypno/contract/assignments/status';
import { countDone, nameDay, percentOn } from '../wording';

export interface AgendaEntry {
  assignment: Assignment;
  section: 'today' | 'upcoming' | 'done';
  done: boolean;
  /** Where it stands, in words that never scold. */
  standing: string;
  percent: number;
}

type Placing = Pick<AgendaEntry, 'section' | 'done' | 'standing'>;

function placeRepeat(assignment: Assignment, today: string): Placing {
  const { done, asked } = countDone(assignment);
  const todays = occurrenceOn(assignment, today);
  if (todays?.completedAt)
    return { section: 'today', done: true, standing: `Done for today · ${done} of ${asked}` };
  if (todays) {
    const dayNumber = assignment.occurrences.filter(
      (it) => it.day <= today && (it.completedAt || !it.paused),
    ).length;
    return { section: 'today', done: false, standing: `Day ${dayNumber} of ${asked}` };
  }
  const next = assignment.occurrences.find(({ day }) => day > today);
  if (next) return { section: 'upcoming', done: false, standing: `Next due ${nameDay(next.day, today)}` };
  return placeFinishedRepeat(assignment);
}

function placeFinishedRepeat(assignment: Assignment): Placing {
  const { done, asked } = countDone(assignment);
  const standing = done === 0 ? 'Ended · still yours to use' : `Ended · you did ${done} of ${asked}`;
  return { section: 'done', done: false, standing };
}

function placeOneOff({ dueDate }: Assignment, today: string): Placing {
  if (!dueDate) return { section: 'today', done: false, standing: 'Whenever suits you' };
  if (dueDate < today)
    return { section: 'today', done: false, standing: `Was due ${nameDay(dueDate, today)} · still time` };
  return {
    section: dueDate === today ? 'today' : 'upcoming',
    done: false,
    standing: `Due ${nameDay(dueDate, today)}`,
  };
}

function place(assignment: Assignment, today: string): Placing {
  if (isOpen(assignment))
    return assignment.repeat ? placeRepeat(assignment, today) : placeOneOff(assignment, today);
  if (assignment.status === 'paused') return { section: 'upcoming', done: false, standing: 'Paused for now' };
  if (assignment.status === 'ended') return placeFinishedRepeat(assignment);
  // What was finished today stays in view until the day turns.
  const lastDay = assignment.occurrences.at(-1)?.day ?? today;
  return {
    section: lastDay === today ? 'today' : 'done',
    done: true,
    standing: `Completed ${nameDay(lastDay, today)}`,
  };
}

function nextDay({ occurrences }: Assignment, today: string): string {
  return occurrences.find(({ day, paused }) => day > today && !paused)?.day ?? '9999';
}

/** A client's assignments in the order they matter: today's (unfinished first), what comes next, then the past. */
export function agendaOf(
  assignments: Assignment[],
  today: string,
): Record<AgendaEntry['section'], AgendaEntry[]> {
  const entries = assignments
    .filter(({ status }) => status !== 'withdrawn')
    .map((assignment) => ({
      assignment,
      percent: percentOn(assignment, today),
      ...place(assignment, today),
    }));
  const within = (name: AgendaEntry['section']): AgendaEntry[] =>
    entries.filter(({ section }) => section === name);
  return {
    today: within('today').sort((a, b) => Number(a.done) - Number(b.done)),
    upcoming: within('upcoming').sort((a, b) =>
      nextDay(a.assignment, today).localeCompare(nextDay(b.assignment, today)),
    ),
    done: within('done'),
  };
}

export function encouragement(todays: AgendaEntry[]): string {
  const left = todays.filter(({ done }) => !done).length;
  if (todays.length === 0) return 'Nothing is due today.';
  if (left === 0) return 'That’s everything for today. Well done.';
  const things = left === 1 ? 'One thing' : `${left} things`;
  return left < todays.length
    ? `Good start. ${things} left for today.`
    : `${things} for today, when you’re ready.`;
}
