import { isMinorOn } from '@hypno/contract/clients/age';
import type { Day, Instant } from '@hypno/contract/time';
import { Temporal } from 'temporal-polyfill';
import { invalid } from '../platform/refusal';

export const dayIn = (timezone: string, now: Instant): Day =>
  Temporal.Instant.from(now).toZonedDateTimeISO(timezone).toPlainDate().toString();

export function requireAdult(dateOfBirth: Day | undefined, today: Day): Day {
  if (!dateOfBirth) throw invalid('Enter your date of birth.', 'dateOfBirth');
  if (dateOfBirth > today) throw invalid('That date of birth is in the future.', 'dateOfBirth');
  if (isMinorOn(dateOfBirth, today)) {
    throw invalid('You need to be 18 to accept. Ask a parent or guardian to accept for you.', 'dateOfBirth');
  }
  return dateOfBirth;
}

export function requireChild(dateOfBirth: Day, today: Day, field: string): void {
  if (dateOfBirth > today) throw invalid('That date of birth is in the future.', field);
  if (!isMinorOn(dateOfBirth, today))
    throw invalid('Someone who is 18 or over needs an invitation of their own.', field);
}
