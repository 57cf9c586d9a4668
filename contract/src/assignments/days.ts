import { DAY, MINUTE } from '../time';

/** A recording started at half past midnight belongs to the evening before. */
export const DAY_TURNS_AT_HOUR = 4;

function toDay(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** The day that a moment belongs to, on a clock that is `utcOffsetMin` ahead of UTC. */
export function listeningDay(at: string, utcOffsetMin: number): string {
  return toDay(Date.parse(at) + (utcOffsetMin - DAY_TURNS_AT_HOUR * 60) * MINUTE);
}

export function shiftDay(day: string, days: number): string {
  return toDay(Date.parse(day) + days * DAY);
}

export function daysBetween(first: string, last: string): number {
  return (Date.parse(last) - Date.parse(first)) / DAY;
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay() || 7;
}

/** Every day from `first` to `last`, both included. */
export function eachDay(first: string, last: string): string[] {
  return Array.from({ length: Math.max(0, daysBetween(first, last) + 1) }, (_, index) =>
    shiftDay(first, index),
  );
}
