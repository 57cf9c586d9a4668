import { DONE, doneSchema, idParams } from '@hypno/contract/fields';
import { deletionRequestSchema, keepRecordsSchema } from '@hypno/contract/settings/schemas';
import type { Day } from '@hypno/contract/time';
import { type Selectable, sql } from 'kysely';
import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import type { DeletionRequests } from '../../generated/tables';
import { dayIn } from '../clients/birth-dates';
import type { Api } from '../platform/http/api';
import { handleJob } from '../platform/jobs/handlers';
import { defineJob } from '../platform/jobs/job';
import { eraseFiles } from '../platform/media/files';
import { conflict, invalid, notFound } from '../platform/refusal';
import type { Account } from '../platform/scope';
import { mailAdmins } from './admins';
import { forgetNameIfUnneeded } from './closure';
import { readUnsentRefunds } from './closure-effects';

type OpenRequest = Selectable<DeletionRequests> & { timezone: string };

const keepingEndsJob = defineJob<string>('keeping ends');

export const keepingEndsHandler = handleJob(keepingEndsJob, async (work, id) => {
  const request = await work.db
    .selectFrom('deletionRequests')
    .select('practiceId')
    .where((is) => is.and({ id, state: 'kept' }))
    .executeTakeFirst();
  if (request)
    await mailAdmins(
      work,
      request.practiceId,
      'The date until which you were keeping a former client’s records has come.',
    );
});

/** These routes run outside row security, since an admin erases records that she may never read. */
async function lockRequest({ db, practiceId }: Account, id: string): Promise<OpenRequest> {
  const request = await db
    .selectFrom('deletionRequests')
    .innerJoin('practices', 'practices.id', 'deletionRequests.practiceId')
    .selectAll('deletionRequests')
    .select('timezone')
    .where('deletionRequests.id', '=', id)
    .where('practiceId', '=', practiceId)
    .forUpdate('deletionRequests')
    .executeTakeFirstOrThrow(() => notFound('that request'));
  if (request.state === 'waiting') throw conflict('can_be_undone', 'The client can still undo this request.');
  return request;
}

async function eraseProfile(
  account: Account,
  { practiceId, userId }: OpenRequest,
  id: string,
): Promise<void> {
  const { db } = account;
  const ownRecordings = await db
    .selectFrom('contentItems')
    .select('mediaKey')
    .where('clientProfileId', '=', id)
    .execute();
  // A young person who has since taken the profile over keeps it.
  const erased = await db
    .deleteFrom('clientProfiles')
    .where((is) => is.and({ id, managedByUserId: userId }))
    .returning('id')
    .executeTakeFirst();
  if (!erased) return;
  await eraseFiles(
    account,
    ownRecordings.flatMap(({ mediaKey }) => mediaKey ?? []),
  );
  await db
    .insertInto('auditLog')
    .values({
      practiceId,
      userId: account.userId,
      clientProfileId: id,
      action: 'change',
      record: 'all records (erased)',
    })
    .execute();
}

async function erase(account: Account, request: OpenRequest): Promise<void> {
  const { db, now } = account;
  const { id, practiceId, userId, email, clientProfileIds, keepUntil } = request;
  if (request.state === 'erased') return;
  if (keepUntil && keepUntil > dayIn(request.timezone, now)) {
    throw conflict('being_kept', `These records are being kept until ${keepUntil}. Change that date first.`);
  }
  if ((await readUnsentRefunds(account, clientProfileIds)).length > 0) {
    throw conflict(
      'refund_unsent',
      'This client is still owed a refund. Send it, and mark it as sent, first.',
    );
  }
  for (const profileId of clientProfileIds) await eraseProfile(account, request, profileId);
  await db
    .deleteFrom('invitations')
    .where('email', '=', email)
    .where((is) => is.and({ practiceId, role: 'client' }))
    .where('createdAt', '<', request.closesAt)
    .execute();
  await db
    .updateTable('deletionRequests')
    .set({ state: 'erased', erasedAt: now, email: null })
    .where('id', '=', id)
    .execute();
  await forgetNameIfUnneeded(account, userId);
  for (const topic of ['settings', 'clients', 'booking', 'messages'] as const)
    account.announce(topic, 'everyone');
}

async function keep(account: Account, { id, state, timezone }: OpenRequest, keepUntil: Day): Promise<void> {
  if (state === 'erased') throw conflict('erased', 'These records have already been erased.');
  if (keepUntil < dayIn(timezone, account.now)) throw invalid('Choose today or a later date.', 'keepUntil');
  await account.db
    .updateTable('deletionRequests')
    .set({ state: 'kept', keepUntil })
    .where('id', '=', id)
    .execute();
  const at = new Date(
    Temporal.PlainDate.from(keepUntil).toZonedDateTime(timezone).epochMilliseconds,
  ).toISOString();
  await account.schedule(keepingEndsJob, id, { at, key: id });
  account.announce('settings', [account.userId]);
}

export function erasureRoutes(app: Api): void {
  const config = { access: 'admin' } as const;
  const response = { 200: doneSchema };

  app.get(
    '/deletion-requests',
    { config, schema: { response: { 200: z.object({ requests: z.array(deletionRequestSchema) }) } } },
    (request) =>
      request.scoped(async ({ db }) => ({
        requests: await db
          .selectFrom('deletionRequests')
          .selectAll()
          .select(
            sql<string[]>`array(
              select name from client_profiles
              where id = any (client_profile_ids) and managed_by_user_id = user_id order by has_guardian, name)`.as(
              'clientNames',
            ),
          )
          .orderBy(sql`state = 'erased'`)
          .orderBy('requestedAt', 'desc')
          .execute(),
      })),
  );

  app.post('/deletion-requests/:id/erase', { config, schema: { params: idParams, response } }, (request) =>
    request.account(async (account) => {
      await erase(account, await lockRequest(account, request.params.id));
      return DONE;
    }),
  );

  app.post(
    '/deletion-requests/:id/keep',
    { config, schema: { params: idParams, body: keepRecordsSchema, response } },
    (request) =>
      request.account(async (account) => {
        await keep(account, await lockRequest(account, request.params.id), request.body.keepUntil);
        return DONE;
      }),
  );
}
