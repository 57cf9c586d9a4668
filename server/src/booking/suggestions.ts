import { newSuggestionSchema, type Suggestion, suggestionSchema } from '@hypno/contract/booking/schemas';
import type { ClientProfile } from '@hypno/contract/clients/profile';
import { DONE, doneSchema, idParams } from '@hypno/contract/fields';
import { z } from 'zod';
import { readProfile } from '../clients/profiles';
import type { Api } from '../platform/http/api';
import { forbidden } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { findSlot, requireSlot } from './diary';
import { announceToParties } from './parties';
import { readOfferedService } from './services';

/** A suggestion holds nothing, so it is gone once its slot is taken or its service retired. */
async function readSuggestion(scope: Scope, profile: ClientProfile): Promise<Suggestion | null> {
  const suggested = await scope.db
    .selectFrom('sessionSuggestions')
    .innerJoin('services', 'services.id', 'serviceId')
    .select(['serviceId', 'start', 'durationMin', 'name as serviceName'])
    .where((is) => is.and({ clientProfileId: profile.id, active: true }))
    .executeTakeFirst();
  if (!suggested) return null;
  const slot = await findSlot(scope, { ...profile, durationMin: suggested.durationMin }, suggested.start);
  return slot ? { ...suggested, ...slot } : null;
}

export function suggestionRoutes(app: Api): void {
  const url = '/clients/:id/suggested-session';
  const response = { 200: z.object({ suggestion: suggestionSchema.nullable() }) };

  app.get(url, { config: { access: 'member' }, schema: { params: idParams, response } }, (request) =>
    request.scoped(async (scope) => ({
      suggestion: await readSuggestion(scope, await readProfile(scope, request.params.id)),
    })),
  );

  app.put(
    url,
    { config: { access: 'practitioner' }, schema: { params: idParams, body: newSuggestionSchema, response } },
    (request) =>
      request.scoped(async (scope) => {
        const profile = await readProfile(scope, request.params.id);
        if (profile.practitionerId !== scope.userId) {
          throw forbidden('Only their own practitioner can suggest a session.');
        }
        const { id: serviceId, durationMin } = await readOfferedService(scope, request.body.serviceId);
        const { start } = await requireSlot(scope, { ...profile, durationMin }, request.body.start);
        await scope.db
          .insertInto('sessionSuggestions')
          .values({ clientProfileId: profile.id, practiceId: scope.practiceId, serviceId, start })
          .onConflict((clash) => clash.column('clientProfileId').doUpdateSet({ serviceId, start }))
          .execute();
        await announceToParties(scope, { clientProfileId: profile.id });
        return { suggestion: await readSuggestion(scope, profile) };
      }),
  );

  app.delete(
    url,
    { config: { access: 'member' }, schema: { params: idParams, response: { 200: doneSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const { id } = await readProfile(scope, request.params.id);
        await scope.db.deleteFrom('sessionSuggestions').where('clientProfileId', '=', id).execute();
        await announceToParties(scope, { clientProfileId: id });
        return DONE;
      }),
  );
}
