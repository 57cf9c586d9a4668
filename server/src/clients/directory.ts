import { openStatuses } from '@hypno/contract/booking/status';
import {
  type ClientEntry,
  clientListSchema,
  type ClientSummary,
  clientSummarySchema,
} from '@hypno/contract/clients/directory';
import { idParams } from '@hypno/contract/fields';
import { sql } from 'kysely';
import type { Api } from '../platform/http/api';
import type { Scope } from '../platform/scope';
import { readProfile } from './profiles';

const byName = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

async function listClients({ db, userId, practiceId, now }: Scope): Promise<ClientEntry[]> {
  const { rows } = await sql<ClientEntry>`
    select p.id, p.name, homework.completed, homework.counted,
      case when p.has_guardian then (select display_name from users where id = p.managed_by_user_id) end
        as guardian_name,
      (select start from bookings
       where client_profile_id = p.id and status in (${sql.join(openStatuses.map((status) => sql.lit(status)))})
         and start > ${now}::timestamptz - interval '1 day' and "end" > ${now}
       order by start limit 1) as next_session_start
    from client_profiles p
    cross join lateral (select client_day(p.id, ${now}) as today offset 0) clock
    cross join lateral homework_between(p.id, clock.today - 29, clock.today) homework
    where p.practice_id = ${practiceId} and p.practitioner_id = ${userId}
      and (select status from memberships
           where user_id = p.managed_by_user_id and practice_id = p.practice_id and role = 'client') = 'active'
  `.execute(db);
  return rows.sort((a, b) => byName.compare(a.name, b.name));
}

export async function readClientSummary(scope: Scope, id: string): Promise<ClientSummary> {
  const profile = await readProfile(scope, id);
  const { email, displayName } = await scope.db
    .selectFrom('users')
    .select(['email', 'displayName'])
    .where('id', '=', profile.managedByUserId)
    .executeTakeFirstOrThrow();
  const { completedSessions } = await scope.db
    .selectFrom('bookings')
    .select(({ fn }) => fn.countAll<number>().as('completedSessions'))
    .where((is) => is.and({ clientProfileId: id, status: 'completed' }))
    .executeTakeFirstOrThrow();
  return {
    ...profile,
    email,
    guardianName: profile.hasGuardian ? displayName : null,
    completedSessions,
    isOwnClient: profile.practitionerId === scope.userId,
  };
}

export function directoryRoutes(app: Api): void {
  app.get(
    '/clients',
    { config: { access: 'practitioner' }, schema: { response: { 200: clientListSchema } } },
    (request) => request.scoped(async (scope) => ({ clients: await listClients(scope) })),
  );

  app.get(
    '/clients/:id',
    { config: { access: 'staff' }, schema: { params: idParams, response: { 200: clientSummarySchema } } },
    (request) => request.scoped((scope) => readClientSummary(scope, request.params.id)),
  );
}
