import { publishingProblem } from '@hypno/contract/forms/publishing';
import type { FormField, FormTemplate, FormTemplateChange } from '@hypno/contract/forms/templates';
import { sql } from 'kysely';
import { invalid, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

export function readTemplates({ db }: Scope, id?: string): Promise<FormTemplate[]> {
  return db
    .selectFrom('formTemplates as t')
    .leftJoin('formVersions as v', (join) =>
      join.onRef('v.templateId', '=', 't.id').onRef('v.version', '=', 't.publishedVersion'),
    )
    .selectAll('t')
    .select([
      sql<boolean>`t.requirement <> 'optional'`.as('requiredBeforeSession'),
      sql<boolean>`(t.title, t.introduction, t.fields) is distinct from (v.title, v.introduction, v.fields)`.as(
        'hasUnpublishedChanges',
      ),
    ])
    .where((is) => (id ? is('t.id', '=', id) : is.lit(true)))
    .orderBy('t.createdAt')
    .$narrowType<{ fields: FormField[] }>()
    .execute();
}

export async function readTemplate(scope: Scope, id: string): Promise<FormTemplate> {
  const [template] = await readTemplates(scope, id);
  if (!template) throw notFound('that form');
  return template;
}

export async function createTemplate(
  scope: Scope,
  {
    fields = [],
    ...draft
  }: { title: string; fields?: FormField[]; sourcePdfKey?: string; pageCount?: number },
): Promise<FormTemplate> {
  const { id } = await scope.db
    .insertInto('formTemplates')
    .values({ ...draft, practiceId: scope.practiceId, fields: JSON.stringify(fields) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readTemplate(scope, id);
}

/** Which forms a session waits for is shown with each booking, so both topics change together. */
export function announceFormsDue(scope: Scope, userIds: string[] | 'everyone'): void {
  scope.announce('forms', userIds);
  scope.announce('booking', userIds);
}

/** The requirement and archiving act at once. The rest waits for the next publication. */
export async function changeTemplate(
  scope: Scope,
  id: string,
  { archived, fields, ...change }: FormTemplateChange,
): Promise<FormTemplate> {
  const before = await readTemplate(scope, id);
  const archivedAt = (archived ?? before.archivedAt) ? (before.archivedAt ?? scope.now) : null;
  await scope.db
    .updateTable('formTemplates')
    .set({ ...change, archivedAt, fields: fields && JSON.stringify(fields), updatedAt: scope.now })
    .where('id', '=', id)
    .execute();
  const after = await readTemplate(scope, id);
  if (after.requirement !== before.requirement || after.archivedAt !== before.archivedAt)
    announceFormsDue(scope, 'everyone');
  return after;
}

export async function publishTemplate(scope: Scope, id: string, signAgain: boolean): Promise<FormTemplate> {
  await scope.db.selectFrom('formTemplates').select('id').where('id', '=', id).forUpdate().execute();
  const draft = await readTemplate(scope, id);
  const problem = publishingProblem(draft);
  if (problem) throw invalid(problem, 'fields');

  const { practiceId, title, introduction, sourcePdfKey, pageCount, hasUnpublishedChanges } = draft;
  const version = (draft.publishedVersion ?? 0) + (hasUnpublishedChanges ? 1 : 0);
  if (hasUnpublishedChanges) {
    const fields = JSON.stringify(draft.fields);
    await scope.db
      .insertInto('formVersions')
      .values({ practiceId, templateId: id, version, title, introduction, sourcePdfKey, pageCount, fields })
      .execute();
  }
  await scope.db
    .updateTable('formTemplates')
    .set({
      publishedVersion: version,
      oldestValidVersion: signAgain ? version : undefined,
      updatedAt: scope.now,
    })
    .where('id', '=', id)
    .execute();
  announceFormsDue(scope, 'everyone');
  return readTemplate(scope, id);
}
