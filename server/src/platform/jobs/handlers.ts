import type { Platform } from '../platform';
import { unscoped, type Work } from '../work';
import { type Job, mailJob } from './job';

export interface ClaimedJob<Payload = unknown> {
  id: string;
  practiceId: string | null;
  payload: Payload;
}

export interface JobHandler {
  name: string;
  run(platform: Platform, job: ClaimedJob): Promise<void>;
}

/** The job is deleted in the transaction that does its work, so it takes effect exactly once. */
export function handleJob<Payload>(
  job: Job<Payload>,
  handler: (work: Work, payload: Payload, platform: Platform) => Promise<void>,
): JobHandler {
  return {
    name: job.name,
    run: (platform, { id, practiceId, payload }) =>
      unscoped(platform, practiceId, async (work) => {
        const taken = await work.db
          .deleteFrom('jobs')
          .where('id', '=', id)
          .returning('id')
          .executeTakeFirst();
        if (taken) await handler(work, payload as Payload, platform);
      }),
  };
}

/** For slow work on something outside the database, which no transaction should wait for. A crash can repeat it. */
export function handleOutsideJob<Payload>(
  job: Job<Payload>,
  handler: (payload: Payload, platform: Platform) => Promise<void>,
): JobHandler {
  return {
    name: job.name,
    async run(platform, { id, payload }) {
      await handler(payload as Payload, platform);
      await platform.database.db.deleteFrom('jobs').where('id', '=', id).execute();
    },
  };
}

export const mailHandler = handleOutsideJob(mailJob, async (mail, { mailer, log }) => {
  try {
    await mailer.send(mail);
  } catch (error) {
    const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
    if (command !== 'RCPT TO' || responseCode < 500) throw error;
    log.warn({ responseCode }, 'the mail server refused a recipient for good');
  }
});
