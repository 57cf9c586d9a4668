import { directoryEntrySchema, directoryQuerySchema } from '@hypno/contract/practices/administration';
import { searchIn } from '@hypno/contract/search';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../platform/http/api';

const directorySchema = z.object({ clients: z.array(directoryEntrySchema), nextOffset: z.int().nullable() });

export function directoryRoutes(app: Api): void {
  app.get(
    '/practice/clients',
    {
      config: { access: 'admin' },
      schema: { querystring: directoryQuerySchema, response: { 200: directorySchema } },
    },
    (request) =>
      request.scoped(async ({ db }) => {
        const { search, offset, limit } = request.query;
        const end = offset + limit;
        const everyone = await db
          .selectFrom('clientProfiles as client')
          .innerJoin('users as account', 'account.id', 'client.managedByUserId')
          .innerJoin('users as practitioner', 'practitioner.id', 'client.practitionerId')
          .select([
            'client.id',
            'client.name',
            'account.email',
            sql<string | null>`case when client.has_guardian then account.display_name end`.as(
              'guardianName',
            ),
            'client.practitionerId',
            'practitioner.displayName as practitionerName',
          ])
          .orderBy(sql`lower(client.name)`)
          .orderBy('client.id')
          // A search ignores accents, by the app's own rule, so it looks at every name.
          .$if(!search, (query) => query.limit(end + 1))
          .execute();
        const found = searchIn(everyone, ({ name, email }) => `${name} ${email}`)(search);
        return { clients: found.slice(offset, end), nextOffset: found.length > end ? end : null };
      }),
  );
}
