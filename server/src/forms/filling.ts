import type { FormDraft, FormToFill, OpenForm } from '@hypno/contract/forms/submissions';
import type { FormField, FormRequirement, FormVersion } from '@hypno/contract/forms/templates';
import { sql } from 'kysely';
import { readOwnProfile } from '../clients/own-profile';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

export function readPublishedForm(
  { db }: Scope,
  templateId: string,
): Promise<FormVersion & { requirement: FormRequirement }> {
  return db
    .selectFrom('formTemplates as t')
    .innerJoin('formVersions as v', (join) =>
      join.onRef('v.templateId', '=', 't.id').onRef('v.version', '=', 't.publishedVersion'),
    )
    .selectAll('v')
    .select('t.requirement')
    .where('t.id', '=', templateId)
    .where('t.archivedAt', 'is', null)
    .$narrowType<{ fields: FormField[] }>()
    .executeTakeFirstOrThrow(() => notFound('that form'));
}

export async function readSigner(
  scope: Scope,
  clientProfileId: string,
): Promise<Pick<FormToFill, 'clientName' | 'signerName' | 'signsAsGuardian'> & { practitionerId: string }> {
  const { name, hasGuardian, practitionerId } = await readOwnProfile(scope, clientProfileId);
  const { displayName } = await scope.db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', scope.userId)
    .executeTakeFirstOrThrow();
  return {
    clientName: name,
    signerName: hasGuardian ? displayName : name,
    signsAsGuardian: hasGuardian,
    practitionerId,
  };
}

export async function readFormToFill(
  scope: Scope,
  clientProfileId: string,
  templateId: string,
): Promise<FormToFill> {
  const signer = await readSigner(scope, clientProfileId);
  const form = await readPublishedForm(scope, templateId);
  const draft = await scope.db
    .selectFrom('formDrafts')
    .select(['answers', 'savedAt'])
    .where((is) => is.and({ clientProfileId, templateId }))
    .executeTakeFirst();
  const answers = draft?.answers ? JSON.parse(scope.cipher.decrypt(draft.answers)) : {};
  return { ...form, ...signer, draft: draft ? { answers, savedAt: draft.savedAt } : null };
}

/** The later of two drafts stands. Null answers mark the form as submitted. */
export async function storeDraft(
  scope: Scope,
  { clientProfileId, templateId }: { clientProfileId: string; templateId: string },
  draft: { answers: FormDraft['answers'] | null; savedAt: string },
): Promise<void> {
  const saved = {
    answers: draft.answers && scope.cipher.encrypt(JSON.stringify(draft.answers)),
    savedAt: draft.savedAt,
  };
  await scope.db
    .insertInto('formDrafts')
    .values({
      ...saved,
      clientProfileId,
      templateId,
      practiceId: scope.practiceId,
      authorUserId: scope.userId,
    })
    .onConflict((clash) => {
      const update = clash.columns(['clientProfileId', 'templateId', 'authorUserId']).doUpdateSet(saved);
      return draft.answers ? update.where('formDrafts.savedAt', '<=', draft.savedAt) : update;
    })
    .execute();
}

/** What a client can fill in now: forms that are still owed, and those that are optional. */
export async function readOpenForms(scope: Scope, clientProfileId: string): Promise<OpenForm[]> {
  await readOwnProfile(scope, clientProfileId);
  const { rows } = await sql<OpenForm>`
    select t.id as template_id, v.title, t.requirement, waiting.id as booking_id
    from form_templates t
    join form_versions v on v.template_id = t.id and v.version = t.published_version
    left join lateral (
      select b.id from bookings b
      where b.client_profile_id = ${clientProfileId} and b.start > scope_now() - interval '1 day'
        and b."end" > scope_now() and b.status in ('confirmed', 'in_waiting') and t.id = any (missing_form_ids(b.id))
      order by b.start limit 1) waiting on true
    where t.archived_at is null and (
      waiting.id is not null or t.requirement = 'optional' or t.requirement = 'once' and not exists (
        select from form_submissions s
        where s.client_profile_id = ${clientProfileId} and s.template_id = t.id and s.version >= t.oldest_valid_version))
    order by t.created_at, t.id`.execute(scope.db);
  return rows;
}
