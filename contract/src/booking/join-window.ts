import { isOpen, type BookingStatus } from './status';

const MINUTE = 60_000;

export const JOIN_OPENS_MINUTES = 10;
export const NO_SHOW_MINUTES = 15;
export const REOPEN_MINUTES = 10;
export const ABANDONED_MINUTES = 120;

export interface TimedBooking {
  start: string;
  end: string;
  status: BookingStatus;
}

/** `unavailable` is a booking that is unpaid or has its outcome, whatever the time. */
export type JoinState = 'early' | 'open' | 'over' | 'unavailable';

function minutesAfter(time: string, minutes: number): number {
  return Date.parse(time) + minutes * MINUTE;
}

export function joinOpensAt({ start }: Pick<TimedBooking, 'start'>): string {
  return new Date(minutesAfter(start, -JOIN_OPENS_MINUTES)).toISOString();
}

export function joinState(booking: TimedBooking, now: string): JoinState {
  if (!isOpen(booking.status)) return 'unavailable';
  // A client who waits keeps waiting, and a session in progress is never cut off.
  if (booking.status !== 'confirmed') return 'open';
  if (Date.parse(now) < Date.parse(joinOpensAt(booking))) return 'early';
  return Date.parse(now) < Date.parse(booking.end) ? 'open' : 'over';
}

export function canJoin(booking: TimedBooking, now: string): boolean {
  return joinState(booking, now) === 'open';
}

export function canMarkNoShow(booking: TimedBooking & { clientCame: boolean }, now: string): boolean {
  return (
    booking.status === 'confirmed' &&
    !booking.clientCame &&
    Date.parse(now) >= minutesAfter(booking.start, NO_SHOW_MINUTES)
  );
}

export function canReopen(booking: { status: BookingStatus; endedAt: string | null }, now: string): boolean {
  return (
    booking.status === 'completed' &&
    booking.endedAt !== null &&
    Date.parse(now) <= minutesAfter(booking.endedAt, REOPEN_MINUTES)
  );
}

/** A session that nobody joined needs its outcome once it is over; one with someone in it, two hours later. */
export function needsOutcome(booking: TimedBooking, now: string): boolean {
  if (!isOpen(booking.status)) return false;
  return Date.parse(now) >= minutesAfter(booking.end, booking.status === 'confirmed' ? 0 : ABANDONED_MINUTES);
}

/** For a session held outside the app, or never ended. A live one is ended from the call, which tells the client. */
export function canMarkCompleted(booking: TimedBooking, now: string): boolean {
  const hasBegun =
    booking.status === 'confirmed' && Date.parse(now) >= minutesAfter(booking.start, NO_SHOW_MINUTES);
  return hasBegun || needsOutcome(booking, now);
}
