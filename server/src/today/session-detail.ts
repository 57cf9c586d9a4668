import { idParams } from '@hypno/contract/fields';
import { type DaySession, type SessionDetail, sessionDetailSchema } from '@hypno/contract/today/schemas';
import { sql } from 'kysely';
import { readClientSummary } from '../clients/directory';
import { readNote } from '../notes/notes';
import type { Api } from '../platform/http/api';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

export async function readDaySession({ db }: Scope, id: string): Promise<DaySession> {
  const { rows } = await sql<DaySession>`select * from day_sessions where id = ${id}`.execute(db);
  if (!rows[0]) throw notFound('that session');
  return rows[0];
}

async function readLastNote(scope: Scope, session: DaySession): Promise<SessionDetail['lastNote']> {
  const earlier = await scope.db
    .selectFrom('bookings')
    .innerJoin('sessionNotes', 'sessionNotes.bookingId', 'bookings.id')
    .select(['bookingId', 'start'])
    .where('clientProfileId', '=', session.clientProfileId)
    .where('start', '<', session.start)
    .orderBy('start', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!earlier) return null;
  await scope.audit('read', 'session note', session.clientProfileId);
  const { body } = await readNote(scope, earlier.bookingId);
  return body.trim() === '' ? null : { ...earlier, body };
}

export function sessionDetailRoutes(app: Api): void {
  app.get(
    '/bookings/:id/detail',
    {
      config: { access: 'practitioner' },
      schema: { params: idParams, response: { 200: sessionDetailSchema } },
    },
    (request) =>
      request.scoped(async (scope) => {
        const session = await readDaySession(scope, request.params.id);
        const client = await readClientSummary(scope, session.clientProfileId);
        return { session, client, lastNote: await readLastNote(scope, session) };
      }),
  );
}
