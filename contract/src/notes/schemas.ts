import { z } from 'zod';
import { textVersionSchema } from '../edit-schema';

/** A session with no note yet has an empty body and version. */
export const noteSchema = z.object({
  bookingId: z.string(),
  body: z.string(),
  version: textVersionSchema,
  updatedAt: z.string().nullable(),
  /** It was edited in two places at once, and the body holds both texts. */
  merged: z.boolean(),
  revisionCount: z.number(),
});
export type SessionNote = z.infer<typeof noteSchema>;

/** Newest first. */
export const revisionsSchema = z.object({
  revisions: z.array(z.object({ id: z.number(), body: z.string(), updatedAt: z.string() })),
});
