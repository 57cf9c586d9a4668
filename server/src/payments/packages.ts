import { idParams } from '@hypno/contract/fields';
import {
  newPackageSchema,
  packageChangesSchema,
  packageCreditSchema,
  packageSchema,
} from '@hypno/contract/payments/packages';
import { z } from 'zod';
import { isStaff } from '../booking/parties';
import { practiceCurrency } from '../booking/services';
import { readProfile } from '../clients/profiles';
import type { Api } from '../platform/http/api';
import { notFound } from '../platform/refusal';
import { readCredits } from './credits';

export function packageRoutes(app: Api): void {
  const response = { 200: packageSchema };

  app.get(
    '/packages',
    {
      config: { access: 'member' },
      schema: { response: { 200: z.object({ packages: z.array(packageSchema) }) } },
    },
    (request) =>
      request.scoped(async (scope) => ({
        packages: await scope.db
          .selectFrom('packages')
          .selectAll()
          .select(practiceCurrency)
          .$if(!isStaff(scope), (packages) => packages.where('active', '=', true))
          .orderBy('sessions')
          .orderBy('name')
          .execute(),
      })),
  );

  app.post(
    '/packages',
    { config: { access: 'admin' }, schema: { body: newPackageSchema, response } },
    (request) =>
      request.scoped((scope) => {
        scope.announce('payments', 'everyone');
        return scope.db
          .insertInto('packages')
          .values({ ...request.body, practiceId: scope.practiceId })
          .returningAll()
          .returning(practiceCurrency)
          .executeTakeFirstOrThrow();
      }),
  );

  app.patch(
    '/packages/:id',
    { config: { access: 'admin' }, schema: { params: idParams, body: packageChangesSchema, response } },
    (request) =>
      request.scoped((scope) => {
        const { id } = request.params;
        scope.announce('payments', 'everyone');
        return scope.db
          .updateTable('packages')
          .set({ ...request.body, id })
          .where('id', '=', id)
          .returningAll()
          .returning(practiceCurrency)
          .executeTakeFirstOrThrow(() => notFound('that package'));
      }),
  );

  app.get(
    '/clients/:id/credits',
    {
      config: { access: 'member' },
      schema: { params: idParams, response: { 200: z.object({ credits: z.array(packageCreditSchema) }) } },
    },
    (request) =>
      request.scoped(async (scope) => {
        const { id } = await readProfile(scope, request.params.id);
        return { credits: await readCredits(scope, id) };
      }),
  );
}
