import { answerErrors, givenAnswers } from '@hypno/contract/forms/answers';
import type { NewSubmission } from '@hypno/contract/forms/submissions';
import { sql } from 'kysely';
import { conflict, invalid, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { readPublishedForm, readSigner, storeDraft } from './filling';
import { announceFormsDue } from './templates';

export async function submitForm(scope: Scope, submission: NewSubmission): Promise<void> {
  const { db, cipher, practiceId, userId } = scope;
  const { id, templateId, version, clientProfileId, bookingId, answers } = submission;
  const signer = await readSigner(scope, clientProfileId);
  if (await db.selectFrom('formSubmissions').select('id').where('id', '=', id).executeTakeFirst()) return;

  const form = await readPublishedForm(scope, templateId);
  if (form.version !== version) {
    throw conflict(
      'form_changed',
      'The practice has just changed this form. Your answers are kept: please read it again.',
    );
  }
  if (form.requirement === 'every_booking' && !bookingId) {
    throw invalid('This form is filled in for a session. Open it from that session.', 'bookingId');
  }
  const [firstError] = answerErrors(form.fields, answers);
  if (firstError) {
    const [field, error] = firstError;
    throw invalid(`${field.label}: ${error}`, `answers.${field.key}`);
  }
  const { practitionerId } = bookingId
    ? await db
        .selectFrom('bookings')
        .select('practitionerId')
        .where((is) => is.and({ id: bookingId, clientProfileId }))
        .executeTakeFirstOrThrow(() => notFound('that session'))
    : signer;

  await db
    .insertInto('formSubmissions')
    .values({
      ...submission,
      practiceId,
      practitionerId,
      answers: cipher.encrypt(JSON.stringify(givenAnswers(form.fields, answers))),
      signerUserId: userId,
      signerName: signer.signerName,
      signedAsGuardian: signer.signsAsGuardian,
    })
    .onConflict((clash) => clash.doNothing())
    .execute();
  await storeDraft(scope, submission, { answers: null, savedAt: scope.now });
  await scope.audit('change', 'form answers', clientProfileId);
  announceFormsDue(scope, [userId, practitionerId]);
}

export async function firstMissingForm({ db }: Scope, bookingId: string): Promise<string | null> {
  const booking = await db
    .selectFrom('bookings')
    .select(sql<string | null>`(missing_form_ids(id))[1]`.as('templateId'))
    .where('id', '=', bookingId)
    .executeTakeFirst();
  return booking?.templateId ?? null;
}
