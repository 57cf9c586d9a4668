import { z } from 'zod';
import { LONG_TEXT_CHARACTERS } from './limits';

export const idField = z.uuid('That is not a valid id.');
export const idParams = z.object({ id: idField });
export const instantField = z.iso.datetime({ offset: true, error: 'That is not a valid time.' });
export const dayField = z.iso.date('Enter a real date.');

export const emailField = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.com.');

/** A required line of text, such as a name or a title. `what` completes "Enter …". */
export function lineField(what: string, max = 200): z.ZodString {
  return z
    .string(`Enter ${what}.`)
    .trim()
    .min(1, `Enter ${what}.`)
    .max(max, `Use at most ${max} characters.`);
}

export const longTextField = z.string().max(LONG_TEXT_CHARACTERS, 'Use at most 50,000 characters.');

/** The reply of a request that has nothing to report. */
export const doneSchema = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
