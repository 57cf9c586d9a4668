import type { Day, Instant } from '@hypno/contract/time';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

// These step by the device's calendar and never by 24 hours, which a day need not have.

export function daysAfter(day: Day, days: number): Day {
  return format(addDays(parseISO(day), days), 'yyyy-MM-dd');
}

/** Monday to Sunday. */
export function weekOf(day: Day): Day[] {
  const monday = format(startOfWeek(parseISO(day), { weekStartsOn: 1 }), 'yyyy-MM-dd');
  return Array.from({ length: 7 }, (_, days) => daysAfter(monday, days));
}

export function dayRange(day: Day): { from: Instant; to: Instant; weekFrom: Instant } {
  const [monday = day] = weekOf(day);
  const begins = (each: Day): Instant => parseISO(each).toISOString();
  return { from: begins(day), to: begins(daysAfter(day, 1)), weekFrom: begins(monday) };
}
