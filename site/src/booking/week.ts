import type { WeeklyHours } from '@hypno/contract/booking/hours';

export const weekdayNames = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const usualWeek: WeeklyHours[] = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  from: '09:00',
  to: '17:00',
}));

/** A time input has no 24:00, so the end of the day is shown and typed as 00:00. */
export const endAsShown = (to: string): string => (to === '24:00' ? '00:00' : to);
export const endAsStored = (to: string): string => (to === '00:00' ? '24:00' : to);

/** Hours to offer when a day is turned on, or when a stretch is added after a break. */
export function nextStretch(week: WeeklyHours[], weekday: number): WeeklyHours {
  const last = week.findLast((hours) => hours.weekday === weekday);
  if (!last) return { from: '09:00', to: '17:00', ...week.at(-1), weekday };
  const from = Math.min((Number.parseInt(last.to) || 17) + 1, 22);
  const clock = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;
  return { weekday, from: clock(from), to: clock(from + 2) };
}
