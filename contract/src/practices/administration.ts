import { z } from 'zod';
import { pageSchema } from '../booking/schemas';
import { dayField, idField, instantField } from '../fields';
import { paymentInstructionsSchema } from '../payments/schemas';
import { newPracticeSchema, roleSchema } from './schemas';

export const practiceChangesSchema = newPracticeSchema
  .omit({ ownerName: true })
  .extend({
    paymentInstructions: paymentInstructionsSchema.shape.instructions,
    crisisLine: z.string().trim().max(500, 'Use at most 500 characters.'),
  })
  .partial();
export type PracticeChanges = z.infer<typeof practiceChangesSchema>;

/** What a practice has set up so far. */
export const setupSchema = z.object({
  services: z.boolean(),
  hours: z.boolean(),
  invitations: z.boolean(),
  forms: z.boolean(),
  library: z.boolean(),
  paymentInstructions: z.boolean(),
  crisisLine: z.boolean(),
});
export type Setup = z.infer<typeof setupSchema>;

export const staffRoleSchema = roleSchema.exclude(['client']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const staffRolesSchema = z.object({
  roles: z.array(staffRoleSchema).min(1, 'Choose at least one role.'),
});

export const colleagueSchema = z.object({
  id: idField,
  name: z.string(),
  email: z.string(),
  roles: z.array(staffRoleSchema),
  clientCount: z.int(),
});
export type Colleague = z.infer<typeof colleagueSchema>;

export const directoryQuerySchema = pageSchema.extend({ search: z.string().max(100).default('') });

/** All that an admin sees of a client. */
export const directoryEntrySchema = z.object({
  id: idField,
  name: z.string(),
  email: z.string(),
  guardianName: z.string().nullable(),
  practitionerId: idField,
  practitionerName: z.string(),
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

export const newPractitionerSchema = z.object({ practitionerId: z.uuid('Choose a practitioner.') });

export const moveOutcomeSchema = z.object({
  movedClients: z.int(),
  movedSessions: z.int(),
  /** Future sessions at times when the new practitioner is not free. They stay as they were. */
  keptSessions: z.array(z.object({ clientName: z.string(), start: instantField })),
});
export type MoveOutcome = z.infer<typeof moveOutcomeSchema>;

export const historyRequestSchema = z.object({
  clientProfileId: idField,
  clientName: z.string(),
  practitionerId: idField,
  practitionerName: z.string(),
});

export const historyConsentSchema = z.object({
  agree: z.boolean(),
  /** The practitioner whom the client was asked about. The answer is refused if that has changed since. */
  practitionerId: idField.optional(),
});

export const auditQuerySchema = z.object({
  clientProfileId: idField.optional(),
  /** The last entry of the page before. */
  before: z.coerce.number().int().min(0).default(0),
});

export const auditEntrySchema = z.object({
  id: z.int(),
  at: instantField,
  personName: z.string().nullable(),
  clientName: z.string().nullable(),
  action: z.string(),
  record: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** Dates in practice time, both included. */
export const periodSchema = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'The last day comes before the first.' });
export type Period = z.infer<typeof periodSchema>;
