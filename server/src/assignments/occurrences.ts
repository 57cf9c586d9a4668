import { completingListen } from '@hypno/contract/assignments/listens';
import { mergeRanges, type Range } from '@hypno/contract/assignments/ranges';
import { repeatDays } from '@hypno/contract/assignments/schedule';
import type { Day } from '@hypno/contract/time';
import { sql } from 'kysely';
import type { Scope } from '../platform/scope';
import { type AssignmentRow, ownedBy } from './client';
import { repeatOf } from './read';

/** Gives the assignment the days that its schedule asks for, from `from` on. Days that it has are kept. */
export async function layOutDays({ db }: Scope, assignment: AssignmentRow, from: Day): Promise<void> {
  const repeat = repeatOf(assignment);
  const days = repeat ? repeatDays(repeat, from) : [assignment.dueDate ?? assignment.startsOn];
  if (days.length === 0) return;
  await db
    .insertInto('assignmentOccurrences')
    .values(days.map((day) => ({ ...ownedBy(assignment), day, paused: assignment.paused })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

interface Outcome {
  heard: Range[];
  completion?: { day: Day; at: string };
}

async function outcomeOfListens({ db }: Scope, assignment: AssignmentRow, first: Day, last: Day): Promise<Outcome> {
  const listens = await db
    .selectFrom('listens')
    .select(['id', 'day', 'startedAt', 'lastHeardAt', 'ranges'])
    .where('assignmentId', '=', assignment.id)
    .where((eb) => eb.between('day', first, last))
    .$narrowType<{ ranges: Range[] }>()
    .execute();
  const completing = completingListen(listens, assignment.durationSec ?? 0);
  return {
    heard: listens.flatMap(({ ranges }) => ranges),
    completion: completing && { day: completing.day, at: completing.lastHeardAt },
  };
}

async function outcomeOfAnswers({ db }: Scope, assignment: AssignmentRow, first: Day, last: Day): Promise<Outcome> {
  const completion = await db
    .selectFrom('activityAnswers')
    .select(['day', 'answeredAt as at'])
    .where('assignmentId', '=', assignment.id)
    .where((eb) => eb.between('day', first, last))
    .orderBy('answeredAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  return { heard: [], completion };
}

/** Works out afresh, from the stored listens or answers, the occurrence that work done on `day` counts towards. */
export async function recount(scope: Scope, assignment: AssignmentRow, day: Day): Promise<void> {
  const repeats = assignment.repeatEndsOn !== null;
  const occurrence = await scope.db
    .selectFrom('assignmentOccurrences')
    .select('day')
    .where('assignmentId', '=', assignment.id)
    .$if(repeats, (query) => query.where('day', '=', day))
    .executeTakeFirst();
  if (!occurrence) return;

  const outcomeOf = assignment.kind === 'recording' ? outcomeOfListens : outcomeOfAnswers;
  const { heard, completion } = await outcomeOf(scope, assignment, repeats ? day : '-infinity', repeats ? day : 'infinity');
  await scope.db
    .updateTable('assignmentOccurrences')
    .set({
      heard: JSON.stringify(mergeRanges(heard, assignment.durationSec ?? 0)),
      completedAt: completion?.at ?? null,
      day: completion?.day ?? occurrence.day,
    })
    .where('assignmentId', '=', assignment.id)
    .where('day', '=', occurrence.day)
    .execute();
}

/** Keeps up the two columns that let lists and Today skip everything that is not current. */
export async function refreshStanding({ db }: Scope, id: string, today: Day): Promise<void> {
  await sql`
    update assignments set
      closes_on = case
        when withdrawn_at is not null then least(closes_on, ${today}::date)
        else coalesce(
          repeat_ends_on,
          (select day from assignment_occurrences where assignment_id = assignments.id and completed_at is not null),
          'infinity')
      end,
      awaited_on = case when kind = 'recording' and withdrawn_at is null and not paused then (
        select min(day) from assignment_occurrences occurrence
        where assignment_id = assignments.id and completed_at is null and not occurrence.paused
          and day > coalesce((select max(day) from listens where assignment_id = assignments.id), '-infinity'))
      end
    where id = ${id}`.execute(db);
}
