import { randomInt } from 'node:crypto';
import {
  type Invitation,
  INVITATION_DAYS,
  invitationSchema,
  newInvitationSchema,
} from '@hypno/contract/clients/invitations';
import type { Role } from '@hypno/contract/practices/schemas';
import { DAY, shift } from '@hypno/contract/time';
import type { Selectable } from 'kysely';
import type { Invitations } from '../../generated/tables';
import type { Config } from '../platform/config';
import type { Api } from '../platform/http/api';
import { forbidden, invalid } from '../platform/refusal';
import type { Scope } from '../platform/scope';

export type InvitationRow = Selectable<Invitations>;

// Nothing that is easily misread as something else.
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const newCode = (): string =>
  Array.from({ length: 8 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

export const invitationLink = ({ publicUrl }: Config, code: string): string => `${publicUrl}/invite/${code}`;

async function mailInvitation(
  scope: Scope,
  { email, code, link, practitionerId }: Invitation,
): Promise<void> {
  const inviter = await scope.db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', practitionerId)
    .executeTakeFirstOrThrow();
  await scope.sendMail({
    to: email,
    subject: `An invitation from ${inviter.displayName}`,
    text: [
      `${inviter.displayName} has invited you to join their practice.`,
      `Open this link to accept:\n${link}`,
      `Or sign in to the app with this email address and enter the code ${code}`,
      `The invitation lasts ${INVITATION_DAYS} days.`,
    ].join('\n\n'),
  });
}

/** Starts an invitation's days afresh. Its code stays, so a link that was already sent still works. */
export async function renewInvitation(
  scope: Scope,
  id: string,
  { byMail }: { byMail: boolean },
): Promise<Invitation> {
  const row = await scope.db
    .updateTable('invitations')
    .set({ expiresAt: shift(scope.now, INVITATION_DAYS * DAY) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const invitation = { ...row, link: invitationLink(scope.config, row.code) };
  if (byMail) await mailInvitation(scope, invitation);
  scope.announce('clients', [scope.userId, row.practitionerId]);
  return invitation;
}

/** Inviting someone again renews their open invitation, so that revoking it leaves no other way in. */
export async function invite(
  scope: Scope,
  details: { email: string; role: Role; practitionerId: string; clientProfileId?: string },
  delivery = { byMail: true },
): Promise<Invitation> {
  const open = await scope.db
    .selectFrom('invitations')
    .select('id')
    .where((is) => is.and({ clientProfileId: null, ...details, usedAt: null, revokedAt: null }))
    .executeTakeFirst();
  const { id } =
    open ??
    (await scope.db
      .insertInto('invitations')
      .values({ ...details, practiceId: scope.practiceId, code: newCode(), expiresAt: scope.now })
      .returning('id')
      .executeTakeFirstOrThrow());
  return renewInvitation(scope, id, delivery);
}

export function invitationRoutes(app: Api): void {
  app.post(
    '/invitations',
    {
      config: { access: 'staff' },
      schema: { body: newInvitationSchema, response: { 200: invitationSchema } },
    },
    (request) =>
      request.scoped(async (scope) => {
        const { email, role = 'client', byMail = true } = request.body;
        const practitionerId = (role === 'client' && request.body.practitionerId) || scope.userId;
        if (!scope.roles.includes('admin') && (role !== 'client' || practitionerId !== scope.userId)) {
          throw forbidden('Only an admin can invite staff, or invite for another practitioner.');
        }
        if (role === 'client') {
          await scope.db
            .selectFrom('memberships')
            .select('id')
            .where((is) => is.and({ userId: practitionerId, role: 'practitioner', status: 'active' }))
            .executeTakeFirstOrThrow(() =>
              invalid('Choose a practitioner for this client.', 'practitionerId'),
            );
        }
        return invite(scope, { email, role, practitionerId }, { byMail });
      }),
  );
}
