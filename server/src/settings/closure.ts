import type { Instant } from '@hypno/contract/time';
import { requestCancellation } from '../booking/cancel';
import { handleOutsideJob } from '../platform/jobs/handlers';
import { defineJob } from '../platform/jobs/job';
import type { Platform } from '../platform/platform';
import { asMember } from '../platform/scope';
import { unscoped, type Work } from '../platform/work';
import { revokeTokens } from '../signin/tokens';
import { mailAdmins } from './admins';
import { type Holding, readBookingsAfter, readHoldings, readObstacle } from './closure-effects';

export interface Closure {
  userId: string;
  requestedAt: Instant;
  closesAt: Instant;
}

export const closureJob = defineJob<string>('account closure');

export async function withdrawRequests({ db }: Work, userId: string): Promise<void> {
  await db
    .deleteFrom('deletionRequests')
    .where((is) => is.and({ userId, state: 'waiting' }))
    .execute();
}

/** Gives each practice that holds the user's records a request, as the records stand now. */
export async function fileRequests(
  work: Work,
  closure: Closure,
  { email, state }: { email: string; state: 'waiting' | 'closed' },
): Promise<Holding[]> {
  await withdrawRequests(work, closure.userId);
  const holdings = await readHoldings(work, closure.userId);
  for (const { practiceId, profileIds } of holdings) {
    await work.db
      .insertInto('deletionRequests')
      .values({ ...closure, practiceId, clientProfileIds: profileIds, email, state })
      .execute();
  }
  return holdings;
}

export async function readEmail({ db }: Work, userId: string): Promise<string> {
  return (await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirstOrThrow())
    .email;
}

/** A user's name goes once no practice holds records of theirs, as a client or as staff. */
export async function forgetNameIfUnneeded({ db }: Work, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ displayName: '' })
    .where('id', '=', userId)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('clientProfiles').select('id').where('managedByUserId', '=', userId))).and(
        not(
          exists(
            selectFrom('memberships').select('id').where('userId', '=', userId).where('role', '<>', 'client'),
          ),
        ),
      ),
    )
    .execute();
}

async function closeAccount(platform: Platform, work: Work, userId: string): Promise<void> {
  const { db, now } = work;
  const closure = await db
    .deleteFrom('accountClosures')
    .where('userId', '=', userId)
    .where('closesAt', '<=', now)
    .returningAll()
    .executeTakeFirst();
  if (!closure) return;

  const email = await readEmail(work, userId);
  for (const { practiceId } of await fileRequests(work, closure, { email, state: 'closed' })) {
    await mailAdmins(
      work,
      practiceId,
      'A client has closed their account and asked for their records to be erased.',
    );
  }
  await db
    .deleteFrom('reflections')
    .where((is) => is.and({ authorUserId: userId, shared: false }))
    .execute();
  await db.deleteFrom('formDrafts').where('authorUserId', '=', userId).execute();
  await db
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where((is) => is.and({ userId, role: 'client' }))
    .execute();
  await revokeTokens(platform, work, userId);

  // Someone who joined a team while they waited stops being a client, and keeps the account for their work.
  if (await readObstacle(work, userId)) return;
  await db
    .updateTable('users')
    .set({ email: `${userId}@closed.invalid` })
    .where('id', '=', userId)
    .execute();
  await forgetNameIfUnneeded(work, userId);
  await work.sendMail({
    to: email,
    subject: 'Your account is closed',
    text: 'Your account is closed, as you asked. Each practice will now erase your records, or keep them for only as long as the law requires.',
  });
}

/** Cancels as the client would, so that each session's own terms decide its refund. */
async function cancelSessions(platform: Platform, userId: string): Promise<void> {
  const holdings = await unscoped(platform, null, async (work) => {
    const memberships = await work.db
      .selectFrom('memberships')
      .innerJoin('accountClosures', 'accountClosures.userId', 'memberships.userId')
      .select('practiceId')
      .where('memberships.userId', '=', userId)
      .where((is) => is.and({ role: 'client', status: 'active' }))
      .where('closesAt', '<=', work.now)
      .execute();
    const practiceIds = memberships.map(({ practiceId }) => practiceId);
    return (await readHoldings(work, userId)).filter(({ practiceId }) => practiceIds.includes(practiceId));
  });
  for (const { practiceId, profileIds } of holdings) {
    await asMember(platform, { userId, practiceId }, async (scope) => {
      for (const { id } of await readBookingsAfter(scope, profileIds, scope.now))
        await requestCancellation(scope, id);
    });
  }
}

/** Both steps do nothing for a request that was undone, and nothing more when a crash repeats them. */
export const closureHandler = handleOutsideJob(closureJob, async (userId, platform) => {
  await cancelSessions(platform, userId);
  await unscoped(platform, null, (work) => closeAccount(platform, work, userId));
});
