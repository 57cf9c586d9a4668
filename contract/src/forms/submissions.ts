import { z } from 'zod';
import { idField, instantField, longTextField } from '../fields';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from './limits';
import { formRequirementSchema, formVersionSchema } from './templates';

const point = z.object({ x: z.int().min(0).max(SIGNATURE_WIDTH), y: z.int().min(0).max(SIGNATURE_HEIGHT) });

export const signatureSchema = z.union([
  z.object({ strokes: z.array(z.array(point)) }),
  z.object({ typedName: z.string().max(200, 'Keep the name to 200 characters.') }),
]);
export type Signature = z.infer<typeof signatureSchema>;

export const formAnswerSchema = z.union([
  longTextField,
  z.boolean(),
  z.array(longTextField),
  signatureSchema,
]);
export type FormAnswer = z.infer<typeof formAnswerSchema>;

/** By field key. Whether they suit the form's fields is decided by `answerErrors`. */
export const formAnswersSchema = z.record(z.string(), formAnswerSchema);
export type FormAnswers = z.infer<typeof formAnswersSchema>;

export const formDraftSchema = z.object({
  answers: formAnswersSchema,
  /** When it was typed, so that a draft which syncs late does not replace a newer one. */
  savedAt: instantField,
});
export type FormDraft = z.infer<typeof formDraftSchema>;

export const formToFillSchema = formVersionSchema.extend({
  draft: formDraftSchema.nullable(),
  clientName: z.string(),
  /** Who would sign: the guardian, for a child. */
  signerName: z.string(),
  signsAsGuardian: z.boolean(),
});
export type FormToFill = z.infer<typeof formToFillSchema>;

export const newSubmissionSchema = z.object({
  /** Made on the device, so that sending it twice stores it once. */
  id: idField,
  templateId: idField,
  /** The version that the client read. It is refused if a newer one has been published. */
  version: z.int32().positive(),
  clientProfileId: idField,
  bookingId: idField.nullable().default(null),
  answers: formAnswersSchema,
});
export type NewSubmission = z.infer<typeof newSubmissionSchema>;

export const formSubmissionSchema = formVersionSchema.extend({
  id: idField,
  clientProfileId: idField,
  clientName: z.string(),
  bookingId: idField.nullable(),
  answers: formAnswersSchema,
  signerUserId: idField,
  signerName: z.string(),
  signedAsGuardian: z.boolean(),
  submittedAt: z.string(),
});
export type FormSubmission = z.infer<typeof formSubmissionSchema>;

export const submissionSummarySchema = formSubmissionSchema
  .pick({
    id: true,
    templateId: true,
    title: true,
    signerName: true,
    signedAsGuardian: true,
    submittedAt: true,
  })
  .extend({ flaggedAnswers: z.array(z.object({ label: z.string(), answer: z.string() })) });
export type SubmissionSummary = z.infer<typeof submissionSummarySchema>;

export const openFormSchema = z.object({
  templateId: idField,
  title: z.string(),
  requirement: formRequirementSchema,
  /** The next session that waits for it. */
  bookingId: idField.nullable(),
});
export type OpenForm = z.infer<typeof openFormSchema>;
