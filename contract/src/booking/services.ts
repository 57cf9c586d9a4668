import { z } from 'zod';
import { lineField } from '../fields';
import { amountSchema } from '../payments/amount';

const fields = z.object({
  name: lineField('a name for the service', 120),
  durationMin: z
    .int('Enter the length in whole minutes.')
    .min(5, 'A session lasts at least 5 minutes.')
    .max(480, 'A session lasts at most 8 hours.'),
  priceMinor: amountSchema,
  depositMinor: amountSchema,
});

export const newServiceSchema = fields.refine((service) => service.depositMinor <= service.priceMinor, {
  path: ['depositMinor'],
  message: 'The deposit cannot be more than the price.',
});

/** The server checks the changed service as a whole against newServiceSchema. */
export const serviceChangesSchema = fields.extend({ active: z.boolean() }).partial();

export const serviceSchema = z.object({
  id: z.string(),
  practiceId: z.string(),
  name: z.string(),
  durationMin: z.number(),
  priceMinor: z.number(),
  depositMinor: z.number(),
  active: z.boolean(),
  currency: z.string(),
});
export type Service = z.infer<typeof serviceSchema>;
