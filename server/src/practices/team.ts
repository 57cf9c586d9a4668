import { openStatuses } from '@hypno/contract/booking/status';
import { DONE, doneSchema, idParams } from '@hypno/contract/fields';
import {
  type Colleague,
  colleagueSchema,
  type StaffRole,
  staffRolesSchema,
} from '@hypno/contract/practices/administration';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { memberRoom } from '../platform/realtime/sockets';
import { conflict, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

function readTeam({ db }: Scope): Promise<Colleague[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select([
      'users.id',
      'users.displayName as name',
      'users.email',
      sql<StaffRole[]>`array_agg(role::text order by role)`.as('roles'),
      sql<number>`(select count(*)::int from client_profiles where practitioner_id = users.id)`.as(
        'clientCount',
      ),
    ])
    .where('status', '=', 'active')
    .where('role', '<>', 'client')
    .groupBy('users.id')
    .orderBy('users.displayName')
    .execute();
}

/** Gives the team, and holds it still, so that two admins cannot remove each other at the same moment. */
export async function lockTeam(scope: Scope): Promise<Colleague[]> {
  await scope.db.selectFrom('practices').select('id').forNoKeyUpdate().execute();
  return readTeam(scope);
}

async function requireNoCaseload({ db, now }: Scope, { id, name, clientCount }: Colleague): Promise<void> {
  if (clientCount > 0)
    throw conflict('has_clients', `Move the clients of ${name} to another practitioner first.`);
  const session = await db
    .selectFrom('bookings')
    .select('id')
    .where('practitionerId', '=', id)
    .where('status', 'in', openStatuses)
    .where((row) => row('end', '>', now).or('status', '=', 'in_progress'))
    .limit(1)
    .executeTakeFirst();
  if (session)
    throw conflict('has_sessions', `${name} still has sessions booked. Cancel them under Bookings first.`);
}

async function setRoles(scope: Scope, userId: string, roles: StaffRole[]): Promise<void> {
  const { db, practiceId, now } = scope;
  const team = await lockTeam(scope);
  const colleague = team.find(({ id }) => id === userId);
  if (!colleague) throw notFound('that member of the team');
  const lost = colleague.roles.filter((role) => !roles.includes(role));

  if (lost.includes('admin') && !team.some((other) => other !== colleague && other.roles.includes('admin'))) {
    throw conflict('last_admin', 'A practice needs an admin. Make someone else an admin first.');
  }
  if (lost.includes('practitioner')) await requireNoCaseload(scope, colleague);
  if (lost.length > 0) {
    // Otherwise someone could leave an invitation open as a way back in.
    await db
      .updateTable('invitations')
      .set({ revokedAt: now })
      .where('practitionerId', '=', userId)
      .where(
        'role',
        'in',
        lost.flatMap((role) =>
          role === 'admin' ? (['admin', 'practitioner'] as const) : (['client'] as const),
        ),
      )
      .where('usedAt', 'is', null)
      .where('revokedAt', 'is', null)
      .execute();
  }

  await db
    .insertInto('memberships')
    .values(
      [...new Set([...roles, ...lost])].map((role) => ({
        practiceId,
        userId,
        role,
        status: roles.includes(role) ? ('active' as const) : ('removed' as const),
      })),
    )
    .onConflict((existing) =>
      existing
        .columns(['userId', 'practiceId', 'role'])
        .doUpdateSet((row) => ({ status: row.ref('excluded.status') })),
    )
    .execute();
  scope.announce('practices', [userId]);
}

export function teamRoutes(app: Api, platform: Platform): void {
  const config = { access: 'admin' } as const;

  app.get(
    '/team',
    { config, schema: { response: { 200: z.object({ team: z.array(colleagueSchema) }) } } },
    (request) => request.scoped(async (scope) => ({ team: await readTeam(scope) })),
  );

  app.put(
    '/team/:id/roles',
    { config, schema: { params: idParams, body: staffRolesSchema, response: { 200: doneSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        await setRoles(scope, request.params.id, request.body.roles);
        return DONE;
      }),
  );

  app.delete(
    '/team/:id',
    { config, schema: { params: idParams, response: { 200: doneSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const { id } = request.params;
        await setRoles(scope, id, []);
        await sql`select end_tokens_of_leaver(${id})`.execute(scope.db);
        scope.afterCommit(() => platform.io.in(memberRoom(scope.practiceId, id)).disconnectSockets(true));
        return DONE;
      }),
  );
}
