import { listeningDay } from './days';
import { isHeardEnough, mergeRanges, type Range } from './ranges';
import type { Listen } from './schemas';

export function dayOfListen(listen: Pick<Listen, 'startedAt' | 'utcOffsetMin'>): string {
  return listeningDay(listen.startedAt, listen.utcOffsetMin);
}

// Equal revisions are repeats of one copy. Comparing the rest settles even two that differ, whichever came first.
function rank(copy: Listen): string {
  const revision = String(copy.revision).padStart(10, '0');
  return [revision, copy.lastHeardAt, copy.positionSec, copy.ratingBefore, copy.ratingAfter].join();
}

/** Two copies of one listen as one: every second that either heard, and the newer copy's position and ratings. */
export function mergeCopies(stored: Listen, arrived: Listen, durationSec: number): Listen {
  return {
    ...(rank(arrived) > rank(stored) ? arrived : stored),
    startedAt: stored.startedAt,
    utcOffsetMin: stored.utcOffsetMin,
    ranges: mergeRanges([...stored.ranges, ...arrived.ranges], durationSec),
  };
}

/** The listen that brought the total to 90%, taking them in the order they were made rather than received. */
export function completingListen<Made extends Pick<Listen, 'id' | 'startedAt' | 'ranges'>>(
  listens: readonly Made[],
  durationSec: number,
): Made | undefined {
  let heard: Range[] = [];
  return [...listens]
    .sort((a, b) => (a.startedAt + a.id < b.startedAt + b.id ? -1 : 1))
    .find((listen) => {
      heard = mergeRanges([...heard, ...listen.ranges], durationSec);
      return isHeardEnough(heard, durationSec);
    });
}
