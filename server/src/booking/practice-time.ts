import { Temporal } from 'temporal-polyfill';
import type { TimeOff, WeeklyHours } from '@hypno/contract/booking/hours';
import { BOOKING_HORIZON_DAYS, type Span } from '@hypno/contract/booking/slots';
import { dayIn } from '../clients/birth-dates';

/** The moment at which the practice's clocks show this time. "24:00" is the start of the next day. */
export function atPracticeTime(date: string | Temporal.PlainDate, time: string, timeZone: string): number {
  const day = Temporal.PlainDate.from(date);
  const moment =
    time === '24:00'
      ? day.add({ days: 1 }).toZonedDateTime(timeZone)
      : day.toZonedDateTime({ timeZone, plainTime: time });
  return moment.epochMilliseconds;
}

export function timeOffSpan(
  off: Pick<TimeOff, 'firstDate' | 'lastDate' | 'from' | 'to'>,
  timezone: string,
): Span {
  return {
    start: atPracticeTime(off.firstDate, off.from, timezone),
    end: atPracticeTime(off.lastDate, off.to, timezone),
  };
}

/**
 * Weekly hours laid over the days that can be booked. Each day is converted by itself, so the hours stay
 * where they are on the practice's clocks when those change. A day either side keeps a window that crosses
 * midnight whole.
 */
export function workingSpans(weekly: WeeklyHours[], timezone: string, now: string): Span[] {
  const yesterday = Temporal.PlainDate.from(dayIn(timezone, now)).subtract({ days: 1 });
  const dates = Array.from({ length: BOOKING_HORIZON_DAYS + 3 }, (_, days) => yesterday.add({ days }));
  return dates.flatMap((date) =>
    weekly
      .filter((hours) => hours.weekday === date.dayOfWeek)
      .map(({ from, to }) => ({
        start: atPracticeTime(date, from, timezone),
        end: atPracticeTime(date, to, timezone),
      })),
  );
}

/** For mail, which cannot know the reader's zone: "Monday 8 March 2027 at 09:00 (America/New York time)". */
export function inPracticeWords(instant: string, timeZone: string): string {
  const format = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeStyle: 'short', timeZone });
  return `${format.format(new Date(instant))} (${timeZone.replaceAll('_', ' ')} time)`;
}
