import { z } from 'zod';
import { textEditSchema, textVersionSchema } from '../edit-schema';
import { idField, instantField } from '../fields';

export const reflectionSchema = z.object({
  id: idField,
  clientProfileId: idField,
  authorUserId: idField,
  body: z.string(),
  version: textVersionSchema,
  shared: z.boolean(),
  sharedAt: z.string().nullable(),
  /** Set on a text that was kept because that reflection was edited in two places at once. */
  copyOfId: idField.nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Reflection = z.infer<typeof reflectionSchema>;

/** Says nothing about sharing, so that an edit which syncs late can never share again. */
export const reflectionEditSchema = textEditSchema.extend({
  clientProfileId: idField,
  /** When it was typed, which is earlier than now for one written offline. */
  writtenAt: instantField,
});
export type ReflectionEdit = z.infer<typeof reflectionEditSchema>;

export const reflectionSharingSchema = z.object({
  shared: z.boolean(),
  /** When the switch was turned. A choice that syncs late does not undo a later one. */
  chosenAt: instantField,
  /** The text that the author was looking at. Nothing that she has not seen is shared. */
  version: textVersionSchema,
});
export type ReflectionSharing = z.infer<typeof reflectionSharingSchema>;

export const sharedReflectionSchema = reflectionSchema
  .pick({
    id: true,
    body: true,
    sharedAt: true,
    updatedAt: true,
  })
  .extend({
    isNew: z.boolean(),
  });
export type SharedReflection = z.infer<typeof sharedReflectionSchema>;
