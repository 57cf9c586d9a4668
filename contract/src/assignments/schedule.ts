import { daysBetween, eachDay, weekdayOf } from './days';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
export const LONGEST_REPEAT_DAYS = 366;

export interface Repeat {
  /** 1 is Monday. */
  weekdays: number[];
  endsOn: string;
}

/** When an assignment is to be done: once (by a date, or whenever it suits), or on repeating days. */
export interface Schedule {
  dueDate: string | null;
  repeat: Repeat | null;
}

export function repeatDays({ weekdays, endsOn }: Repeat, from: string): string[] {
  return eachDay(from, endsOn).filter((day) => weekdays.includes(weekdayOf(day)));
}

/** Why a schedule cannot be given today, or null if it can. `startsOn` is earlier when one is being changed. */
export function scheduleProblem(
  { dueDate, repeat }: Schedule,
  today: string,
  startsOn = today,
): string | null {
  if (dueDate && repeat) return 'Choose a due date or a repeat, not both.';
  if (dueDate && dueDate < today) return 'That due date has passed. Choose today or a later day.';
  if (!repeat) return null;
  if (repeat.weekdays.length === 0) return 'Choose at least one day of the week.';
  if (repeat.endsOn < today) return 'That last day has passed. Choose today or a later day.';
  if (daysBetween(startsOn, repeat.endsOn) >= LONGEST_REPEAT_DAYS)
    return 'A repeat can run for a year at most.';
  if (repeatDays(repeat, startsOn).length === 0) return 'None of those weekdays comes before the last day.';
  return null;
}
