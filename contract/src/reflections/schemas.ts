import { z } from 'zod';
import { textEditSchema, textVersionSchema } from '../edit-schema';

export const Reflection = z.object({
  id: z.uuid(),
  clientProfileId: z.uuid(),
  authorUserId: z.uuid(),
  body: z.string(),
  version: textVersionSchema,
  shared: z.boolean(),
  sharedAt: z.string().nullable(),
  /** Set on a text that was kept because that reflection was edited in two places at once. */
  copyOfId: z.uuid().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Reflection = z.infer<typeof Reflection>;

/** Says nothing about sharing, so that an edit which syncs late can never share again. */
export const ReflectionEdit = textEditSchema.extend({
  clientProfileId: z.uuid(),
  /** When it was typed, which is earlier than now for one written offline. */
  writtenAt: z.iso.datetime(),
});
export type ReflectionEdit = z.infer<typeof ReflectionEdit>;

export const ReflectionSharing = z.object({
  shared: z.boolean(),
  /** When the switch was turned. A choice that syncs late does not undo a later one. */
  chosenAt: z.iso.datetime(),
});
export type ReflectionSharing = z.infer<typeof ReflectionSharing>;

export const SharedReflection = Reflection.pick({
  id: true,
  body: true,
  sharedAt: true,
  updatedAt: true,
}).extend({
  isNew: z.boolean(),
});
export type SharedReflection = z.infer<typeof SharedReflection>;
