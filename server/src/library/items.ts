import type { ContentItem } from '@hypno/contract/library/schemas';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

export const contentItemColumns = [
  'id',
  'practiceId',
  'kind',
  'title',
  'mediaKey',
  'durationSec',
  'durationMs',
  'prompt',
  'ending',
  'returnToAlertness',
  'clientProfileId',
  'archivedAt',
  'createdAt',
] as const;

export function findItem({ db }: Scope, id: string): Promise<ContentItem | undefined> {
  return db.selectFrom('contentItems').select(contentItemColumns).where('id', '=', id).executeTakeFirst();
}

export async function requireItem(scope: Scope, id: string): Promise<ContentItem> {
  const item = await findItem(scope, id);
  if (!item) throw notFound('that recording or activity');
  return item;
}

export async function clearReturnToAlertness({ db }: Scope): Promise<void> {
  await db
    .updateTable('contentItems')
    .set({ returnToAlertness: false })
    .where('returnToAlertness', '=', true)
    .execute();
}

/** Tells the devices that may show this item, and notes a change to a personal one. */
export async function recordChange(scope: Scope, { clientProfileId }: ContentItem): Promise<void> {
  if (clientProfileId) await scope.audit('change', 'personal recording', clientProfileId);
  scope.announce('assignments', clientProfileId ? [scope.userId] : 'everyone');
}
