import { invitationCodeField } from '@hypno/contract/clients/invitations';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';

const STYLE = `
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: #111318; color: #e0e0e6;
    font: 17px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  main { box-sizing: border-box; width: 100%; max-width: 452px; padding: 32px 16px; display: grid; gap: 12px }
  h1 { margin: 12px 0 0; font-size: 28px; line-height: 1.2 }
  p { margin: 0 0 12px; color: #9a9ca8 }
  a { padding: 13px 20px; border-radius: 28px; background: #968ff8; color: #0c0a20; font-weight: 600;
    text-align: center; text-decoration: none }
  a + a { background: #968ff81f; color: #968ff8 }
  a:active { transform: scale(0.96) }
  section { margin-top: 16px; padding: 16px; border: 1px solid #2b303d; border-radius: 20px; background: #1a1d24 }
  code { font: 600 28px ui-monospace, monospace; letter-spacing: 0.12em; user-select: all }`;

/** It names no practice or person: mail scanners and link previews open it too. */
function invitationPage(code: string): string {
  const path = escapeHtml(`invite/${encodeURIComponent(code)}`);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="robots" content="noindex">
<meta name="referrer" content="no-referrer">
<link rel="icon" href="/manage/icon.svg">
<title>Your invitation</title>
<style>${STYLE}</style>
<main>
  <img src="/manage/icon.svg" alt="" width="56" height="56">
  <h1>You are invited</h1>
  <p>Sign in with the email address that the invitation was sent to, and you will see who it is from.</p>
  <a href="hypnotherapy://${path}">Open the app</a>
  <a href="/app/${path}">Continue in the browser</a>
  <section aria-label="Invitation code">
    <p>Installing the app first? Enter this code after you sign in.</p>
    <code>${escapeHtml(code)}</code>
  </section>
</main>
</html>`;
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
