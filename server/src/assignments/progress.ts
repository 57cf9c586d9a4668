import { COMPLETION_WINDOW_DAYS } from '@hypno/contract/assignments/completion';
import { shiftDay } from '@hypno/contract/assignments/days';
import type { Range } from '@hypno/contract/assignments/ranges';
import { LONGEST_REPEAT_DAYS } from '@hypno/contract/assignments/schedule';
import type { Answer, PastListen, Progress, ProgressQuery } from '@hypno/contract/assignments/schemas';
import type { Day } from '@hypno/contract/time';
import { type NotNull, sql } from 'kysely';
import type { Scope } from '../platform/scope';
import type { AssignedClient } from './client';

interface Span {
  clientProfileId: string;
  from: Day;
  to: Day;
}

function countDays({ db }: Scope, { clientProfileId, from, to }: Span, today: Day): Promise<Progress['days']> {
  return db
    .selectFrom('assignmentOccurrences as occurrence')
    .select(({ fn }) => ['day', fn.count<number>('completedAt').as('completed'), fn.countAll<number>().as('counted')])
    .where('clientProfileId', '=', clientProfileId)
    .where((eb) => eb.between('day', from, to))
    .where(sql<boolean>`counts_for_completion(occurrence, ${today})`)
    .groupBy('day')
    .orderBy('day')
    .execute();
}

async function countStillDue({ db }: Scope, clientProfileId: string, today: Day): Promise<number> {
  const { count } = await db
    .selectFrom('assignmentOccurrences')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ clientProfileId, day: today, paused: false, withdrawn: false }))
    .where('completedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

function readListens({ db }: Scope, { clientProfileId, from, to }: Span): Promise<PastListen[]> {
  return db
    .selectFrom('listens')
    .select(['id', 'assignmentId', 'day', 'startedAt', 'ranges', 'ratingBefore', 'ratingAfter'])
    // Looked up by key for each listen: a join may choose to read all of a long history's assignments.
    .select((eb) => {
      const assignment = eb.selectFrom('assignments').whereRef('assignments.id', '=', 'listens.assignmentId');
      return [assignment.select('title').as('title'), assignment.select('durationSec').as('durationSec')];
    })
    .where('clientProfileId', '=', clientProfileId)
    .where((eb) => eb.between('day', from, to))
    .orderBy('startedAt', 'desc')
    .orderBy('id')
    .$narrowType<{ ranges: Range[]; title: NotNull; durationSec: NotNull }>()
    .execute();
}

/** Newest first: those of one assignment, or a client's over a span of days. */
export async function readAnswers(scope: Scope, of: Span | { assignmentId: string }): Promise<Answer[]> {
  const answers = await scope.db
    .selectFrom('activityAnswers')
    .select(['id', 'assignmentId', 'day', 'response'])
    .select((eb) =>
      eb.selectFrom('assignments').select('title').whereRef('assignments.id', '=', 'activityAnswers.assignmentId').as('title'),
    )
    .where((eb) =>
      'assignmentId' in of
        ? eb('assignmentId', '=', of.assignmentId)
        : eb.and([eb('clientProfileId', '=', of.clientProfileId), eb.between('day', of.from, of.to)]),
    )
    .orderBy('answeredAt', 'desc')
    .orderBy('id')
    .$narrowType<{ title: NotNull }>()
    .execute();
  return answers.map((answer) => ({ ...answer, response: scope.cipher.decrypt(answer.response) }));
}

/** A span longer than a year is cut to its last year, and the reply says which days it covers. */
export async function readProgress(scope: Scope, { id, today }: AssignedClient, query: ProgressQuery): Promise<Progress> {
  const to = query.to ?? today;
  const earliest = shiftDay(to, -LONGEST_REPEAT_DAYS);
  const asked = query.from ?? shiftDay(to, 1 - COMPLETION_WINDOW_DAYS);
  const span = { clientProfileId: id, from: asked < earliest ? earliest : asked, to };

  const days = await countDays(scope, span, today);
  const total = (of: 'completed' | 'counted'): number => days.reduce((sum, day) => sum + day[of], 0);
  const device = await scope.db.selectFrom('deviceSyncs').select('syncedAt').where('clientProfileId', '=', id).executeTakeFirst();
  return {
    ...span,
    today,
    days,
    completion: { completed: total('completed'), counted: total('counted') },
    stillDueToday: await countStillDue(scope, id, today),
    listens: await readListens(scope, span),
    answers: await readAnswers(scope, span),
    syncedAt: device?.syncedAt ?? null,
  };
}
