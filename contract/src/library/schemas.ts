import { z } from 'zod';
import { MAX_PROMPT_LENGTH, MAX_TITLE_LENGTH } from './limits';

/** Whether a recording brings the listener back to alertness or leaves them to sleep. */
export const Ending = z.enum(['awake', 'asleep'], 'Choose whether the recording ends awake or asleep.');
export type Ending = z.infer<typeof Ending>;

export const ContentItem = z.object({
  id: z.uuid(),
  practiceId: z.uuid(),
  kind: z.enum(['recording', 'activity']),
  title: z.string(),
  /** Ends in .mp3 or .m4a, since iOS picks its decoder by the extension. */
  mediaKey: z.string().nullable(),
  /** Rounded, for showing. Progress is measured against `durationMs`. */
  durationSec: z.int().nullable(),
  durationMs: z.int().nullable(),
  prompt: z.string().nullable(),
  ending: Ending.nullable(),
  /** Played on the client's device when a call drops. A practice has at most one. */
  returnToAlertness: z.boolean(),
  /** Set on a personal recording, which only that client and their practitioner can reach. */
  clientProfileId: z.uuid().nullable(),
  archivedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type ContentItem = z.infer<typeof ContentItem>;

const title = z
  .string('Give it a title.')
  .trim()
  .min(1, 'Give it a title.')
  .max(MAX_TITLE_LENGTH, `Keep the title to ${MAX_TITLE_LENGTH} characters.`);

const prompt = z
  .string('Write what the client is asked to do.')
  .trim()
  .min(1, 'Write what the client is asked to do.')
  .max(MAX_PROMPT_LENGTH, `Keep the prompt to ${MAX_PROMPT_LENGTH.toLocaleString('en')} characters.`);

/** The text parts of a recording's upload. */
export const RecordingFields = z.object({
  /** Made on the device, so that sending an upload again stores it once. */
  id: z.uuid().optional(),
  title,
  ending: Ending.default('awake'),
  returnToAlertness: z.stringbool().default(false),
  clientProfileId: z.uuid().optional(),
  /** The library recording that this one takes over from. It is archived, and its assignments keep it. */
  replacesId: z.uuid().optional(),
});
export type RecordingFields = z.infer<typeof RecordingFields>;

export const ActivityInput = z.object({ title, prompt });
export type ActivityInput = z.infer<typeof ActivityInput>;

export const ContentItemChange = z
  .object({ title, prompt, ending: Ending, returnToAlertness: z.boolean(), archived: z.boolean() })
  .partial();
export type ContentItemChange = z.infer<typeof ContentItemChange>;

export const LibraryQuery = z.object({
  /** Adds this client's personal recordings. */
  clientProfileId: z.uuid().optional(),
  archived: z.stringbool().default(false),
});

export const Library = z.object({ items: z.array(ContentItem) });
