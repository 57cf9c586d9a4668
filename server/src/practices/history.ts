import { DONE, doneSchema, idParams } from '@hypno/contract/fields';
import { historyConsentSchema, historyRequestSchema } from '@hypno/contract/practices/administration';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import { conflict, notFound } from '../platform/refusal';

/** A client who is also an admin can see every profile, but answers only for their own. */
const isManaged = sql<boolean>`client_profiles.id = any(scope_profiles())`;

export function historyRoutes(app: Api): void {
  const config = { access: 'client' } as const;

  app.get(
    '/history-requests',
    { config, schema: { response: { 200: z.object({ requests: z.array(historyRequestSchema) }) } } },
    (request) =>
      request.scoped(async ({ db }) => ({
        requests: await db
          .selectFrom('clientProfiles')
          .innerJoin('users', 'users.id', 'clientProfiles.practitionerId')
          .select([
            'clientProfiles.id as clientProfileId',
            'name as clientName',
            'practitionerId',
            'displayName as practitionerName',
          ])
          .where(isManaged)
          .where('historyAnswered', '=', false)
          .where(sql<boolean>`cardinality(former_practitioner_ids) > 0`)
          .execute(),
      })),
  );

  app.post(
    '/clients/:id/history-consent',
    { config, schema: { params: idParams, body: historyConsentSchema, response: { 200: doneSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const { id } = request.params;
        const { agree, practitionerId: askedAbout } = request.body;
        const profile = await scope.db
          .updateTable('clientProfiles')
          .set({ historyShared: agree, historyAnswered: true })
          .where('id', '=', id)
          .where(isManaged)
          .returning('practitionerId')
          .executeTakeFirst();
        if (!profile) throw notFound('that profile');
        if (askedAbout && askedAbout !== profile.practitionerId) {
          throw conflict(
            'practitioner_changed',
            'Your practitioner has changed since you were asked. Please look again.',
          );
        }
        await scope.audit('change', 'history sharing', id);
        for (const topic of ['clients', 'forms', 'assignments', 'reflections'] as const) {
          scope.announce(topic, [scope.userId, profile.practitionerId]);
        }
        return DONE;
      }),
  );
}
