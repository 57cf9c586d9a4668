import { ADULT_AGE } from '../clients/age';
import { DAY, type Day, msBetween } from '../time';

export const NOTICE_DAYS = 30;

/** The 18th birthday. For someone born on 29 February the date rolls over to 1 March. */
export function adultFrom(dateOfBirth: Day): Day {
  const birthday = new Date(dateOfBirth);
  birthday.setUTCFullYear(birthday.getUTCFullYear() + ADULT_AGE);
  return birthday.toISOString().slice(0, 10);
}

export function comesOfAgeSoon(dateOfBirth: Day, today: Day): boolean {
  const wait = msBetween(today, adultFrom(dateOfBirth));
  return wait > 0 && wait <= NOTICE_DAYS * DAY;
}
