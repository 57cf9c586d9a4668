import { z } from 'zod';
import { lineField } from '../fields';
import { amountSchema } from './amount';

export const newPackageSchema = z.object({
  name: lineField('a name for the package', 120),
  sessions: z
    .int('Enter a whole number of sessions.')
    .min(1, 'A package has at least one session.')
    .max(200, 'A package has at most 200 sessions.'),
  priceMinor: amountSchema.min(1, 'A package needs a price.'),
  validDays: z
    .int('Enter a whole number of days.')
    .min(1, 'A package lasts at least one day.')
    .max(3650, 'A package lasts at most ten years.'),
});

export const packageChangesSchema = newPackageSchema.extend({ active: z.boolean() }).partial();

export const packageSchema = z.object({
  id: z.string(),
  practiceId: z.string(),
  name: z.string(),
  sessions: z.number(),
  priceMinor: z.number(),
  validDays: z.number(),
  active: z.boolean(),
  currency: z.string(),
});
export type Package = z.infer<typeof packageSchema>;

export const packageCreditSchema = z.object({
  id: z.string(),
  clientProfileId: z.string(),
  packageId: z.string(),
  packageName: z.string(),
  remaining: z.number(),
  expiresAt: z.string(),
});
export type PackageCredit = z.infer<typeof packageCreditSchema>;
