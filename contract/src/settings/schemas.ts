import { z } from 'zod';
import { dayField, idField, instantField } from '../fields';
import { signinCodeField } from '../signin/schemas';

export const settingsSchema = z.object({ wantsReminderMail: z.boolean() });

export const deviceTokenSchema = z.object({
  token: z.string().min(1).max(4096),
  platform: z.enum(['ios', 'android', 'web']),
});

const deletionEffectsSchema = z.object({
  practiceName: z.string(),
  children: z.array(z.string()),
  /** When each session starts that closing the account would cancel. */
  bookings: z.array(instantField),
  credits: z.int(),
  refunds: z.array(z.object({ amountMinor: z.int(), currency: z.string() })),
});
export type DeletionEffects = z.infer<typeof deletionEffectsSchema>;

export const deletionSchema = z.object({
  /** Set once the user has asked. */
  closesAt: instantField.nullable(),
  /** Why they cannot ask yet. */
  obstacle: z.string().nullable(),
  practices: z.array(deletionEffectsSchema),
});
export type Deletion = z.infer<typeof deletionSchema>;

export const newDeletionSchema = z.object({ code: signinCodeField });

export const deletionRequestSchema = z.object({
  id: idField,
  /** Empty, like the address, once the records are erased. */
  clientNames: z.array(z.string()),
  email: z.string().nullable(),
  /** `waiting` can still be undone by the client; `closed` and `kept` await the admin. */
  state: z.enum(['waiting', 'closed', 'kept', 'erased']),
  requestedAt: instantField,
  closesAt: instantField,
  keepUntil: dayField.nullable(),
  erasedAt: instantField.nullable(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const keepRecordsSchema = z.object({ keepUntil: dayField });

export const personalDataSchema = z.object({
  exportedAt: instantField,
  account: z.object({ email: z.string(), displayName: z.string(), createdAt: instantField }),
  practices: z.array(z.record(z.string(), z.unknown())),
});
