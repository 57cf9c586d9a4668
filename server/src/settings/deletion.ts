import { DONE, doneSchema } from '@hypno/contract/fields';
import { DELETION_UNDO_DAYS } from '@hypno/contract/settings/limits';
import { type Deletion, deletionSchema, newDeletionSchema } from '@hypno/contract/settings/schemas';
import { DAY, type Instant, msBetween, shift } from '@hypno/contract/time';
import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import { conflict } from '../platform/refusal';
import type { Account } from '../platform/scope';
import { spendCode } from '../signin/codes';
import { readAdmins } from './admins';
import { closureJob, fileRequests, readEmail, withdrawRequests } from './closure';
import { readEffects, readHoldings, readObstacle } from './closure-effects';

const endOfUndo = ({ now }: Account): Instant => shift(now, DELETION_UNDO_DAYS * DAY);

async function readDeletion(account: Account): Promise<Deletion> {
  const { db, userId } = account;
  const closure = await db
    .selectFrom('accountClosures')
    .select('closesAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const practices = [];
  for (const holding of await readHoldings(account, userId)) {
    practices.push(await readEffects(account, holding, closure?.closesAt ?? endOfUndo(account)));
  }
  return { closesAt: closure?.closesAt ?? null, obstacle: await readObstacle(account, userId), practices };
}

async function announceChange(account: Account): Promise<void> {
  for (const { practiceId } of await readHoldings(account, account.userId)) {
    const adminIds = (await readAdmins(account, practiceId)).map(({ id }) => id);
    account.inPractice(practiceId).announce('settings', [account.userId, ...adminIds]);
  }
}

async function requestDeletion(account: Account, email: string): Promise<void> {
  const { db, userId, now, config } = account;
  const closure = await db
    .insertInto('accountClosures')
    .values({ userId, requestedAt: now, closesAt: endOfUndo(account) })
    .onConflict((asked) => asked.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!closure) return;
  await fileRequests(account, closure, { email, state: 'waiting' });
  await account.schedule(closureJob, userId, { at: closure.closesAt, key: userId });
  await announceChange(account);
  await account.sendMail({
    to: email,
    subject: 'We have your request to close your account',
    text: `Your account will close in ${DELETION_UNDO_DAYS} days. Until then you can change your mind here:\n${config.publicUrl}/app/settings/deletion`,
  });
}

async function undoDeletion(account: Account): Promise<void> {
  const { db, userId, now } = account;
  const closure = await db
    .deleteFrom('accountClosures')
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (closure && msBetween(now, closure.closesAt) <= 0) {
    throw conflict('too_late', `The ${DELETION_UNDO_DAYS} days in which you could undo this have passed.`);
  }
  await withdrawRequests(account, userId);
  await announceChange(account);
}

export function deletionRoutes(app: Api, platform: Platform): void {
  const config = { access: 'user' } as const;
  const response = { 200: doneSchema };

  app.get('/me/deletion', { config, schema: { response: { 200: deletionSchema } } }, (request) =>
    request.account(readDeletion),
  );

  app.post('/me/deletion', { config, schema: { body: newDeletionSchema, response } }, async (request) => {
    const email = await request.account(async (account) => {
      const obstacle = await readObstacle(account, account.userId);
      if (obstacle) throw conflict('on_a_team', obstacle);
      return readEmail(account, account.userId);
    });
    await spendCode(platform, email, request.body.code);
    await request.account((account) => requestDeletion(account, email));
    return DONE;
  });

  app.delete('/me/deletion', { config, schema: { response } }, async (request) => {
    await request.account(undoDeletion);
    return DONE;
  });
}
