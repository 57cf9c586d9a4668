import { z } from 'zod';
import { longTextField } from './fields';

export const textVersionSchema = z.record(z.string().regex(/^[a-zA-Z\d-]{1,36}$/), z.int().positive());

/** One save of a note or a reflection. */
export const textEditSchema = z.object({
  body: longTextField,
  version: textVersionSchema.refine((version) => Object.keys(version).length > 0, 'The version is empty.'),
});
