import { isMinorOn } from '@hypno/contract/clients/age';
import {
  acceptanceSchema,
  invitationCodeField,
  invitationPreviewSchema,
} from '@hypno/contract/clients/invitations';
import { clientProfileSchema } from '@hypno/contract/clients/profile';
import { msBetween } from '@hypno/contract/time';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Invitations } from '../../generated/tables';
import { watchComingOfAge } from '../guardians/coming-of-age';
import type { Api } from '../platform/http/api';
import { conflict, Refusal } from '../platform/refusal';
import type { Account } from '../platform/scope';
import { adoptName } from '../signin/display-name';
import { issueToken } from '../signin/tokens';
import { dayIn, requireAdult, requireChild } from './birth-dates';
import { readProfile } from './profiles';

interface Opened extends Selectable<Invitations> {
  practiceName: string;
  practitionerName: string;
  timezone: string;
  alreadyMember: boolean;
}

const params = z.object({ code: invitationCodeField });

/** The invitation as its addressee may see it, or the reason why they cannot use it. */
async function openInvitation({ db, userId, now }: Account, code: string): Promise<Opened> {
  const invitation = await db
    .selectFrom('invitations')
    .innerJoin('practices', 'practices.id', 'invitations.practiceId')
    .innerJoin('users', 'users.id', 'invitations.practitionerId')
    .selectAll('invitations')
    .select(['practices.name as practiceName', 'timezone', 'displayName as practitionerName'])
    .where('code', '=', code)
    .forUpdate('invitations')
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(
          404,
          'not_found',
          'We could not find that invitation. Check the code, or ask for a new one.',
        ),
    );
  const { practiceId, role, usedAt } = invitation;
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const memberships = await db
    .selectFrom('memberships')
    .select(['userId', 'role'])
    .where((is) => is.and({ practiceId, status: 'active' }))
    .where('userId', 'in', [userId, invitation.practitionerId])
    .execute();

  const profiles = await db
    .selectFrom('clientProfiles')
    .select(['hasGuardian', 'dateOfBirth'])
    .where((is) => is.and({ practiceId, managedByUserId: userId }))
    .execute();
  const today = dayIn(invitation.timezone, now);
  // A guardian whose children have all come of age has nothing left to open, and joins afresh.
  const reachesProfile = profiles.some((each) => !each.hasGuardian || isMinorOn(each.dateOfBirth, today));

  const holdsRole = memberships.some((held) => held.userId === userId && held.role === role);
  const isMember = holdsRole && (role !== 'client' || reachesProfile);
  const canTakeOver = invitation.clientProfileId !== null && !usedAt && email === invitation.email;
  if (isMember && !canTakeOver) return { ...invitation, alreadyMember: true };

  if (email !== invitation.email) {
    throw new Refusal(
      403,
      'wrong_address',
      'This invitation was sent to another email address. Sign in with that one.',
    );
  }
  if (usedAt) throw conflict('invitation_used', 'This invitation has already been used. Ask for a new one.');
  const inviterRole = role === 'client' ? 'practitioner' : 'admin';
  const inviterStays = memberships.some(
    (held) => held.userId === invitation.practitionerId && held.role === inviterRole,
  );
  if (invitation.revokedAt || !inviterStays) {
    throw conflict('invitation_revoked', 'This invitation was withdrawn. Ask for a new one.');
  }
  if (msBetween(now, invitation.expiresAt) <= 0) {
    throw conflict('invitation_expired', 'This invitation has expired. Ask for a new one.');
  }
  return { ...invitation, alreadyMember: false };
}

async function makeProfile(
  account: Account,
  invitation: Opened,
  details: z.infer<typeof acceptanceSchema>,
): Promise<string> {
  const { db, userId } = account;
  const { practiceId, practitionerId, clientProfileId } = invitation;
  const today = dayIn(invitation.timezone, account.now);
  const own = { name: details.name, dateOfBirth: requireAdult(details.dateOfBirth, today) };
  const { child } = details;

  if (clientProfileId) {
    await db
      .updateTable('clientProfiles')
      .set({ name: own.name, managedByUserId: userId, hasGuardian: false })
      .where((is) => is.and({ id: clientProfileId, hasGuardian: true }))
      .returning('id')
      .executeTakeFirstOrThrow(() =>
        conflict('invitation_used', 'This profile has already been taken over.'),
      );
    return clientProfileId;
  }

  if (child) requireChild(child.dateOfBirth, today, 'child.dateOfBirth');
  const profile = { ...(child ?? own), practiceId, managedByUserId: userId, hasGuardian: Boolean(child) };
  // Someone who left and is invited back finds their records again.
  const earlier = await db
    .selectFrom('clientProfiles')
    .select('id')
    .where((is) => is.and(profile))
    .executeTakeFirst();
  const { id } =
    earlier ??
    (await db
      .insertInto('clientProfiles')
      .values({ ...profile, practitionerId })
      .returning('id')
      .executeTakeFirstOrThrow());
  if (child) await watchComingOfAge(account.inPractice(practiceId), id);
  return id;
}

export function acceptanceRoutes(app: Api): void {
  app.get(
    '/invitations/:code',
    { config: { access: 'user' }, schema: { params, response: { 200: invitationPreviewSchema } } },
    (request) =>
      request.account(async (account) => {
        const invitation = await openInvitation(account, request.params.code);
        return { ...invitation, takesOverProfile: invitation.clientProfileId !== null };
      }),
  );

  app.post(
    '/invitations/:code/accept',
    {
      config: { access: 'user' },
      schema: {
        params,
        body: acceptanceSchema,
        response: { 200: z.object({ clientProfile: clientProfileSchema.nullable(), token: z.string() }) },
      },
    },
    (request) =>
      request.account(async (account) => {
        const { db, userId } = account;
        const invitation = await openInvitation(account, request.params.code);
        const { practiceId, role } = invitation;
        if (invitation.alreadyMember)
          throw conflict('already_member', 'You have already joined this practice.');

        const profileId = role === 'client' ? await makeProfile(account, invitation, request.body) : null;
        await adoptName(account, request.body.name);
        await db
          .insertInto('memberships')
          .values({ practiceId, userId, role })
          .onConflict((clash) =>
            clash.columns(['userId', 'practiceId', 'role']).doUpdateSet({ status: 'active' }),
          )
          .execute();
        await db
          .updateTable('invitations')
          .set({ usedAt: account.now })
          .where('id', '=', invitation.id)
          .execute();
        account
          .inPractice(practiceId)
          .announce(role === 'client' ? 'clients' : 'practices', [invitation.practitionerId]);
        return {
          clientProfile: profileId ? await readProfile(account, profileId) : null,
          token: await issueToken(account, userId, practiceId),
        };
      }),
  );
}
