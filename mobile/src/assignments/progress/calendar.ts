import { eachDay, shiftDay, weekdayOf } from '@hypno/contract/assignments/days';
import type { Progress } from '@hypno/contract/assignments/schemas';

export interface CalendarDay {
  day: string;
  /** `extra` is listening that nothing asked for. `outside` only fills a week out. */
  mark: 'done' | 'partly' | 'missed' | 'extra' | 'empty' | 'outside';
}

function markOf(day: string, { from, to, days, listens }: Progress): CalendarDay['mark'] {
  if (day < from || day > to) return 'outside';
  const { completed = 0, counted = 0 } = days.find((each) => each.day === day) ?? {};
  const listened = listens.some((listen) => listen.day === day && listen.ranges.length > 0);
  if (counted === 0) return listened ? 'extra' : 'empty';
  if (completed === counted) return 'done';
  return completed > 0 || listened ? 'partly' : 'missed';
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
