import { z } from 'zod';
import { emailField } from '../fields';

/** The young person's own address. */
export const takeOverSchema = z.object({ email: emailField });
