import { useNow } from '@/api/clock';
import { useIdentity } from '@/api/identity';
import { formatDay, formatPracticeTime, formatTime } from './time';

interface TimeLabels {
  /** "Tomorrow". */
  day: (time: string) => string;
  /** "2:00 PM (9:00 AM in New York)". */
  time: (time: string) => string;
  /** "Tomorrow, 2:00 PM (9:00 AM in New York)". */
  dayAndTime: (time: string) => string;
  /** "9:00 AM in New York" alone, or null where the two clocks agree. */
  practiceTime: (time: string) => string | null;
}

/** Labels in the device's time zone, which add the practice's time where it differs. */
export function useTimeLabels(): TimeLabels {
  const { timezone } = useIdentity().practice;
  const now = useNow(60_000);
  const day = (at: string): string => formatDay(at, now);
  const practiceTime = (at: string): string | null => formatPracticeTime(at, timezone);
  const time = (at: string): string => {
    const there = practiceTime(at);
    return there ? `${formatTime(at)} (${there})` : formatTime(at);
  };
  return { day, time, practiceTime, dayAndTime: (at) => `${day(at)}, ${time(at)}` };
}
