import { z } from 'zod';
import { emailField, idField, instantField, lineField } from '../fields';
import { roleSchema } from '../practices/schemas';
import { birthDateField, childSchema } from './profile';

export const INVITATION_DAYS = 14;

/** Takes a code as people type it: in any case, with spaces or dashes. */
export const invitationCodeField = z
  .string()
  .overwrite((typed) => typed.replace(/[\s\p{Pd}]/gu, '').toUpperCase())
  .min(1, 'Enter the code from your invitation.')
  .max(32, 'That is too long for an invitation code.');

export const newInvitationSchema = z.object({
  email: emailField,
  role: roleSchema.optional(),
  /** An admin invites a client on behalf of a practitioner. */
  practitionerId: idField.optional(),
  /** False when the inviter will pass the link on herself. */
  byMail: z.boolean().optional(),
});

export const invitationSchema = z.object({
  id: idField,
  practiceId: idField,
  practitionerId: idField,
  role: roleSchema,
  code: z.string(),
  email: z.string(),
  link: z.string(),
  expiresAt: instantField,
  usedAt: instantField.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** Those neither accepted nor revoked, expired ones included, newest first. */
export const openInvitationsSchema = z.object({
  invitations: z.array(invitationSchema.extend({ practitionerName: z.string() })),
});

export const invitationPreviewSchema = z.object({
  practiceId: idField,
  practiceName: z.string(),
  practitionerName: z.string(),
  role: roleSchema,
  /** There is nothing to accept: switch to the practice and go Home. */
  alreadyMember: z.boolean(),
  /** A young person takes over the profile that a guardian managed. */
  takesOverProfile: z.boolean(),
});

export const acceptanceSchema = z.object({
  name: lineField('your name'),
  /** Staff need none. */
  dateOfBirth: birthDateField.optional(),
  child: childSchema.optional(),
});
