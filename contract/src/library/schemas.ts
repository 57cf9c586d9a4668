import { z } from 'zod';
import { idField, instantField, lineField } from '../fields';
import { MAX_PROMPT_LENGTH } from './limits';

/** Whether a recording brings the listener back to alertness or leaves them to sleep. */
export const endingSchema = z.enum(['awake', 'asleep'], 'Choose whether the recording ends awake or asleep.');
export type Ending = z.infer<typeof endingSchema>;

export const contentItemSchema = z.object({
  id: idField,
  practiceId: idField,
  kind: z.enum(['recording', 'activity']),
  title: z.string(),
  /** Ends in .mp3 or .m4a, since iOS picks its decoder by the extension. */
  mediaKey: z.string().nullable(),
  /** Rounded, for showing. Progress is measured against `durationMs`. */
  durationSec: z.int().nullable(),
  durationMs: z.int().nullable(),
  prompt: z.string().nullable(),
  ending: endingSchema.nullable(),
  /** Played on the client's device when a call drops. A practice has at most one. */
  returnToAlertness: z.boolean(),
  /** Set on a personal recording, which only that client and their practitioner can reach. */
  clientProfileId: idField.nullable(),
  archivedAt: instantField.nullable(),
  createdAt: instantField,
});
export type ContentItem = z.infer<typeof contentItemSchema>;

const title = lineField('a title');
const prompt = lineField('what the client is asked to do', MAX_PROMPT_LENGTH);

/** The text parts of a recording's upload. */
export const recordingFieldsSchema = z.object({
  /** Made on the device, so that sending an upload again stores it once. */
  id: idField.optional(),
  title,
  ending: endingSchema.default('awake'),
  returnToAlertness: z.stringbool().default(false),
  clientProfileId: idField.optional(),
  /** The library recording that this one takes over from. It is archived, and its assignments keep it. */
  replacesId: idField.optional(),
});
export type RecordingFields = z.infer<typeof recordingFieldsSchema>;

export const activitySchema = z.object({ title, prompt });
export type ActivityInput = z.infer<typeof activitySchema>;

export const contentChangesSchema = z
  .object({ title, prompt, ending: endingSchema, returnToAlertness: z.boolean(), archived: z.boolean() })
  .partial();
export type ContentChanges = z.infer<typeof contentChangesSchema>;

export const libraryQuerySchema = z.object({
  /** Adds this client's personal recordings. */
  clientProfileId: idField.optional(),
  archived: z.stringbool().default(false),
});

export const librarySchema = z.object({ items: z.array(contentItemSchema) });
