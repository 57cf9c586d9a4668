import { z } from 'zod';
import { clientProfileSchema } from './profile';

const clientEntrySchema = z.object({
  id: z.string(),
  name: z.string(),
  guardianName: z.string().nullable(),
  nextSessionStart: z.string().nullable(),
  /** Homework over the last 30 days. */
  completed: z.number(),
  counted: z.number(),
});
export type ClientEntry = z.infer<typeof clientEntrySchema>;

/** All of a practitioner's clients by name, so that the device can search them, offline too. */
export const clientListSchema = z.object({ clients: z.array(clientEntrySchema) });

export const clientSummarySchema = clientProfileSchema.extend({
  /** The guardian's, for a child. */
  email: z.string(),
  guardianName: z.string().nullable(),
  completedSessions: z.number(),
  /** False once the client has moved to a colleague. */
  isOwnClient: z.boolean(),
});
export type ClientSummary = z.infer<typeof clientSummarySchema>;
