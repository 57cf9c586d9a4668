import { auditEntrySchema, auditQuerySchema } from '@hypno/contract/practices/administration';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../platform/http/api';

const PAGE_SIZE = 50;
const auditPageSchema = z.object({ entries: z.array(auditEntrySchema), nextBefore: z.int().nullable() });

export function auditLogRoutes(app: Api): void {
  app.get(
    '/audit-log',
    {
      config: { access: 'admin' },
      schema: { querystring: auditQuerySchema, response: { 200: auditPageSchema } },
    },
    (request) =>
      request.scoped(async ({ db }) => {
        const { clientProfileId, before } = request.query;
        let query = db
          .selectFrom('auditLog')
          .leftJoin('users', 'users.id', 'auditLog.userId')
          .leftJoin('clientProfiles', 'clientProfiles.id', 'auditLog.clientProfileId')
          .select([
            sql<number>`audit_log.id::float8`.as('id'),
            'at',
            'action',
            'record',
            'displayName as personName',
            'name as clientName',
          ])
          .orderBy('auditLog.id', 'desc')
          .limit(PAGE_SIZE + 1);
        if (before) query = query.where(sql<boolean>`audit_log.id < ${before}`);
        if (clientProfileId) query = query.where('clientProfileId', '=', clientProfileId);

        const rows = await query.execute();
        const entries = rows.slice(0, PAGE_SIZE);
        return { entries, nextBefore: rows.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null };
      }),
  );
}
