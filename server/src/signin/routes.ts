import { DONE, doneSchema, idField } from '@hypno/contract/fields';
import { codeRequestSchema, tokenSchema, verificationSchema } from '@hypno/contract/signin/schemas';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { notFound } from '../platform/refusal';
import { unscoped } from '../platform/work';
import { mailCode, spendCode } from './codes';
import { issueToken, revokeTokens, signIn } from './tokens';

export function signinRoutes(app: Api, platform: Platform): void {
  app.post(
    '/auth/code',
    { config: { access: 'public' }, schema: { body: codeRequestSchema, response: { 200: doneSchema } } },
    async ({ body }) => {
      await mailCode(platform, body.email);
      return DONE;
    },
  );

  app.post(
    '/auth/verify',
    { config: { access: 'public' }, schema: { body: verificationSchema, response: { 200: tokenSchema } } },
    async ({ body: { email, code } }) => {
      await spendCode(platform, email, code);
      return { token: await unscoped(platform, null, (work) => signIn(work, email)) };
    },
  );

  app.post(
    '/auth/switch',
    {
      config: { access: 'user' },
      schema: { body: z.object({ practiceId: idField }), response: { 200: tokenSchema } },
    },
    (request) =>
      request.account(async (account) => {
        const { practiceId } = await account.db
          .selectFrom('memberships')
          .select('practiceId')
          .where('userId', '=', account.userId)
          .where('practiceId', '=', request.body.practiceId)
          .where('status', '=', 'active')
          .executeTakeFirstOrThrow(() => notFound('that practice'));
        return { token: await issueToken(account, account.userId, practiceId) };
      }),
  );

  app.post(
    '/auth/signout',
    {
      config: { access: 'user' },
      schema: {
        body: z.object({ everywhere: z.boolean().optional() }).nullish(),
        response: { 200: doneSchema },
      },
    },
    (request) =>
      request.account(async (account) => {
        await revokeTokens(
          platform,
          account,
          account.userId,
          request.body?.everywhere ? undefined : account.tokenDigest,
        );
        return DONE;
      }),
  );
}
