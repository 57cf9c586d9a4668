import { DAY_TURNS_AT_HOUR, eachDay, shiftDay } from '@hypno/contract/assignments/days';
import type { Assignment } from '@hypno/contract/assignments/schemas';
import { parseISO } from 'date-fns/parseISO';
import { agendaOf } from './agenda';

// iOS holds 64 notifications in all, which these share with session reminders.
const DAYS_AHEAD = 21;

/** The coming moments at `time` ("21:30") on days that still have something to do. */
export function reminderTimes(assignments: Assignment[], today: string, time: string, now: Date): Date[] {
  const isAfterMidnight = Number(time.slice(0, 2)) < DAY_TURNS_AT_HOUR;
  return eachDay(today, shiftDay(today, DAYS_AHEAD - 1))
    .filter((day) => agendaOf(assignments, day).today.some(({ done }) => !done))
    .map((day) => parseISO(`${isAfterMidnight ? shiftDay(day, 1) : day}T${time}`))
    .filter((at) => at > now);
}
