import { z } from 'zod';
import { idField, lineField } from '../fields';

export const roleSchema = z.enum(['client', 'practitioner', 'admin']);
export type Role = z.infer<typeof roleSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    // Intl also takes offsets and names like EST, which have no daylight saving and which PostgreSQL reads otherwise.
    return timeZone.includes('/') || timeZone.toUpperCase() === 'UTC';
  } catch {
    return false;
  }
}

export const practiceSchema = z.object({
  id: idField,
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  cancellationHours: z.int(),
  lateCancelRefundPct: z.int(),
  paymentInstructions: z.string(),
  crisisLine: z.string(),
});
export type Practice = z.infer<typeof practiceSchema>;

export const newPracticeSchema = z.object({
  name: lineField('the name of the practice'),
  timezone: z.string().trim().refine(isTimeZone, 'Choose a time zone, such as Europe/London.'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => Intl.supportedValuesOf('currency').includes(code), 'Choose a currency, such as GBP.'),
  cancellationHours: z
    .int('Enter whole hours.')
    .min(0, 'Use 0 or more hours.')
    .max(720, 'Use at most 720 hours.'),
  lateCancelRefundPct: z.int('Enter a whole percentage.').min(0, 'Use 0 to 100.').max(100, 'Use 0 to 100.'),
  ownerName: lineField('your name').optional(),
});
