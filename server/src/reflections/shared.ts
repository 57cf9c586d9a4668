import type { SharedReflection } from '@hypno/contract/reflections/schemas';
import { pageOf } from '@hypno/contract/paging';
import { sql } from 'kysely';
import { readProfile } from '../clients/profiles';
import type { Scope } from '../platform/scope';

const PAGE_SIZE = 5;

export async function readShared(
  scope: Scope,
  clientProfileId: string,
  offset: number,
): Promise<{ clientName: string; reflections: SharedReflection[]; nextOffset: number | null }> {
  const { name } = await readProfile(scope, clientProfileId);
  const rows = await scope.db
    .selectFrom('reflections')
    .select(['id', 'body', 'sharedAt', 'updatedAt'])
    .select(sql<boolean>`seen_at is null and practitioner_id = scope_user()`.as('isNew'))
    .where((is) => is.and({ clientProfileId, shared: true }))
    .orderBy('sharedAt', 'desc')
    .orderBy('id')
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .execute();
  if (rows.length > 0) await scope.audit('read', 'shared reflection', clientProfileId);
  const { items, nextOffset } = pageOf(rows, offset, PAGE_SIZE);
  return {
    clientName: name,
    reflections: items.map((row) => ({ ...row, body: scope.cipher.decrypt(row.body) })),
    nextOffset,
  };
}

export async function markSeen(scope: Scope, ids: string[]): Promise<void> {
  await sql`select mark_reflections_seen(${ids}::uuid[])`.execute(scope.db);
  scope.announce('reflections', [scope.userId]);
}
