import { COMPLETION_WINDOW_DAYS } from '@hypno/contract/assignments/completion';
import { shiftDay } from '@hypno/contract/assignments/days';
import { secondsIn } from '@hypno/contract/assignments/ranges';
import type { Repeat } from '@hypno/contract/assignments/schedule';
import type { Assignment, AssignmentList, Occurrence } from '@hypno/contract/assignments/schemas';
import { occurrenceOn, statusOf } from '@hypno/contract/assignments/status';
import type { Day } from '@hypno/contract/time';
import { sql } from 'kysely';
import type { Scope } from '../platform/scope';
import type { AssignedClient, AssignmentRow } from './client';

export function repeatOf({ repeatWeekdays, repeatEndsOn }: AssignmentRow): Repeat | null {
  return repeatWeekdays && repeatEndsOn ? { weekdays: repeatWeekdays, endsOn: repeatEndsOn } : null;
}

interface Details {
  id: string;
  positionSec: number | null;
  lastHeardAt: string | null;
  response: string | null;
}

function describe(scope: Scope, row: AssignmentRow, details: Details, occurrences: Occurrence[], today: Day): Assignment {
  const scheduled = { repeat: repeatOf(row), occurrences };
  const status = statusOf({ ...scheduled, paused: row.paused, withdrawn: row.withdrawnAt !== null }, today);
  const { positionSec, lastHeardAt, response } = details;
  return {
    ...row,
    ...scheduled,
    status,
    assignedBy: row.practitionerId,
    endsAsleep: row.ending === 'asleep',
    note: scope.cipher.decrypt(row.note),
    progressSec: secondsIn(occurrenceOn(scheduled, today)?.heard ?? []),
    completedAt: status === 'completed' ? (occurrences.findLast((it) => it.completedAt)?.completedAt ?? null) : null,
    response: response && scope.cipher.decrypt(response),
    resume: positionSec !== null && lastHeardAt ? { positionSec, at: lastHeardAt } : null,
  };
}

/** Adds each one's days, place to resume and latest answer. */
export async function withProgress(scope: Scope, rows: AssignmentRow[], today: Day): Promise<Assignment[]> {
  const ids = rows.map(({ id }) => id);
  const occurrences = await scope.db
    .selectFrom('assignmentOccurrences')
    .select(['assignmentId', 'day', 'paused', 'heard', 'completedAt'])
    .where(sql<boolean>`assignment_id = any (${ids}::uuid[])`)
    .orderBy('day')
    .$narrowType<Occurrence>()
    .execute();
  const { rows: details } = await sql<Details>`
    select assignment.id, position_sec, last_heard_at, response
    from unnest(${ids}::uuid[]) as assignment (id)
    left join lateral (
      select position_sec, last_heard_at from listens
      where assignment_id = assignment.id order by last_heard_at desc, id desc limit 1
    ) listen on true
    left join lateral (
      select response from activity_answers
      where assignment_id = assignment.id order by answered_at desc, id desc limit 1
    ) answer on true`.execute(scope.db);
  return rows.flatMap((row) => {
    const days = occurrences.filter(({ assignmentId }) => assignmentId === row.id);
    return details.filter(({ id }) => id === row.id).map((detail) => describe(scope, row, detail, days, today));
  });
}

export async function readAssignment(scope: Scope, id: string, today: Day): Promise<Assignment> {
  const row = await scope.db.selectFrom('assignments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const [assignment] = await withProgress(scope, [row], today);
  return assignment as Assignment;
}

/** What is current or closed in the last 30 days, then as many earlier ones as were asked for. */
export async function listAssignments(scope: Scope, { id, today }: AssignedClient, earlier: number): Promise<AssignmentList> {
  const recentFrom = shiftDay(today, -COMPLETION_WINDOW_DAYS);
  const theirs = scope.db
    .selectFrom('assignments')
    .selectAll()
    .where('clientProfileId', '=', id)
    .orderBy('closesOn', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('title');
  const recent = await theirs.where('closesOn', '>', recentFrom).execute();
  const older = await theirs.where('closesOn', '<=', recentFrom).limit(earlier + 1).execute();
  const assignments = await withProgress(scope, [...recent, ...older.slice(0, earlier)], today);
  return { today, assignments, hasEarlier: older.length > earlier };
}
