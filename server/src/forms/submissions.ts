import { answerInWords, answerTo } from '@hypno/contract/forms/answers';
import type { FormSubmission, SubmissionSummary } from '@hypno/contract/forms/submissions';
import type { FormField } from '@hypno/contract/forms/templates';
import { pageOf } from '@hypno/contract/paging';
import { sql } from 'kysely';
import { readProfile } from '../clients/profiles';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

const PAGE_SIZE = 10;

async function readWhole({ db, cipher }: Scope, ids: string[]): Promise<FormSubmission[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('formSubmissions as s')
    .innerJoin('formVersions as v', (join) =>
      join
        .onRef('v.practiceId', '=', 's.practiceId')
        .onRef('v.templateId', '=', 's.templateId')
        .onRef('v.version', '=', 's.version'),
    )
    .innerJoin('clientProfiles as p', 'p.id', 's.clientProfileId')
    .selectAll(['s', 'v'])
    .select('p.name as clientName')
    .where('s.id', 'in', ids)
    .$narrowType<{ fields: FormField[] }>()
    .execute();
  return rows
    .toSorted((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => ({ ...row, answers: JSON.parse(cipher.decrypt(row.answers)) }));
}

export async function readSubmission(scope: Scope, id: string): Promise<FormSubmission> {
  const [submission] = await readWhole(scope, [id]);
  if (!submission) throw notFound('that form');
  await scope.audit('read', 'form answers', submission.clientProfileId);
  return submission;
}

function summarise(submission: FormSubmission): SubmissionSummary {
  const flaggedAnswers = submission.fields.flatMap((field) => {
    const answer = field.flagged ? answerTo(field, submission.answers) : undefined;
    return answer === undefined ? [] : [{ label: field.label, answer: answerInWords(answer) }];
  });
  return { ...submission, flaggedAnswers };
}

/** The latest of each form comes first, so that a year of weekly forms does not bury the intake. */
export async function listSubmissions(
  scope: Scope,
  clientProfileId: string,
  offset: number,
): Promise<{ submissions: SubmissionSummary[]; nextOffset: number | null }> {
  await readProfile(scope, clientProfileId);
  const found = await scope.db
    .selectFrom('formSubmissions')
    .select('id')
    .where('clientProfileId', '=', clientProfileId)
    .orderBy(sql`row_number() over (partition by template_id order by submitted_at desc) > 1`)
    .orderBy('submittedAt', 'desc')
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextOffset } = pageOf(found, offset, PAGE_SIZE);
  const submissions = await readWhole(
    scope,
    items.map(({ id }) => id),
  );
  if (submissions.length > 0) await scope.audit('read', 'form answers', clientProfileId);
  return { submissions: submissions.map(summarise), nextOffset };
}
