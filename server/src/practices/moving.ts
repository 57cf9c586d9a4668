import { idParams } from '@hypno/contract/fields';
import {
  type MoveOutcome,
  moveOutcomeSchema,
  newPractitionerSchema,
} from '@hypno/contract/practices/administration';
import type { Instant } from '@hypno/contract/time';
import { type RawBuilder, sql } from 'kysely';
import { readParties } from '../booking/parties';
import type { Api } from '../platform/http/api';
import { conflict, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { lockTeam } from './team';

/** Unlike `in`, it takes a list of any length, or an empty one. */
const anyOf = (ids: string[]): RawBuilder<string> => sql`any(${ids}::uuid[])`;

async function isFree(
  { db }: Scope,
  practitionerId: string,
  { start, end }: { start: Instant; end: Instant },
): Promise<boolean> {
  const { rows } = await sql`
    select from busy_times(${practitionerId}, null) where start < ${end} and "end" > ${start}
    union all
    select from time_off join practices on practices.id = practice_id
    where practitioner_id = ${practitionerId}
      and (first_date + "from"::time) at time zone timezone < ${end}
      and (last_date + "to"::time) at time zone timezone > ${start}`.execute(db);
  return rows.length === 0;
}

/** Moves the future sessions that clash with neither a booking nor time off in the new diary. */
async function moveSessions(
  scope: Scope,
  clientIds: string[],
  practitionerId: string,
): Promise<Omit<MoveOutcome, 'movedClients'>> {
  const { db, now } = scope;
  await sql`select lock_diary()`.execute(db);
  const sessions = await db
    .selectFrom('bookings')
    .innerJoin('clientProfiles', 'clientProfiles.id', 'bookings.clientProfileId')
    .select(['bookings.id', 'start', 'end', 'name as clientName'])
    .where('clientProfileId', '=', anyOf(clientIds))
    .where('bookings.practitionerId', '<>', practitionerId)
    .where('start', '>', now)
    .where('status', 'in', ['pending_payment', 'confirmed'])
    .orderBy('start')
    .execute();

  const keptSessions = [];
  for (const session of sessions) {
    if (await isFree(scope, practitionerId, session)) {
      // A note written ahead stays with its author, so the new practitioner still owes hers.
      await db
        .updateTable('bookings')
        .set({ practitionerId, wrappedUp: false })
        .where('id', '=', session.id)
        .execute();
    } else {
      keptSessions.push({ clientName: session.clientName, start: session.start });
    }
  }
  return { movedSessions: sessions.length - keptSessions.length, keptSessions };
}

async function moveClients(
  scope: Scope,
  whose: { column: 'id' | 'practitionerId'; id: string },
  practitionerId: string,
): Promise<MoveOutcome> {
  const { db, config } = scope;
  const team = await lockTeam(scope);
  const practitioner = team.find(({ id, roles }) => id === practitionerId && roles.includes('practitioner'));
  if (!practitioner) throw notFound('that practitioner');

  const clients = await db
    .selectFrom('clientProfiles')
    .select(['id', 'managedByUserId', 'practitionerId'])
    .where(whose.column, '=', whose.id)
    .execute();
  if (clients.length === 0) throw notFound('that client');
  if (clients.some((client) => client.managedByUserId === practitionerId)) {
    throw conflict(
      'own_practitioner',
      `${practitioner.name} cannot be the practitioner for their own profile or their child's.`,
    );
  }

  const moving = clients.filter((client) => client.practitionerId !== practitionerId);
  const ids = moving.map(({ id }) => id);
  await db
    .updateTable('clientProfiles')
    .set({ practitionerId, historyAnswered: false })
    .where('id', '=', anyOf(ids))
    .execute();
  const sessions = await moveSessions(scope, ids, practitionerId);

  const addresses = new Set<string>();
  for (const clientProfileId of ids) {
    await scope.audit('change', 'practitioner', clientProfileId);
    const { clientEmail } = await readParties(scope, { clientProfileId });
    if (clientEmail) addresses.add(clientEmail);
  }
  for (const to of addresses) {
    await scope.sendMail({
      to,
      subject: 'A change at your practice',
      text: `Your practice has arranged a different practitioner. Open the app to see who it is, and to choose whether they may see earlier records.\n\n${config.publicUrl}/app`,
    });
  }
  const people = [
    practitionerId,
    ...moving.flatMap((client) => [client.managedByUserId, client.practitionerId]),
  ];
  for (const topic of ['practices', 'clients', 'booking', 'messages'] as const) scope.announce(topic, people);
  return { movedClients: ids.length, ...sessions };
}

export function movingRoutes(app: Api): void {
  const options = {
    config: { access: 'admin' },
    schema: { params: idParams, body: newPractitionerSchema, response: { 200: moveOutcomeSchema } },
  } as const;

  app.post('/clients/:id/move', options, (request) =>
    request.scoped((scope) =>
      moveClients(scope, { column: 'id', id: request.params.id }, request.body.practitionerId),
    ),
  );
  app.post('/team/:id/hand-over', options, (request) =>
    request.scoped((scope) =>
      moveClients(scope, { column: 'practitionerId', id: request.params.id }, request.body.practitionerId),
    ),
  );
}
