import { listeningDay } from '@hypno/contract/assignments/days';
import { dayOfListen } from '@hypno/contract/assignments/listens';
import { isHeardEnough } from '@hypno/contract/assignments/ranges';
import type { Assignment, Listen } from '@hypno/contract/assignments/schemas';
import { HOUR, msBetween } from '@hypno/contract/time';

const SHORTEST_SLEEP_MS = 3 * HOUR;

/**
 * Whether to ask how a listen left them. A sleep recording waits until morning: the day has turned and some
 * hours have passed. The question lapses once it is too late to remember.
 */
export function wantsAfterRating(
  listen: Listen,
  { durationSec, endsAsleep }: Pick<Assignment, 'durationSec' | 'endsAsleep'>,
  now: string,
): boolean {
  if (listen.ratingAfter !== null || durationSec === null) return false;
  if (listen.positionSec < durationSec && !isHeardEnough(listen.ranges, durationSec)) return false;
  const sinceMs = msBetween(listen.lastHeardAt, now);
  if (!endsAsleep) return sinceMs < 3 * HOUR;
  const isMorning = listeningDay(now, listen.utcOffsetMin) > dayOfListen(listen);
  return isMorning && sinceMs >= SHORTEST_SLEEP_MS && sinceMs < 16 * HOUR;
}
