import { daysBetween } from '@hypno/contract/assignments/days';
import { percentHeard } from '@hypno/contract/assignments/ranges';
import type { Schedule } from '@hypno/contract/assignments/schedule';
import type { Assignment } from '@hypno/contract/assignments/schemas';
import { askedOccurrences, occurrenceOn } from '@hypno/contract/assignments/status';
import { formatDay } from '@/ui/time';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** For the middle of a sentence: "today", "tomorrow" and "yesterday", otherwise "Mon 8 Mar". */
export function nameDay(day: string, today: string): string {
  const name = formatDay(day, today);
  return Math.abs(daysBetween(today, day)) <= 1 ? name.toLowerCase() : name;
}

export function describeLength(durationSec: number | null): string {
  if (durationSec === null) return 'Activity';
  return durationSec < 60 ? `${durationSec} sec` : `${Math.round(durationSec / 60)} min`;
}

function describeWeekdays(weekdays: number[]): string {
  const names = WEEKDAY_NAMES.filter((_, index) => weekdays.includes(index + 1));
  if (names.length === 7) return 'Every day';
  return names.length === 1 ? `${names[0]}s` : names.map((name) => name.slice(0, 3)).join(', ');
}

export function describeSchedule({ dueDate, repeat }: Schedule, today: string): string {
  if (repeat) return `${describeWeekdays(repeat.weekdays)} until ${nameDay(repeat.endsOn, today)}`;
  if (!dueDate) return 'Once, any time';
  return `${dueDate < today ? 'Was due' : 'Due'} ${nameDay(dueDate, today)}`;
}

export function countDone(assignment: Assignment): { done: number; asked: number } {
  const asked = askedOccurrences(assignment);
  return { done: asked.filter(({ completedAt }) => completedAt !== null).length, asked: asked.length };
}

export function percentOn(assignment: Assignment, day: string): number {
  return percentHeard(occurrenceOn(assignment, day)?.heard ?? [], assignment.durationSec ?? 0);
}

export function describeEnding(endsAsleep: boolean): string {
  return endsAsleep ? 'Ends in sleep' : 'Ends awake';
}
