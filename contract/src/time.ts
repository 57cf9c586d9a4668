/** A moment as ISO 8601 text. Two spellings can name one moment, so compare with `msBetween`. */
export type Instant = string;

/** A calendar day as YYYY-MM-DD, the same in every time zone. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function shift(instant: Instant, ms: number): Instant {
  return new Date(Date.parse(instant) + ms).toISOString();
}

/** Positive when `to` is the later one. */
export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}
