import {
  combineVersions,
  includesVersion,
  type TextVersion,
  type VersionedText,
} from '@hypno/contract/edits';
import type { SessionNote } from '@hypno/contract/notes/schemas';
import { lockBooking } from '../booking/change-status';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { keepsRevision } from './revisions';

const DIVIDER = '\n\n— Also written on another device —\n\n';

interface StoredText extends VersionedText {
  id: number;
  createdAt: string;
  updatedAt: string;
}

/** The client of one of the caller's own sessions. A colleague's session is a 404, even for an admin. */
export async function clientOfOwnSession({ db, userId }: Scope, bookingId: string): Promise<string> {
  const { clientProfileId } = await db
    .selectFrom('bookings')
    .select('clientProfileId')
    .where((is) => is.and({ id: bookingId, practitionerId: userId }))
    .executeTakeFirstOrThrow(() => notFound('that session'));
  return clientProfileId;
}

async function currentTexts({ db, cipher }: Scope, bookingId: string): Promise<StoredText[]> {
  const rows = await db
    .selectFrom('sessionNotes')
    .select(['id', 'body', 'version', 'createdAt', 'updatedAt'])
    .where((is) => is.and({ bookingId, replaced: false }))
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    body: cipher.decrypt(row.body),
    version: row.version as TextVersion,
  }));
}

export async function readNote(scope: Scope, bookingId: string): Promise<SessionNote> {
  const texts = await currentTexts(scope, bookingId);
  const { revisionCount } = await scope.db
    .selectFrom('sessionNotes')
    .select(({ fn }) => fn.countAll<number>().as('revisionCount'))
    .where((is) => is.and({ bookingId, replaced: true }))
    .executeTakeFirstOrThrow();
  const bodies = [...new Set(texts.map(({ body }) => body))].filter((body) => body !== '');
  return {
    bookingId,
    body: bodies.join(DIVIDER),
    version: combineVersions(texts.map(({ version }) => version)),
    updatedAt:
      texts
        .map(({ updatedAt }) => updatedAt)
        .sort()
        .at(-1) ?? null,
    merged: bodies.length > 1,
    revisionCount,
  };
}

/** Takes the session off the list of those that wait for a note. */
export async function markWrappedUp(scope: Scope, bookingId: string): Promise<void> {
  const { numUpdatedRows } = await scope.db
    .updateTable('bookings')
    .set({ wrappedUp: true })
    .where((is) => is.and({ id: bookingId, wrappedUp: false }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) scope.announce('notes', [scope.userId]);
}

export async function saveNote(scope: Scope, bookingId: string, edit: VersionedText): Promise<void> {
  const { db, now, practiceId, userId } = scope;
  const clientProfileId = await clientOfOwnSession(scope, bookingId);
  await lockBooking(scope, bookingId);

  const texts = await currentTexts(scope, bookingId);
  if (texts.some((text) => includesVersion(text.version, edit.version))) return;
  if (edit.body.trim() !== '') await markWrappedUp(scope, bookingId);

  const saved = {
    body: scope.cipher.encrypt(edit.body),
    version: JSON.stringify(edit.version),
    updatedAt: now,
  };
  const continued = texts.filter((text) => includesVersion(edit.version, text.version));
  const [only] = continued;
  if (only && continued.length === 1 && !keepsRevision(only, edit, now)) {
    await db.updateTable('sessionNotes').set(saved).where('id', '=', only.id).execute();
    return;
  }

  for (const { id } of continued) {
    await db.updateTable('sessionNotes').set({ replaced: true }).where('id', '=', id).execute();
  }
  await db
    .insertInto('sessionNotes')
    .values({ ...saved, practiceId, bookingId, practitionerId: userId })
    .execute();
  // Once a revision rather than once a save, as a save comes with every second of typing.
  await scope.audit('change', 'session note', clientProfileId);
  scope.announce('notes', [userId]);
}
