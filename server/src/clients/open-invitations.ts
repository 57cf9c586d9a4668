import {
  invitationCodeField,
  invitationSchema,
  openInvitationsSchema,
} from '@hypno/contract/clients/invitations';
import { DONE, doneSchema } from '@hypno/contract/fields';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import { conflict, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { invitationLink, type InvitationRow, renewInvitation } from './invitations';

const config = { access: 'staff' } as const;
const params = z.object({ code: invitationCodeField });

async function lockUnused({ db }: Scope, code: string): Promise<InvitationRow> {
  const invitation = await db
    .selectFrom('invitations')
    .selectAll()
    .where('code', '=', code)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('that invitation'));
  if (invitation.usedAt) throw conflict('invitation_used', 'This invitation has already been accepted.');
  return invitation;
}

export function openInvitationRoutes(app: Api): void {
  app.get('/invitations', { config, schema: { response: { 200: openInvitationsSchema } } }, (request) =>
    request.scoped(async (scope) => {
      const rows = await scope.db
        .selectFrom('invitations')
        .innerJoin('users', 'users.id', 'invitations.practitionerId')
        .selectAll('invitations')
        .select('displayName as practitionerName')
        .where('usedAt', 'is', null)
        .where('revokedAt', 'is', null)
        .orderBy('expiresAt', 'desc')
        .execute();
      return { invitations: rows.map((row) => ({ ...row, link: invitationLink(scope.config, row.code) })) };
    }),
  );

  app.post(
    '/invitations/:code/resend',
    { config, schema: { params, response: { 200: invitationSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const { id, revokedAt } = await lockUnused(scope, request.params.code);
        if (revokedAt) throw conflict('invitation_revoked', 'This invitation was revoked. Send a new one.');
        return renewInvitation(scope, id, { byMail: true });
      }),
  );

  app.delete('/invitations/:code', { config, schema: { params, response: { 200: doneSchema } } }, (request) =>
    request.scoped(async (scope) => {
      const { id, practitionerId } = await lockUnused(scope, request.params.code);
      await scope.db.updateTable('invitations').set({ revokedAt: scope.now }).where('id', '=', id).execute();
      scope.announce('clients', [scope.userId, practitionerId]);
      return DONE;
    }),
  );
}
