import type { Instant } from '@hypno/contract/time';
import type { Topic } from '@hypno/contract/topics';
import { CompiledQuery, sql } from 'kysely';
import type { Cipher } from './cipher';
import type { Config } from './config';
import type { Db } from './database/database';
import { loggable } from './failures';
import { type Job, mailJob } from './jobs/job';
import type { Mail } from './mail';
import type { Platform } from './platform';
import { memberRoom, practiceRoom } from './realtime/sockets';

/** One transaction. Do nothing slow in it: the embedded database runs one at a time. */
export interface Work {
  db: Db;
  now: Instant;
  cipher: Cipher;
  config: Config;
  afterCommit(action: () => unknown): void;
  /** Once committed, tells these people's devices, or the whole practice's, to refetch a topic. */
  announce(topic: Topic, userIds: string[] | 'everyone'): void;
  /** Stored with this transaction. A job with the same `key` is replaced. */
  schedule<Payload>(
    job: Job<Payload>,
    payload: Payload,
    when?: { at?: Instant; key?: string },
  ): Promise<void>;
  /** Queued with this transaction, and retried through an outage. */
  sendMail(mail: Mail): Promise<void>;
}

/**
 * Runs `body` in a transaction that begins with `opening`, sent in one round trip with BEGIN.
 * `body` gets the opening's row, and makes its Work once it knows the practice.
 */
export async function transact<Row, Result>(
  platform: Platform,
  opening: (now: Instant) => string,
  body: (row: Row, workIn: (practiceId: string | null) => Work) => Promise<Result>,
): Promise<Result> {
  const { cipher, config, io, log } = platform;
  const committed: (() => unknown)[] = [];

  const result = await platform.database.db.connection().execute(async (db) => {
    const now = platform.clock.now();
    const workIn = (practiceId: string | null): Work => {
      const schedule: Work['schedule'] = async ({ name }, payload, { at = now, key = null } = {}) => {
        const sealed = cipher.encrypt(JSON.stringify({ payload }));
        await sql`select schedule_job(${name}, ${practiceId}, ${key}, ${sealed}, ${at})`.execute(db);
        if (Date.parse(at) <= Date.parse(now)) committed.push(platform.wakeJobs);
      };
      return {
        db,
        now,
        cipher,
        config,
        schedule,
        sendMail: (mail) => schedule(mailJob, mail),
        afterCommit: (action) => void committed.push(action),
        announce(topic, userIds) {
          // With no rooms named, Socket.IO would tell everybody.
          if (!practiceId || userIds.length === 0) return;
          const rooms =
            userIds === 'everyone'
              ? practiceRoom(practiceId)
              : userIds.map((id) => memberRoom(practiceId, id));
          committed.push(() => io.to(rooms).emit('changed', { topic }));
        },
      };
    };

    try {
      const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(`begin; ${opening(now)}`));
      const value = await body(rows[0] as Row, workIn);
      const ending = await db.executeQuery<{ command: string }>(CompiledQuery.raw('commit'));
      if (ending.rows[0]?.command === 'ROLLBACK')
        throw new Error('A failed query was caught inside a transaction.');
      return value;
    } catch (error) {
      // If this fails too, the connection is gone and has taken the transaction with it.
      await db.executeQuery(CompiledQuery.raw('rollback')).catch(() => {});
      throw error;
    }
  });

  for (const action of committed) {
    await (async () => action())().catch((error: unknown) => log.error(loggable(error), 'after commit'));
  }
  return result;
}

/** A transaction outside row security: for sign-in, jobs and accounts, which act for no one member. */
export function unscoped<Result>(
  platform: Platform,
  practiceId: string | null,
  body: (work: Work) => Promise<Result>,
): Promise<Result> {
  return transact(
    platform,
    (now) => `select set_config('scope.now', '${now}', true)`,
    (_, workIn) => body(workIn(practiceId)),
  );
}
