import type { Day } from '../time';

export const ADULT_AGE = 18;

/** Someone born on 29 February comes of age on 1 March. */
export function isMinorOn(dateOfBirth: Day, today: Day): boolean {
  return today < `${Number(dateOfBirth.slice(0, 4)) + ADULT_AGE}${dateOfBirth.slice(4)}`;
}
