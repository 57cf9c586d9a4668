import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Each function takes an ISO time or a 'YYYY-MM-DD' date, and answers in the device's time zone.

const clocks = new Map<string | undefined, Intl.DateTimeFormat>();

/** "2:30 PM" or "14:30", as the device prefers. */
export function formatTime(time: string, timeZone?: string): string {
  const clock = clocks.get(timeZone) ?? new Intl.DateTimeFormat(undefined, { timeStyle: 'short', timeZone });
  clocks.set(timeZone, clock);
  return clock.format(parseISO(time));
}

/** "6 Jan 2027". */
export function formatDate(time: string): string {
  return format(parseISO(time), 'd MMM yyyy');
}

const nearDays: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Tomorrow", "Yesterday" or "Wed 6 Jan", with the year when it is not this one. */
export function formatDay(time: string, now: string): string {
  const [day, today] = [parseISO(time), parseISO(now)];
  const pattern = day.getFullYear() === today.getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy';
  return nearDays[differenceInCalendarDays(day, today)] ?? format(day, pattern);
}

/** The device's 'YYYY-MM-DD' at that time. */
export function localDate(time: string): string {
  return format(parseISO(time), 'yyyy-MM-dd');
}

/** "9:00 AM in New York", or null where the practice's clock reads the same as the device's. */
export function formatPracticeTime(time: string, practiceZone: string): string | null {
  const here = formatTime(time);
  try {
    const there = formatTime(time, practiceZone);
    return there === here ? null : `${there} in ${practiceZone.replace(/^.*\//, '').replaceAll('_', ' ')}`;
  } catch {
    // An older phone may not know a zone that has been renamed.
    return null;
  }
}

/** "45 min", "1 h 30 min" or "3 days", rounded up to the minute. */
export function formatSpan(milliseconds: number): string {
  const minutes = Math.ceil(Math.abs(milliseconds) / 60_000);
  if (minutes < 60) return `${minutes} min`;
  if (minutes >= 48 * 60) return `${Math.round(minutes / (24 * 60))} days`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** A position or a running time: "4:07" or "1:04:07". */
export function formatSeconds(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const pad = (part: number): string => String(part).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}
