import { MINUTE, msBetween } from '../time';
import type { Whereabouts } from './schemas';

const STEP_MINUTES = 5;

/**
 * How late to tell a client that their practitioner is running, or 0. Once her own estimate has passed,
 * or while her last session overruns into this one, the figure follows the clock in steps of five.
 */
export function minutesLate(practitioner: Whereabouts, start: string, now: string): number {
  const passed = msBetween(start, now) / MINUTE;
  const delayed = practitioner.lateMinutes > 0 || practitioner.overrunning;
  if (!delayed || passed < practitioner.lateMinutes) return practitioner.lateMinutes;
  return (Math.floor(passed / STEP_MINUTES) + 1) * STEP_MINUTES;
}

/** One true sentence about the practitioner, which never says who she is with. */
export function describeWhereabouts(
  name: string,
  practitioner: Whereabouts,
  start: string,
  now: string,
): string {
  const late = minutesLate(practitioner, start, now);
  if (late > 0) return `${name} is running about ${late} minutes late.`;
  if (practitioner.place === 'busy') return `${name} is with someone else at the moment.`;
  return practitioner.place === 'here' ? `${name} is here and getting ready.` : `${name} is not here yet.`;
}
