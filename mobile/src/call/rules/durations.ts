import { MINUTE, msBetween } from '@hypno/contract/time';

function wholeMinutes(from: string, to: string): number {
  return Math.max(0, Math.floor(msBetween(from, to) / MINUTE));
}

export function describeWait(since: string, now: string): string {
  const minutes = wholeMinutes(since, now);
  return minutes === 0 ? 'Just arrived' : `Waiting ${minutes} min`;
}

/** Whole minutes, since a ticking clock pulls the eye away from the client. */
export function describeSessionTime(
  admittedAt: string,
  end: string,
  now: string,
): { text: string; over: boolean } {
  const left = Math.ceil(msBetween(now, end) / MINUTE);
  const remaining = left > 0 ? `${left} min left` : left === 0 ? 'time is up' : `${-left} min over`;
  return { text: `${wholeMinutes(admittedAt, now)} min · ${remaining}`, over: left <= 0 };
}
