import type { Account } from '../platform/scope';

/**
 * Takes the name that someone typed on joining a practice. An account has one name, so it stays as it is if
 * a practice already knows them by it: joining a second must not rename them in the first.
 */
export async function adoptName({ db, userId }: Account, displayName: string): Promise<void> {
  const memberships = db
    .selectFrom('memberships')
    .select('id')
    .where((is) => is.and({ userId, status: 'active' }));
  await db
    .updateTable('users')
    .set({ displayName })
    .where('id', '=', userId)
    .where((is) => is.or([is('displayName', '=', ''), is.not(is.exists(memberships))]))
    .execute();
}
