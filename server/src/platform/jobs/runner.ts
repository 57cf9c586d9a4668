import { HOUR, MINUTE, SECOND, shift } from '@hypno/contract/time';
import { Mutex } from 'async-mutex';
import { loggable } from '../failures';
import type { Platform } from '../platform';
import type { JobHandler } from './handlers';

/** How long a claimed job is left to its server before another may take it. */
const LEASE = 2 * MINUTE;

export interface JobRunner {
  /** Resolves when no job is due. */
  drain(): Promise<void>;
  wake(): void;
  stop(): Promise<void>;
}

export function startJobRunner(platform: Platform, handlers: JobHandler[]): JobRunner {
  const {
    database: { db },
    clock,
    cipher,
    log,
  } = platform;
  const handlerOf = new Map(handlers.map((handler) => [handler.name, handler]));
  const turns = new Mutex();
  let stopped = false;

  async function runNext(): Promise<boolean> {
    const now = clock.now();
    const due = db.selectFrom('jobs').select('id').where('runAt', '<=', now).orderBy('runAt').limit(1);
    const job = await db
      .updateTable('jobs')
      .set((row) => ({ runAt: shift(now, LEASE), attempts: row('attempts', '+', 1) }))
      .where('id', '=', due.forUpdate().skipLocked())
      .returningAll()
      .executeTakeFirst();
    if (!job) return false;
    try {
      const handler = handlerOf.get(job.name);
      if (!handler) throw new Error('No feature handles this job.');
      const { payload } = JSON.parse(cipher.decrypt(job.payload)) as { payload: unknown };
      await handler.run(platform, { ...job, payload });
    } catch (error) {
      log.error({ job: job.name, ...loggable(error) }, 'a job failed and will be retried');
      const runAt = shift(clock.now(), Math.min(HOUR, 2 ** job.attempts * SECOND));
      await db.updateTable('jobs').set({ runAt }).where('id', '=', job.id).execute();
    }
    return true;
  }

  const drain = (): Promise<void> =>
    turns.runExclusive(async () => {
      let more = true;
      while (more && !stopped) more = await runNext();
    });

  const wake = (): void => {
    if (!turns.isLocked()) drain().catch((error: unknown) => log.error(loggable(error), 'jobs are waiting'));
  };
  const timer = setInterval(wake, SECOND);

  return {
    drain,
    wake,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await turns.waitForUnlock();
    },
  };
}
