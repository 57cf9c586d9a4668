import { invitationSchema } from '@hypno/contract/clients/invitations';
import { childSchema, clientProfileSchema } from '@hypno/contract/clients/profile';
import { idParams } from '@hypno/contract/fields';
import { takeOverSchema, takeOverStateSchema } from '@hypno/contract/guardians/schemas';
import { sql } from 'kysely';
import { practiceTimezone } from '../booking/diary';
import { dayIn, requireChild } from '../clients/birth-dates';
import { invite } from '../clients/invitations';
import { readProfile } from '../clients/profiles';
import type { Api } from '../platform/http/api';
import { conflict, invalid, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { watchComingOfAge } from './coming-of-age';

const MOST_PROFILES = 20;

/**
 * Whoever accepts a take-over reads the whole record. An admin could move a profile to herself and invite an
 * address of her own, so while the colleague whose records they are is still here, it is hers to send.
 */
async function refuseAdminsShortcut({ db, roles }: Scope, clientProfileId: string): Promise<void> {
  if (!roles.includes('admin')) return;
  const colleague = await db
    .selectFrom('clientProfiles')
    .innerJoin('memberships', (join) => join.on(sql<boolean>`user_id = any (former_practitioner_ids)`))
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('displayName')
    .where('clientProfiles.id', '=', clientProfileId)
    .where((is) => is.and({ historyShared: false, role: 'practitioner', status: 'active' }))
    .executeTakeFirst();
  if (!colleague) return;
  throw conflict(
    'earlier_records',
    `This profile holds records made with ${colleague.displayName}. Move the client back, so that they can send the invitation.`,
  );
}

export function guardianRoutes(app: Api): void {
  // Outside row security, which knows only the profiles that existed when the request began.
  app.post(
    '/children',
    { config: { access: 'client' }, schema: { body: childSchema, response: { 200: clientProfileSchema } } },
    (request) =>
      request.account(async (account) => {
        const { db, userId: managedByUserId } = account;
        const practiceId = account.practiceId ?? '';
        const child = request.body;
        requireChild(
          child.dateOfBirth,
          dayIn(await practiceTimezone(account, practiceId), account.now),
          'dateOfBirth',
        );

        // A second tap waits here, and then finds the child that the first one added.
        await sql`select from users where id = ${managedByUserId} for no key update`.execute(db);
        const family = await db
          .selectFrom('clientProfiles')
          .select(['id', 'name', 'dateOfBirth', 'practitionerId'])
          .where((is) => is.and({ practiceId, managedByUserId }))
          .orderBy('createdAt', 'desc')
          .execute();
        const same = family.find(
          ({ name, dateOfBirth }) =>
            dateOfBirth === child.dateOfBirth && name.toLowerCase() === child.name.toLowerCase(),
        );
        if (same) return readProfile(account, same.id);
        const practitionerId = family[0]?.practitionerId;
        if (!practitionerId)
          throw conflict('no_practitioner', 'Ask the practice to invite you for this child.');
        if (family.length >= MOST_PROFILES) {
          throw conflict('too_many', `One account can manage at most ${MOST_PROFILES} profiles.`);
        }

        const { id } = await db
          .insertInto('clientProfiles')
          .values({ ...child, practiceId, managedByUserId, practitionerId, hasGuardian: true })
          .returning('id')
          .executeTakeFirstOrThrow();
        await watchComingOfAge(account, id);
        account.announce('practices', [managedByUserId]);
        account.announce('clients', [practitionerId]);
        return readProfile(account, id);
      }),
  );

  app.get(
    '/clients/:id/take-over',
    {
      config: { access: 'practitioner' },
      schema: { params: idParams, response: { 200: takeOverStateSchema } },
    },
    (request) =>
      request.scoped(async (scope) => {
        const profile = await readProfile(scope, request.params.id);
        const open = await scope.db
          .selectFrom('invitations')
          .select('email')
          .where('clientProfileId', '=', profile.id)
          .where('usedAt', 'is', null)
          .where('revokedAt', 'is', null)
          .where('expiresAt', '>', scope.now)
          .executeTakeFirst();
        return { profile, invitedEmail: open?.email ?? null };
      }),
  );

  app.post(
    '/clients/:id/take-over',
    {
      config: { access: 'practitioner' },
      schema: { params: idParams, body: takeOverSchema, response: { 200: invitationSchema } },
    },
    (request) =>
      request.scoped(async (scope) => {
        const { email } = request.body;
        const {
          id: clientProfileId,
          practitionerId,
          ...profile
        } = await readProfile(scope, request.params.id);
        if (practitionerId !== scope.userId) throw notFound('that client');
        if (!profile.hasGuardian) throw conflict('own_account', 'This client already has their own account.');
        if (profile.isMinor)
          throw conflict('still_minor', 'They can take their profile over once they are 18.');
        const isGuardians = await scope.db
          .selectFrom('users')
          .select('id')
          .where((is) => is.and({ id: profile.managedByUserId, email }))
          .executeTakeFirst();
        if (isGuardians) throw invalid('That is their guardian’s address. Enter their own.', 'email');

        await refuseAdminsShortcut(scope, clientProfileId);
        await scope.audit('change', 'take-over invitation', clientProfileId);

        // An invitation to a mistyped address must not stay open: it hands over a whole record.
        await scope.db
          .updateTable('invitations')
          .set({ revokedAt: scope.now })
          .where('clientProfileId', '=', clientProfileId)
          .where('usedAt', 'is', null)
          .execute();
        return invite(scope, { email, role: 'client', practitionerId, clientProfileId });
      }),
  );
}
