import { includesVersion, placeEdit, type TextVersion } from '@hypno/contract/edits';
import type { Reflection, ReflectionEdit, ReflectionSharing } from '@hypno/contract/reflections/schemas';
import { msBetween } from '@hypno/contract/time';
import { pageOf } from '@hypno/contract/paging';
import { sql, type Selectable } from 'kysely';
import type { Reflections } from '../../generated/tables';
import { readOwnProfile } from '../clients/own-profile';
import { conflict, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

type Row = Selectable<Reflections>;

const PAGE_SIZE = 30;
const missing = (): Error => notFound('that reflection');

function opened({ cipher }: Scope, row: Row): Row & Reflection {
  return { ...row, body: cipher.decrypt(row.body), version: row.version as TextVersion };
}

/** Tells the author's other devices, and the practitioner only if she can, or just could, see it. */
async function announceChange(scope: Scope, ...states: Row[]): Promise<void> {
  const [shared] = states.filter((state) => state.shared);
  if (!shared?.practitionerId) return scope.announce('reflections', [scope.userId]);
  const present = await readOwnProfile(scope, shared.clientProfileId);
  scope.announce('reflections', [
    scope.userId,
    shared.practitionerId,
    ...(present.historyShared ? [present.practitionerId] : []),
  ]);
  await scope.audit('change', 'shared reflection', shared.clientProfileId);
}

export async function readJournal(
  scope: Scope,
  clientProfileId: string,
  offset: number,
): Promise<{ reflections: Reflection[]; nextOffset: number | null }> {
  await readOwnProfile(scope, clientProfileId);
  const rows = await scope.db
    .selectFrom('reflections')
    .selectAll()
    .where((is) => is.and({ clientProfileId, authorUserId: scope.userId }))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .execute();
  const { items, nextOffset } = pageOf(rows, offset, PAGE_SIZE);
  return { reflections: items.map((row) => opened(scope, row)), nextOffset };
}

/** Gives the reflection that now holds the text: a private copy, if the edit clashed with another. */
export async function saveReflection(scope: Scope, id: string, edit: ReflectionEdit): Promise<Reflection> {
  const { db, practiceId, userId: authorUserId, now } = scope;
  const { clientProfileId } = edit;
  await readOwnProfile(scope, clientProfileId);
  // A row lock would not hold back a second first save, as there is no row yet.
  await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(db);
  const rows = await db
    .selectFrom('reflections')
    .selectAll()
    .where((is) => is.and({ clientProfileId, authorUserId }).and(is('id', '=', id).or('copyOfId', '=', id)))
    .orderBy(sql`copy_of_id is not null`)
    .execute();
  const outcome = placeEdit(
    rows.map((row) => opened(scope, row)),
    edit,
  );
  if (outcome.kind === 'replay') return outcome.stored;

  const updatedAt = msBetween(edit.writtenAt, now) > 0 ? edit.writtenAt : now;
  const text = { body: scope.cipher.encrypt(edit.body), version: JSON.stringify(edit.version), updatedAt };
  const write =
    outcome.kind === 'replace'
      ? db.updateTable('reflections').set(text).where('id', '=', outcome.stored.id).returningAll()
      : db
          .insertInto('reflections')
          .values({
            ...text,
            ...(rows.length > 0 ? { copyOfId: id } : { id }),
            practiceId,
            clientProfileId,
            authorUserId,
            createdAt: updatedAt,
          })
          .onConflict((clash) => clash.doNothing())
          .returningAll();
  const saved = await write.executeTakeFirstOrThrow(missing);
  await announceChange(scope, saved);
  return opened(scope, saved);
}

export async function setSharing(
  scope: Scope,
  id: string,
  { shared, chosenAt, version }: ReflectionSharing,
): Promise<Reflection> {
  const before = await scope.db
    .selectFrom('reflections')
    .selectAll()
    .where((is) => is.and({ id, authorUserId: scope.userId }))
    .forUpdate()
    .executeTakeFirstOrThrow(missing);
  // Unsharing always acts. Sharing must be the latest choice, or a late sync could undo an unsharing.
  const isLatest = !before.sharingChosenAt || msBetween(before.sharingChosenAt, chosenAt) > 0;
  if (shared && !isLatest) return opened(scope, before);
  if (shared && !includesVersion(version, before.version as TextVersion)) {
    throw conflict(
      'text_changed',
      'This was changed on another device, so it was not shared. Read it, then share it again.',
    );
  }

  const { practitionerId } = await readOwnProfile(scope, before.clientProfileId);
  const sharing = shared
    ? { practitionerId, sharedAt: before.sharedAt ?? scope.now }
    : { practitionerId: null, sharedAt: null, seenAt: null };
  const after = await scope.db
    .updateTable('reflections')
    .set({ ...sharing, shared, sharingChosenAt: isLatest ? chosenAt : undefined })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceChange(scope, before, after);
  return opened(scope, after);
}

export async function deleteReflection(scope: Scope, id: string): Promise<void> {
  const deleted = await scope.db
    .deleteFrom('reflections')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(missing);
  await scope.db.updateTable('reflections').set({ copyOfId: null }).where('copyOfId', '=', id).execute();
  await announceChange(scope, deleted);
}
