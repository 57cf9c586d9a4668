import { randomInt } from 'node:crypto';
import { DAY, HOUR, MINUTE, msBetween, shift } from '@hypno/contract/time';
import { type Selectable, sql } from 'kysely';
import type { SigninCodes } from '../../generated/tables';
import { loggable } from '../platform/failures';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { unscoped, type Work } from '../platform/work';

const CODE_LIFE = 10 * MINUTE;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;
const WRONG_TRIES_PER_DAY = 15;

const tooMany = (message: string): Refusal => new Refusal(429, 'too_many', message);
const badCode = (message: string): Refusal => new Refusal(400, 'wrong_code', message, 'code');

/** The address's codes of the last day, newest first, under a lock so that parallel guesses are all counted. */
async function recentCodes({ db, now }: Work, email: string): Promise<Selectable<SigninCodes>[]> {
  await sql`select pg_advisory_xact_lock(hashtext(${email}))`.execute(db);
  return db
    .selectFrom('signinCodes')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', shift(now, -DAY))
    .orderBy('id', 'desc')
    .execute();
}

export async function mailCode(platform: Platform, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const { id } = await unscoped(platform, null, async (work) => {
    const lastHour = (await recentCodes(work, email)).filter(
      ({ createdAt }) => msBetween(createdAt, work.now) < HOUR,
    );
    if (lastHour.length >= CODES_PER_HOUR) {
      throw tooMany(
        `We send at most ${CODES_PER_HOUR} codes an hour. Use the latest one, or try again later.`,
      );
    }
    await work.db.deleteFrom('signinCodes').where('createdAt', '<', shift(work.now, -DAY)).execute();
    return work.db
      .insertInto('signinCodes')
      .values({ email, codeDigest: work.cipher.digest(email + code), createdAt: work.now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  // Not queued: someone is waiting for it, and should hear at once if it cannot come.
  try {
    await platform.mailer.send({
      to: email,
      subject: 'Your sign-in code',
      text: `Your code is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, you can ignore this email.`,
    });
  } catch (error) {
    platform.log.error(loggable(error), 'a sign-in code could not be mailed');
    await platform.database.db.deleteFrom('signinCodes').where('id', '=', id).execute();
    throw new Refusal(
      503,
      'mail_failed',
      'We could not send the email. Check the address, and try again in a minute.',
    );
  }
}

/** Uses up the address's latest code, or refuses. It has its own transaction, so that a wrong try stays counted. */
export async function spendCode(platform: Platform, email: string, code: string): Promise<void> {
  const refusal = await unscoped(platform, null, async (work) => {
    const codes = await recentCodes(work, email);
    if (codes.reduce((sum, { wrongTries }) => sum + wrongTries, 0) >= WRONG_TRIES_PER_DAY) {
      return tooMany(
        `There have been ${WRONG_TRIES_PER_DAY} wrong codes for this address today. Try again tomorrow.`,
      );
    }
    const [latest] = codes;
    if (!latest || latest.usedAt || msBetween(latest.createdAt, work.now) > CODE_LIFE) {
      return badCode('That code has expired. Ask for a new one.');
    }
    if (latest.wrongTries >= TRIES_PER_CODE)
      return tooMany(`A code allows ${TRIES_PER_CODE} tries. Ask for a new one.`);

    const right = latest.codeDigest === work.cipher.digest(email + code);
    await work.db
      .updateTable('signinCodes')
      .set(right ? { usedAt: work.now } : { wrongTries: latest.wrongTries + 1 })
      .where('id', '=', latest.id)
      .execute();
    return right ? undefined : badCode('That code is not right. Check the latest email from us.');
  });
  if (refusal) throw refusal;
}
