import { type Schedule, scheduleProblem } from '@hypno/contract/assignments/schedule';
import type { Assignment, AssignmentChange, NewAssignments } from '@hypno/contract/assignments/schemas';
import { isRunning } from '@hypno/contract/assignments/status';
import type { Day } from '@hypno/contract/time';
import { sql } from 'kysely';
import { conflict, invalid, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { announceChange, type AssignedClient, type AssignmentRow, findAssignment, findClient } from './client';
import { layOutDays, recount, refreshStanding } from './occurrences';
import { listAssignments, readAssignment, withProgress } from './read';

type ScheduleColumns = Pick<AssignmentRow, 'startsOn' | 'dueDate' | 'repeatWeekdays' | 'repeatEndsOn'>;

function scheduleColumns(schedule: Schedule, today: Day, startsOn: Day): ScheduleColumns {
  const problem = scheduleProblem(schedule, today, startsOn);
  if (problem) throw invalid(problem);
  const { dueDate, repeat } = schedule;
  return {
    startsOn,
    dueDate,
    repeatWeekdays: repeat && [...new Set(repeat.weekdays)].sort(),
    repeatEndsOn: repeat && repeat.endsOn,
  };
}

async function refuseDuplicates(scope: Scope, client: AssignedClient, contentItemIds: string[]): Promise<void> {
  // Two taps at once take turns here, so the second sees what the first assigned.
  await sql`select pg_advisory_xact_lock(hashtextextended(${client.id}, 0))`.execute(scope.db);
  const { assignments } = await listAssignments(scope, client, 0);
  const running = assignments.find(
    (it) => contentItemIds.includes(it.contentItemId) && isRunning(it),
  );
  if (running) throw conflict('already_assigned', `“${running.title}” is already assigned. You can change it instead.`);
}

export async function assign(scope: Scope, request: NewAssignments): Promise<Assignment[]> {
  const client = await findClient(scope, request.clientProfileId, 'practitioner');
  const schedule = scheduleColumns(request, client.today, client.today);
  const ids = [...new Set(request.contentItemIds)];
  const items = await scope.db
    .selectFrom('contentItems')
    .select(['id', 'kind', 'title', 'mediaKey', 'durationSec', 'ending', 'prompt', 'archivedAt'])
    .where('id', 'in', ids)
    .where((eb) => eb.or([eb('clientProfileId', 'is', null), eb('clientProfileId', '=', client.id)]))
    .execute();
  if (items.length < ids.length) throw notFound('that item in the library');
  const archived = items.find(({ archivedAt }) => archivedAt);
  if (archived) throw conflict('archived', `“${archived.title}” has been archived, so it cannot be assigned.`);
  await refuseDuplicates(scope, client, ids);

  const rows = await scope.db
    .insertInto('assignments')
    .values(
      items.map(({ id, archivedAt, durationSec, ...item }) => ({
        ...item,
        ...schedule,
        durationSec: durationSec === null ? null : Math.max(1, durationSec),
        contentItemId: id,
        practiceId: scope.practiceId,
        clientProfileId: client.id,
        practitionerId: scope.userId,
        note: scope.cipher.encrypt(request.note),
      })),
    )
    .returningAll()
    .execute();
  for (const row of rows) {
    await layOutDays(scope, row, client.today);
    await refreshStanding(scope, row.id, client.today);
  }
  await scope.audit('change', 'assignments', client.id);
  announceChange(scope, client);
  return withProgress(scope, rows, client.today);
}

/** Days that are over, and today if it is done, stay as they were. */
async function reschedule(scope: Scope, before: AssignmentRow, schedule: Schedule, today: Day): Promise<void> {
  const repeated = before.repeatEndsOn !== null;
  const keepsRepeating = repeated && schedule.repeat !== null;
  if (repeated && !keepsRepeating && before.startsOn < today)
    throw conflict('repeat_begun', 'This has days behind it, so it stays a repeat. Move its last day, or withdraw it.');

  const startsOn = schedule.repeat && !repeated ? today : before.startsOn;
  const after = await scope.db
    .updateTable('assignments')
    .set(scheduleColumns(schedule, today, startsOn))
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await scope.db
    .deleteFrom('assignmentOccurrences')
    .where('assignmentId', '=', before.id)
    .$if(keepsRepeating, (query) => query.where('day', '>=', today).where('completedAt', 'is', null))
    .execute();
  await layOutDays(scope, after, today);
  await recount(scope, after, today);
}

async function setPaused({ db }: Scope, id: string, repeats: boolean, paused: boolean, today: Day): Promise<void> {
  await db.updateTable('assignments').set({ paused }).where('id', '=', id).execute();
  await db
    .updateTable('assignmentOccurrences')
    .set({ paused })
    .where('assignmentId', '=', id)
    .$if(repeats, (query) => query.where('day', '>=', today))
    .execute();
}

async function concludeChange(scope: Scope, id: string, client: AssignedClient): Promise<Assignment> {
  await refreshStanding(scope, id, client.today);
  await scope.audit('change', 'assignments', client.id);
  announceChange(scope, client);
  return readAssignment(scope, id, client.today);
}

export async function changeAssignment(scope: Scope, id: string, { note, schedule, paused }: AssignmentChange): Promise<Assignment> {
  const { assignment, client } = await findAssignment(scope, id, 'practitioner');
  const { status, repeat } = await readAssignment(scope, id, client.today);
  if (status === 'withdrawn') throw conflict('withdrawn', 'This was withdrawn. You can assign it again.');
  if (status === 'completed' && !repeat && (schedule || paused))
    throw conflict('completed', 'This has been completed. You can assign it again.');

  if (note !== undefined)
    await scope.db.updateTable('assignments').set({ note: scope.cipher.encrypt(note) }).where('id', '=', id).execute();
  if (schedule) await reschedule(scope, assignment, schedule, client.today);
  if (paused !== undefined) await setPaused(scope, id, (schedule ? schedule.repeat : repeat) !== null, paused, client.today);
  return concludeChange(scope, id, client);
}

export async function withdrawAssignment(scope: Scope, id: string): Promise<Assignment> {
  const { assignment, client } = await findAssignment(scope, id, 'practitioner');
  const withdrawnAt = assignment.withdrawnAt ?? scope.now;
  await scope.db.updateTable('assignments').set({ withdrawnAt }).where('id', '=', id).execute();
  await scope.db.updateTable('assignmentOccurrences').set({ withdrawn: true }).where('assignmentId', '=', id).execute();
  return concludeChange(scope, id, client);
}
