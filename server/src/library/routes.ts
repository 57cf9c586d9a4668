import { idParams } from '@hypno/contract/fields';
import {
  activitySchema,
  type ContentChanges,
  contentChangesSchema,
  type ContentItem,
  contentItemSchema,
  libraryQuerySchema,
  librarySchema,
} from '@hypno/contract/library/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import { invalid } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { clearReturnToAlertness, contentItemColumns, recordChange, requireItem } from './items';
import { checkReturnToAlertness } from './marks';

async function changeItem(
  scope: Scope,
  id: string,
  { archived, ...changes }: ContentChanges,
): Promise<ContentItem> {
  const item = await requireItem(scope, id);
  if (item.kind === 'recording' && changes.prompt) throw invalid('A recording has no prompt.', 'prompt');
  if (item.kind === 'activity' && changes.ending) throw invalid('An activity has no ending.', 'ending');

  const archivedAt = (archived ?? item.archivedAt) ? (item.archivedAt ?? scope.now) : null;
  const returnToAlertness = !archivedAt && (changes.returnToAlertness ?? item.returnToAlertness);
  checkReturnToAlertness({ ...item, ...changes, returnToAlertness });
  if (returnToAlertness) await clearReturnToAlertness(scope);

  const changed = await scope.db
    .updateTable('contentItems')
    .set({ ...changes, archivedAt, returnToAlertness })
    .where('id', '=', id)
    .returning(contentItemColumns)
    .executeTakeFirstOrThrow();
  await recordChange(scope, changed);
  return changed;
}

export function libraryRoutes(app: Api): void {
  app.get(
    '/library',
    {
      config: { access: 'staff' },
      schema: { querystring: libraryQuerySchema, response: { 200: librarySchema } },
    },
    (request) =>
      request.scoped(async (scope) => {
        const { clientProfileId = null, archived } = request.query;
        const items = await scope.db
          .selectFrom('contentItems')
          .select(contentItemColumns)
          .where((row) => row('clientProfileId', 'is', null).or('clientProfileId', '=', clientProfileId))
          .where('archivedAt', archived ? 'is not' : 'is', null)
          .orderBy(sql`lower(title)`)
          .orderBy('createdAt')
          .execute();
        const personal = items.find((item) => item.clientProfileId)?.clientProfileId;
        if (personal) await scope.audit('read', 'personal recording', personal);
        return { items };
      }),
  );

  app.get(
    '/library/return-to-alertness',
    {
      config: { access: 'member' },
      schema: { response: { 200: z.object({ item: contentItemSchema.nullable() }) } },
    },
    (request) =>
      request.scoped(async ({ db }) => {
        const marked = db
          .selectFrom('contentItems')
          .select(contentItemColumns)
          .where('returnToAlertness', '=', true);
        return { item: (await marked.executeTakeFirst()) ?? null };
      }),
  );

  app.post(
    '/activities',
    { config: { access: 'staff' }, schema: { body: activitySchema, response: { 200: contentItemSchema } } },
    (request) =>
      request.scoped(async (scope) => {
        const item = await scope.db
          .insertInto('contentItems')
          .values({ ...request.body, practiceId: scope.practiceId, kind: 'activity' })
          .returning(contentItemColumns)
          .executeTakeFirstOrThrow();
        await recordChange(scope, item);
        return item;
      }),
  );

  app.patch(
    '/library/:id',
    {
      config: { access: 'staff' },
      schema: { params: idParams, body: contentChangesSchema, response: { 200: contentItemSchema } },
    },
    (request) => request.scoped((scope) => changeItem(scope, request.params.id, request.body)),
  );
}
