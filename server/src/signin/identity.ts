import { DONE, doneSchema, lineField } from '@hypno/contract/fields';
import type { Role } from '@hypno/contract/practices/schemas';
import { type Identity, identitySchema } from '@hypno/contract/signin/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { readManagedProfiles } from '../clients/profiles';
import type { Config } from '../platform/config';
import type { Api } from '../platform/http/api';
import type { Account } from '../platform/scope';

export function mayCreatePractice({ ownerEmails }: Config, email: string): boolean {
  return ownerEmails.includes('*') || ownerEmails.includes(email);
}

async function readIdentity(account: Account): Promise<Identity> {
  const { db, userId, practiceId, roles, config } = account;
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const practices = await db
    .selectFrom('practices')
    .innerJoin('memberships', 'memberships.practiceId', 'practices.id')
    .selectAll('practices')
    .select(sql<Role[]>`array_agg(role::text order by role)`.as('roles'))
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .groupBy('practices.id')
    .orderBy('name')
    .execute();
  return {
    user,
    roles,
    practices,
    practice: practices.find(({ id }) => id === practiceId) ?? null,
    profiles: roles.includes('client') ? await readManagedProfiles(account) : [],
    mayCreatePractice: mayCreatePractice(config, user.email),
  };
}

export function identityRoutes(app: Api): void {
  app.get('/me', { config: { access: 'user' }, schema: { response: { 200: identitySchema } } }, (request) =>
    request.account(readIdentity),
  );

  app.patch(
    '/me',
    {
      config: { access: 'user' },
      schema: { body: z.object({ displayName: lineField('your name') }), response: { 200: doneSchema } },
    },
    (request) =>
      request.account(async ({ db, userId, announce }) => {
        await db.updateTable('users').set(request.body).where('id', '=', userId).execute();
        announce('practices', [userId]);
        return DONE;
      }),
  );
}
