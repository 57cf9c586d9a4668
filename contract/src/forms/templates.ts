import { z } from 'zod';
import { idField, lineField, longTextField } from '../fields';
import { MAX_FIELD_OPTIONS, MAX_FORM_FIELDS, MAX_LABEL_LENGTH, MAX_PDF_PAGES } from './limits';

const label = z.string().trim().max(MAX_LABEL_LENGTH, 'Keep each label and choice to 2,000 characters.');

export const formFieldSchema = z.object({
  key: z.string().min(1).max(MAX_LABEL_LENGTH),
  label,
  type: z.enum(['text', 'date', 'checkbox', 'choice', 'signature']),
  required: z.boolean(),
  page: z.int().min(1).max(MAX_PDF_PAGES).default(1),
  /** A choice's answers. On a checkbox: a row of boxes, of which one can be ticked. */
  options: z.array(label).max(MAX_FIELD_OPTIONS, 'A field can have up to 500 choices.').optional(),
  /** A choice that takes several answers. */
  multiple: z.boolean().optional(),
  /** A date field that asks for only this part, as paper forms with three small boxes do. */
  datePart: z.enum(['day', 'month', 'year']).optional(),
  /** The practitioner sees this answer before the others. */
  flagged: z.boolean().optional(),
});
export type FormField = z.infer<typeof formFieldSchema>;

export const formRequirementSchema = z.enum(['once', 'every_booking', 'optional']);
export type FormRequirement = z.infer<typeof formRequirementSchema>;

export const newFormTemplateSchema = z.object({
  title: lineField('a title'),
});

/** A draft may be unfinished, so that it can save itself. `publishingProblem` says what it still lacks. */
export const formTemplateChangeSchema = newFormTemplateSchema
  .extend({
    /** What the client reads above the fields: for a consent with no PDF, its wording. */
    introduction: longTextField,
    requirement: formRequirementSchema,
    fields: z
      .array(formFieldSchema)
      .max(MAX_FORM_FIELDS, 'A form can have up to 1,000 fields.')
      .refine(
        (fields) => new Set(fields.map(({ key }) => key)).size === fields.length,
        'Two fields have the same key.',
      ),
    archived: z.boolean(),
  })
  .partial();
export type FormTemplateChange = z.infer<typeof formTemplateChangeSchema>;

export const formPublicationSchema = z.object({
  /** Whether clients who signed an earlier version must sign this one. */
  signAgain: z.boolean().default(false),
});

/** One published version, as a client is shown it. */
export const formVersionSchema = z.object({
  templateId: idField,
  version: z.int(),
  title: z.string(),
  introduction: z.string(),
  sourcePdfKey: z.string().nullable(),
  pageCount: z.int().nullable(),
  fields: z.array(formFieldSchema),
});
export type FormVersion = z.infer<typeof formVersionSchema>;

/** The draft that an admin works on. Clients see it once it is published. */
export const formTemplateSchema = formVersionSchema.omit({ templateId: true, version: true }).extend({
  id: idField,
  practiceId: idField,
  requirement: formRequirementSchema,
  requiredBeforeSession: z.boolean(),
  publishedVersion: z.int().nullable(),
  hasUnpublishedChanges: z.boolean(),
  archivedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;
