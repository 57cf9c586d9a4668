import { randomInt } from 'node:crypto';

/** Digits alone survive any bank's reference field, and being read out over the phone. */
export const newReference = (): string => `${randomInt(10_000, 100_000)}-${randomInt(10_000, 100_000)}`;
