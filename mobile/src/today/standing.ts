import { needsOutcome, type TimedBooking } from '@hypno/contract/booking/join-window';
import { MINUTE, msBetween, type Instant } from '@hypno/contract/time';
import type { DaySession } from '@hypno/contract/today/schemas';
import type { Tone } from '@/ui/theme';
import { formatSpan } from '@/ui/time';

export interface Standing {
  label: string;
  tone: Tone;
}

type Followed = TimedBooking &
  Partial<Pick<DaySession, 'formsComplete' | 'fillingFormsUntil' | 'waitingSince'>>;

const wholeMinutes = (ms: number): string => formatSpan(Math.floor(ms / MINUTE) * MINUTE);

function isFillingForms({ formsComplete, fillingFormsUntil }: Followed, now: Instant): boolean {
  return !formsComplete && fillingFormsUntil != null && msBetween(now, fillingFormsUntil) > 0;
}

/** A session's status, in a word or two. */
export function standingOf(session: Followed, now: Instant): Standing {
  if (needsOutcome(session, now)) return { label: 'Needs an outcome', tone: 'warning' };
  switch (session.status) {
    case 'in_waiting':
      return { label: 'Waiting', tone: 'success' };
    case 'in_progress':
      return msBetween(session.end, now) >= MINUTE
        ? { label: 'Running over', tone: 'warning' }
        : { label: 'In session', tone: 'accent' };
    case 'completed':
      return { label: 'Completed', tone: 'muted' };
    case 'cancelled':
      return { label: 'Cancelled', tone: 'muted' };
    case 'no_show':
      return { label: 'No-show', tone: 'danger' };
    default:
      if (isFillingForms(session, now)) return { label: 'Filling in forms', tone: 'info' };
      return msBetween(session.start, now) >= MINUTE
        ? { label: 'Not here yet', tone: 'warning' }
        : { label: 'Confirmed', tone: 'muted' };
  }
}

export function countdownTo(start: Instant, now: Instant): string {
  const ahead = msBetween(now, start);
  if (ahead > 0) return `In ${formatSpan(ahead)}`;
  return -ahead < MINUTE ? 'Starting now' : `Started ${wholeMinutes(-ahead)} ago`;
}

/** The one figure that matters to her about the next session. */
export function headlineOf(session: Followed, now: Instant): Standing {
  if (session.status === 'in_waiting') {
    const waited = msBetween(session.waitingSince ?? now, now);
    return { label: waited < MINUTE ? 'Just arrived' : `Waiting ${wholeMinutes(waited)}`, tone: 'success' };
  }
  if (session.status === 'in_progress') {
    const left = msBetween(now, session.end);
    if (left > 0) return { label: `${formatSpan(left)} left`, tone: 'accent' };
    return { label: -left < MINUTE ? 'Time is up' : `${wholeMinutes(-left)} over`, tone: 'warning' };
  }
  const late = msBetween(session.start, now);
  if (late >= MINUTE) return { label: `${wholeMinutes(late)} late`, tone: 'warning' };
  return { label: countdownTo(session.start, now), tone: 'accent' };
}
