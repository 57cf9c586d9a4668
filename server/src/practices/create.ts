import { newPracticeSchema, practiceSchema } from '@hypno/contract/practices/schemas';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import { forbidden } from '../platform/refusal';
import { adoptName } from '../signin/display-name';
import { mayCreatePractice } from '../signin/identity';
import { issueToken } from '../signin/tokens';

export function creationRoutes(app: Api): void {
  app.post(
    '/practices',
    {
      config: { access: 'user' },
      schema: {
        body: newPracticeSchema,
        response: { 200: z.object({ practice: practiceSchema, token: z.string() }) },
      },
    },
    (request) =>
      request.account(async (account) => {
        const { db, userId } = account;
        const { ownerName, ...settings } = request.body;
        const user = await db
          .selectFrom('users')
          .selectAll()
          .where('id', '=', userId)
          .executeTakeFirstOrThrow();
        if (!mayCreatePractice(account.config, user.email)) {
          throw forbidden('This address may not create a practice here. Ask whoever runs this server.');
        }
        await adoptName(account, ownerName ?? (user.displayName || settings.name));
        const practice = await db
          .insertInto('practices')
          .values(settings)
          .returningAll()
          .executeTakeFirstOrThrow();
        const roles = ['admin', 'practitioner'] as const;
        await db
          .insertInto('memberships')
          .values(roles.map((role) => ({ practiceId: practice.id, userId, role })))
          .execute();
        return { practice, token: await issueToken(account, userId, practice.id) };
      }),
  );
}
