import { DONE, doneSchema } from '@hypno/contract/fields';
import { deviceTokenSchema, settingsSchema } from '@hypno/contract/settings/schemas';
import type { Api } from '../platform/http/api';

export function preferenceRoutes(app: Api): void {
  const config = { access: 'user' } as const;

  app.get('/me/settings', { config, schema: { response: { 200: settingsSchema } } }, (request) =>
    request.account(({ db, userId }) =>
      db.selectFrom('users').select('wantsReminderMail').where('id', '=', userId).executeTakeFirstOrThrow(),
    ),
  );

  app.put(
    '/me/settings',
    { config, schema: { body: settingsSchema, response: { 200: doneSchema } } },
    (request) =>
      request.account(async ({ db, userId, announce }) => {
        await db.updateTable('users').set(request.body).where('id', '=', userId).execute();
        announce('settings', [userId]);
        return DONE;
      }),
  );

  app.post(
    '/device-tokens',
    { config, schema: { body: deviceTokenSchema, response: { 200: doneSchema } } },
    (request) =>
      request.account(async ({ db, userId, tokenDigest: signinDigest }) => {
        await db.deleteFrom('deviceTokens').where('signinDigest', '=', signinDigest).execute();
        await db
          .insertInto('deviceTokens')
          .values({ ...request.body, userId, signinDigest })
          .onConflict((known) => known.columns(['userId', 'token']).doUpdateSet({ signinDigest }))
          .execute();
        return DONE;
      }),
  );
}
