import { z } from 'zod';
import { clientProfileSchema } from '../clients/profile';
import { emailField, idField } from '../fields';
import { practiceSchema, roleSchema } from '../practices/schemas';

export const signinCodeField = z
  .string('Enter the six digits from the email.')
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s\p{Pd}]/gu, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

export const codeRequestSchema = z.object({ email: emailField });
export const verificationSchema = z.object({ email: emailField, code: signinCodeField });
export const tokenSchema = z.object({ token: z.string() });

export const identitySchema = z.object({
  user: z.object({ id: idField, email: z.string(), displayName: z.string() }),
  /** The practice that this token is bound to. */
  practice: practiceSchema.nullable(),
  roles: z.array(roleSchema),
  practices: z.array(z.object({ id: idField, name: z.string(), roles: z.array(roleSchema) })),
  /** The user's own profile first, then their children's. */
  profiles: z.array(clientProfileSchema),
  mayCreatePractice: z.boolean(),
});
export type Identity = z.infer<typeof identitySchema>;
