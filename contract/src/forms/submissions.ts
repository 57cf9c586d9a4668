import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../edits';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from './limits';
import { FormRequirement, FormVersion } from './templates';

const point = z.object({ x: z.int().min(0).max(SIGNATURE_WIDTH), y: z.int().min(0).max(SIGNATURE_HEIGHT) });

export const Signature = z.union([
  z.object({ strokes: z.array(z.array(point)) }),
  z.object({ typedName: z.string().max(200, 'Keep the name to 200 characters.') }),
]);
export type Signature = z.infer<typeof Signature>;

const text = z.string().max(MAX_TEXT_LENGTH, 'An answer can have up to 50,000 characters.');

export const FormAnswer = z.union([text, z.boolean(), z.array(text), Signature]);
export type FormAnswer = z.infer<typeof FormAnswer>;

/** By field key. Whether they suit the form's fields is decided by `answerErrors`. */
export const FormAnswers = z.record(z.string(), FormAnswer);
export type FormAnswers = z.infer<typeof FormAnswers>;

export const FormDraft = z.object({
  answers: FormAnswers,
  /** When it was typed, so that a draft which syncs late does not replace a newer one. */
  savedAt: z.iso.datetime(),
});
export type FormDraft = z.infer<typeof FormDraft>;

export const FormToFill = FormVersion.extend({
  draft: FormDraft.nullable(),
  clientName: z.string(),
  /** Who would sign: the guardian, for a child. */
  signerName: z.string(),
  signsAsGuardian: z.boolean(),
});
export type FormToFill = z.infer<typeof FormToFill>;

export const NewSubmission = z.object({
  /** Made on the device, so that sending it twice stores it once. */
  id: z.uuid(),
  templateId: z.uuid(),
  /** The version that the client read. It is refused if a newer one has been published. */
  version: z.int32().positive(),
  clientProfileId: z.uuid(),
  bookingId: z.uuid().nullable().default(null),
  answers: FormAnswers,
});
export type NewSubmission = z.infer<typeof NewSubmission>;

export const FormSubmission = FormVersion.extend({
  id: z.uuid(),
  clientProfileId: z.uuid(),
  clientName: z.string(),
  bookingId: z.uuid().nullable(),
  answers: FormAnswers,
  signerUserId: z.uuid(),
  signerName: z.string(),
  signedAsGuardian: z.boolean(),
  submittedAt: z.string(),
});
export type FormSubmission = z.infer<typeof FormSubmission>;

export const SubmissionSummary = FormSubmission.pick({
  id: true,
  templateId: true,
  title: true,
  signerName: true,
  signedAsGuardian: true,
  submittedAt: true,
}).extend({ flaggedAnswers: z.array(z.object({ label: z.string(), answer: z.string() })) });
export type SubmissionSummary = z.infer<typeof SubmissionSummary>;

export const OpenForm = z.object({
  templateId: z.uuid(),
  title: z.string(),
  requirement: FormRequirement,
  /** The next session that waits for it. */
  bookingId: z.uuid().nullable(),
});
export type OpenForm = z.infer<typeof OpenForm>;
