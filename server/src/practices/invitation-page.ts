import { invitationCodeField } from '@hypno/contract/clients/invitations';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import { plainPage } from '../platform/http/plain-page';
import type { Platform } from '../platform/platform';

/** It names no practice or person: mail scanners and link previews open it too. */
function invitationPage(code: string): string {
  const path = escapeHtml(`invite/${encodeURIComponent(code)}`);
  return plainPage(
    'Your invitation',
    `<h1>You are invited</h1>
  <p>Sign in with the email address that the invitation was sent to, and you will see who it is from.</p>
  <a href="hypnotherapy://${path}">Open the app</a>
  <a href="/app/${path}">Continue in the browser</a>
  <section aria-label="Invitation code">
    <p>Installing the app first? Enter this code after you sign in.</p>
    <code>${escapeHtml(code)}</code>
  </section>`,
  );
}

export function invitationPageRoutes(app: Api, platform: Platform): void {
  app.get(
    '/invite/:code',
    { config: { access: 'public' }, schema: { hide: true, params: z.object({ code: invitationCodeField }) } },
    async (request, reply) => {
      const { code } = request.params;
      const forAdmin = await platform.database.db
        .selectFrom('invitations')
        .select('id')
        .where((is) => is.and({ code, role: 'admin' }))
        .executeTakeFirst();
      if (forAdmin) return reply.redirect(`/manage/invite/${code}`);
      return reply.type('text/html; charset=utf-8').send(invitationPage(code));
    },
  );
}
