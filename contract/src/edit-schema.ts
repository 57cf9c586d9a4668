import { z } from 'zod';
import { MAX_TEXT_LENGTH } from './edits';

export const textVersionSchema = z.record(z.string().regex(/^[\w-]{1,36}$/), z.int().positive());

/** One save of a note or a reflection. */
export const textEditSchema = z.object({
  body: z.string().max(MAX_TEXT_LENGTH, 'This is longer than 50,000 characters. Shorten it to save it.'),
  version: textVersionSchema.refine((version) => Object.keys(version).length > 0, 'The version is empty.'),
});
