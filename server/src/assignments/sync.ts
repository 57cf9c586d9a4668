import { listeningDay } from '@hypno/contract/assignments/days';
import { dayOfListen, mergeCopies } from '@hypno/contract/assignments/listens';
import type { Range } from '@hypno/contract/assignments/ranges';
import type { Listen, NewAnswer } from '@hypno/contract/assignments/schemas';
import { type Day, HOUR, type Instant, msBetween } from '@hypno/contract/time';
import { invalid } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { announceChange, type AssignedClient, type AssignmentRow, findAssignment, findClient, ownedBy } from './client';
import { recount, refreshStanding } from './occurrences';

function refuseFuture(scope: Scope, ...times: Instant[]): void {
  if (times.some((time) => msBetween(scope.now, time) > HOUR))
    throw invalid('That is dated in the future. Check the date and time on this device.');
}

async function concludeWork(scope: Scope, assignment: AssignmentRow, client: AssignedClient, day: Day): Promise<void> {
  await recount(scope, assignment, day);
  await refreshStanding(scope, assignment.id, client.today);
  // The offset is left alone: work from an old queue may carry the zone of a journey that is over.
  await scope.db.updateTable('deviceSyncs').set({ syncedAt: scope.now }).where('clientProfileId', '=', client.id).execute();
  announceChange(scope, client);
}

/** Takes listens for paused and withdrawn assignments too, since they may have been made offline beforehand. */
export async function storeListen(scope: Scope, arrived: Listen): Promise<void> {
  const { assignment, client } = await findAssignment(scope, arrived.assignmentId, 'client');
  if (assignment.durationSec === null) throw invalid('That assignment is an activity, not a recording.');
  refuseFuture(scope, arrived.startedAt, arrived.lastHeardAt);

  const stored = await scope.db
    .selectFrom('listens')
    .selectAll()
    .where('assignmentId', '=', assignment.id)
    .where('id', '=', arrived.id)
    .$narrowType<{ ranges: Range[] }>()
    .executeTakeFirst();
  const listen = mergeCopies(stored ?? arrived, arrived, assignment.durationSec);
  const row = { ...listen, ...ownedBy(assignment), day: dayOfListen(listen), ranges: JSON.stringify(listen.ranges) };
  await scope.db
    .insertInto('listens')
    .values(row)
    .onConflict((conflict) => conflict.columns(['assignmentId', 'id']).doUpdateSet(row))
    .execute();
  if (!stored) await scope.audit('change', 'listening', client.id);
  await concludeWork(scope, assignment, client, row.day);
}

export async function storeAnswer(scope: Scope, { id, assignmentId, answeredAt, utcOffsetMin, response }: NewAnswer): Promise<void> {
  const { assignment, client } = await findAssignment(scope, assignmentId, 'client');
  if (assignment.kind !== 'activity') throw invalid('That assignment is a recording, not an activity.');
  refuseFuture(scope, answeredAt);

  const day = listeningDay(answeredAt, utcOffsetMin);
  const added = await scope.db
    .insertInto('activityAnswers')
    .values({ ...ownedBy(assignment), id, answeredAt, day, response: scope.cipher.encrypt(response) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) await scope.audit('change', 'activity answers', client.id);
  await concludeWork(scope, assignment, client, day);
}

/** Lets the practitioner tell "has not listened" from "has not been online", and sets the client's day. */
export async function noteDeviceSync(scope: Scope, clientProfileId: string, utcOffsetMin: number): Promise<void> {
  const client = await findClient(scope, clientProfileId, 'client');
  const sync = { utcOffsetMin, syncedAt: scope.now };
  await scope.db
    .insertInto('deviceSyncs')
    .values({ ...sync, clientProfileId, practiceId: scope.practiceId })
    .onConflict((conflict) => conflict.column('clientProfileId').doUpdateSet(sync))
    .execute();
  scope.announce('assignments', [client.practitionerId]);
}
