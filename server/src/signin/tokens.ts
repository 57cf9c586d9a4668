import { randomBytes } from 'node:crypto';
import type { Platform } from '../platform/platform';
import { tokenRoom } from '../platform/realtime/sockets';
import { digestToken } from '../platform/scope';
import type { Work } from '../platform/work';

export async function issueToken(
  { db, now }: Work,
  userId: string,
  practiceId: string | null,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ digest: digestToken(token), userId, practiceId, lastUsedAt: now })
    .execute();
  return token;
}

/** Ends one of a user's tokens, or all of them, with their sockets and media links. */
export async function revokeTokens(
  { io }: Platform,
  work: Work,
  userId: string,
  onlyDigest?: string,
): Promise<void> {
  const all = work.db.deleteFrom('tokens').where('userId', '=', userId);
  const ended = await (onlyDigest ? all.where('digest', '=', onlyDigest) : all).returning('digest').execute();
  work.afterCommit(() => ended.forEach(({ digest }) => io.in(tokenRoom(digest)).disconnectSockets()));
}

/** Makes the account at its first sign-in. The token is for the practice that they last used, if any. */
export async function signIn(work: Work, email: string): Promise<string> {
  const { id } = await work.db
    .insertInto('users')
    .values({ email })
    .onConflict((clash) => clash.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const latest = await work.db
    .selectFrom('memberships')
    .leftJoin('tokens', (join) =>
      join
        .onRef('tokens.userId', '=', 'memberships.userId')
        .onRef('tokens.practiceId', '=', 'memberships.practiceId'),
    )
    .select('memberships.practiceId')
    .where('memberships.userId', '=', id)
    .where('status', '=', 'active')
    .orderBy('lastUsedAt', (order) => order.desc().nullsLast())
    .limit(1)
    .executeTakeFirst();
  return issueToken(work, id, latest?.practiceId ?? null);
}
