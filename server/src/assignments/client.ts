import type { Day } from '@hypno/contract/time';
import { sql, type Selectable } from 'kysely';
import type { Assignments } from '../../generated/tables';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

export type AssignmentRow = Selectable<Assignments>;

/** Who is asking: the client's own account (or their guardian's), their practitioner, or either. */
export type Side = 'client' | 'practitioner' | 'either';

export interface AssignedClient {
  id: string;
  managedByUserId: string;
  practitionerId: string;
  today: Day;
}

/** A 404 for anyone but that side. Admins and former practitioners see a profile, but not its homework. */
export async function findClient(scope: Scope, id: string, side: Side): Promise<AssignedClient> {
  const isClient = sql<boolean>`id = any (scope_profiles())`;
  const isPractitioner = sql<boolean>`practitioner_id = scope_practitioner()`;
  return scope.db
    .selectFrom('clientProfiles')
    .select(['id', 'managedByUserId', 'practitionerId', sql<Day>`client_day(id, scope_now())`.as('today')])
    .where('id', '=', id)
    .where((eb) => ({ client: isClient, practitioner: isPractitioner, either: eb.or([isClient, isPractitioner]) })[side])
    .executeTakeFirstOrThrow(() => notFound('that client'));
}

/** The row stays locked, so that writes from two devices merge one after the other. */
export async function findAssignment(
  scope: Scope,
  id: string,
  side: Side,
): Promise<{ assignment: AssignmentRow; client: AssignedClient }> {
  const assignment = await scope.db
    .selectFrom('assignments')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('that assignment'));
  return { assignment, client: await findClient(scope, assignment.clientProfileId, side) };
}

/** The columns that tie a listen, an answer or an occurrence to its assignment's people. */
export function ownedBy({
  id,
  practiceId,
  clientProfileId,
  practitionerId,
}: AssignmentRow): Record<'assignmentId' | 'practiceId' | 'clientProfileId' | 'practitionerId', string> {
  return { assignmentId: id, practiceId, clientProfileId, practitionerId };
}

export function announceChange(scope: Scope, client: AssignedClient): void {
  scope.announce('assignments', [client.managedByUserId, client.practitionerId]);
}

/** Clients look at their own list many times a day, and the log is for who else did. */
export async function auditRead(scope: Scope, client: AssignedClient, record: string): Promise<void> {
  if (scope.userId !== client.managedByUserId) await scope.audit('read', record, client.id);
}
