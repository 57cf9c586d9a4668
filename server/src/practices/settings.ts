import { currencyDecimals, MAX_AMOUNT_MINOR } from '@hypno/contract/payments/money';
import { practiceChangesSchema, type Setup, setupSchema } from '@hypno/contract/practices/administration';
import { practiceSchema } from '@hypno/contract/practices/schemas';
import { type RawBuilder, sql } from 'kysely';
import type { Api } from '../platform/http/api';
import type { Scope } from '../platform/scope';

/** Prices are kept in minor units, so without this a price of 60.00 would become 6,000 yen. */
async function keepPriceFigures({ db }: Scope, from: string, to: string): Promise<void> {
  const places = currencyDecimals(to) - currencyDecimals(from);
  if (places === 0) return;
  const scaled = (column: string): RawBuilder<number> =>
    sql`least(ceil(${sql.ref(column)} * ${String(10 ** places)}::numeric), ${MAX_AMOUNT_MINOR})`;
  await db
    .updateTable('services')
    .set({ priceMinor: scaled('priceMinor'), depositMinor: scaled('depositMinor') })
    .execute();
  await db
    .updateTable('packages')
    .set({ priceMinor: scaled('priceMinor') })
    .execute();
}

export function settingsRoutes(app: Api): void {
  const config = { access: 'admin' } as const;

  app.patch(
    '/practice',
    { config, schema: { body: practiceChangesSchema, response: { 200: practiceSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const { id, ...before } = await scope.db
          .selectFrom('practices')
          .selectAll()
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow();
        const after = { ...before, ...request.body };
        await scope.db.updateTable('practices').set(after).where('id', '=', id).execute();
        await keepPriceFigures(scope, before.currency, after.currency);
        scope.announce('practices', 'everyone');
        scope.announce('booking', 'everyone');
        return { id, ...after };
      }),
  );

  app.get('/practice/setup', { config, schema: { response: { 200: setupSchema } } }, (request) =>
    request.scoped(async ({ db }) => {
      const { rows } = await sql<Setup>`
        select
          exists (select from services where active) as services,
          exists (select from working_hours) as hours,
          exists (select from invitations where role = 'client') or exists (select from client_profiles) as invitations,
          exists (select from form_versions) as forms,
          exists (select from content_items where client_profile_id is null) as library,
          payment_instructions <> '' as payment_instructions,
          crisis_line <> '' as crisis_line
        from practices`.execute(db);
      return rows[0] as Setup;
    }),
  );
}
