import { needsOutcome, type TimedBooking } from '@hypno/contract/booking/join-window';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const SHORTEST_GAP_MINUTES = 15;

export type TimelineItem<Session> =
  | { kind: 'session'; key: string; session: Session }
  | { kind: 'gap'; key: string; minutes: number }
  | { kind: 'now'; key: string };

/** The day in order, with its free time. `now` is null on any day but today. */
export function buildTimeline<Session extends TimedBooking & { id: string }>(
  sessions: Session[],
  now: string | null,
): TimelineItem<Session>[] {
  const items: TimelineItem<Session>[] = [];
  let nowToPlace = now;
  let freeFrom: number | null = null;

  for (const session of sessions) {
    if (nowToPlace !== null && Date.parse(nowToPlace) < Date.parse(session.start)) {
      items.push({ kind: 'now', key: 'now' });
      // Of a gap that has begun, only what is left of it is any use.
      if (freeFrom !== null) freeFrom = Math.max(freeFrom, Date.parse(nowToPlace));
      nowToPlace = null;
    }
    if (session.status !== 'cancelled') {
      const minutes = freeFrom === null ? 0 : differenceInMinutes(session.start, freeFrom);
      if (minutes >= SHORTEST_GAP_MINUTES) items.push({ kind: 'gap', key: `before-${session.id}`, minutes });
      freeFrom = Date.parse(session.end);
    }
    items.push({ kind: 'session', key: session.id, session });
  }
  if (nowToPlace !== null && items.length > 0) items.push({ kind: 'now', key: 'now' });
  return items;
}

/** Who is next: the one in the room, else the one at the door, else the first still to come. */
export function nextSession<Session extends TimedBooking>(sessions: Session[], now: string): Session | null {
  const live = sessions.filter((session) => !needsOutcome(session, now));
  return (
    live.find(({ status }) => status === 'in_progress') ??
    live.find(({ status }) => status === 'in_waiting') ??
    live.find(({ status }) => status === 'confirmed') ??
    null
  );
}
