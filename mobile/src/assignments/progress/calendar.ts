import { eachDay, shiftDay, weekdayOf } from '@hypno/contract/assignments/days';
import type { Progress } from '@hypno/contract/assignments/schemas';

export interface CalendarDay {
  day: string;
  /** `extra` is listening that nothing asked for. `outside` only fills a week out. */
  mark: 'done' | 'partly' | 'missed' | 'extra' | 'empty' | 'outside';
}

/** Unlike completion, this takes in what today still asks for. */
export function tallyOf(day: string, { days, today, stillDueToday }: Progress): { completed: number; asked: number } {
  const { completed = 0, counted = 0 } = days.find((each) => each.day === day) ?? {};
  return { completed, asked: counted + (day === today ? stillDueToday : 0) };
}

function markOf(day: string, progress: Progress): CalendarDay['mark'] {
  if (day < progress.from || day > progress.to) return 'outside';
  const { completed, asked } = tallyOf(day, progress);
  const listened = progress.listens.some((listen) => listen.day === day && listen.ranges.length > 0);
  if (asked === 0) return listened ? 'extra' : 'empty';
  if (completed === asked) return 'done';
  if (completed > 0 || listened) return 'partly';
  return day === progress.today ? 'empty' : 'missed';
}

/** Whole weeks, Monday first, that cover the days of `progress`. */
export function calendarWeeks(progress: Progress): CalendarDay[][] {
  const firstMonday = shiftDay(progress.from, 1 - weekdayOf(progress.from));
  return eachDay(firstMonday, progress.to)
    .filter((day) => weekdayOf(day) === 1)
    .map((monday) =>
      eachDay(monday, shiftDay(monday, 6)).map((day) => ({ day, mark: markOf(day, progress) })),
    );
}
