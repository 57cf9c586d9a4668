import {
  newServiceSchema,
  type Service,
  serviceChangesSchema,
  serviceSchema,
} from '@hypno/contract/booking/services';
import { idParams } from '@hypno/contract/fields';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import type { DB } from '../../generated/tables';
import type { Api } from '../platform/http/api';
import { conflict, invalid, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { isStaff } from './parties';

/** Prices are in whatever currency the practice has now. */
export const practiceCurrency = sql<string>`(select currency from practices)`.as('currency');

const selectServices = ({ db }: Scope): SelectQueryBuilder<DB, 'services', Service> =>
  db.selectFrom('services').selectAll().select(practiceCurrency);

const readService = (scope: Scope, id: string): Promise<Service> =>
  selectServices(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('that service'));

export async function readOfferedService(scope: Scope, id: string): Promise<Service> {
  const service = await readService(scope, id);
  if (!service.active) throw conflict('service_retired', 'This service is no longer offered.');
  return service;
}

export function serviceRoutes(app: Api): void {
  app.get(
    '/services',
    {
      config: { access: 'member' },
      schema: { response: { 200: z.object({ services: z.array(serviceSchema) }) } },
    },
    (request) =>
      request.scoped(async (scope) => ({
        services: await selectServices(scope)
          .$if(!isStaff(scope), (services) => services.where('active', '=', true))
          .orderBy('priceMinor')
          .orderBy('name')
          .execute(),
      })),
  );

  app.post(
    '/services',
    { config: { access: 'admin' }, schema: { body: newServiceSchema, response: { 200: serviceSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const { id } = await scope.db
          .insertInto('services')
          .values({ ...request.body, practiceId: scope.practiceId })
          .returning('id')
          .executeTakeFirstOrThrow();
        scope.announce('booking', 'everyone');
        return readService(scope, id);
      }),
  );

  app.patch(
    '/services/:id',
    {
      config: { access: 'admin' },
      schema: { params: idParams, body: serviceChangesSchema, response: { 200: serviceSchema } },
    },
    (request) =>
      request.scoped(async (scope) => {
        const { id } = request.params;
        const changed = { ...(await readService(scope, id)), ...request.body };
        const [issue] = newServiceSchema.safeParse(changed).error?.issues ?? [];
        if (issue) throw invalid(issue.message, issue.path.join('.'));
        await scope.db
          .updateTable('services')
          .set({ ...request.body, id })
          .where('id', '=', id)
          .execute();
        scope.announce('booking', 'everyone');
        return changed;
      }),
  );
}
