import { z } from 'zod';
import { clientProfileSchema } from '../clients/profile';
import { emailField } from '../fields';

/** The young person's own address. */
export const takeOverSchema = z.object({ email: emailField });

/** `invitedEmail` is the address of the invitation that is still open, if one is. */
export const takeOverStateSchema = z.object({
  profile: clientProfileSchema,
  invitedEmail: z.string().nullable(),
});
