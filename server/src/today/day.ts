import { MOST_NEEDS } from '@hypno/contract/today/limits';
import { dayQuerySchema, daySchema } from '@hypno/contract/today/schemas';
import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { memberOf, type TokenRow } from '../platform/scope';

export function dayRoutes(app: Api, platform: Platform): void {
  app.get(
    '/today',
    {
      config: { access: 'practitioner' },
      schema: { querystring: dayQuerySchema, response: { 200: daySchema } },
    },
    async (request, reply) => {
      const { from, to, weekFrom = from } = request.query;
      const { rows } = await platform.database.pool.query<TokenRow & { day: string }>({
        name: 'practitioner day',
        text: 'select * from practitioner_day($1, $2, $3, $4, $5, $6)',
        values: [request.tokenDigest, platform.clock.now(), from, to, weekFrom, MOST_NEEDS],
      });
      const row = rows[0] as TokenRow & { day: string };
      memberOf(row, 'practitioner');
      // The database has written the JSON. The tests, rather than each request, hold it to the schema.
      return reply.type('application/json').send(row.day as never);
    },
  );
}
