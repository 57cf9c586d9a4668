import { HOUR, MINUTE, shift } from '@hypno/contract/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addClient, addStaff, createPractice, newEmail } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';
import { TEST_SECRET_KEY } from '../../testing/test-server';
import { createCipher } from './cipher';
import { claimInstallation } from './database/installation';
import { handleJob } from './jobs/handlers';
import { defineJob } from './jobs/job';
import { asMember } from './scope';
import { unscoped } from './work';

const job = defineJob<string>('sample');
const runs: string[] = [];
const sampleHandler = handleJob(job, async (_, payload) => {
  runs.push(payload);
  if (payload === 'fails once' && runs.filter((run) => run === payload).length === 1)
    throw new Error('Once.');
});
const server = serverForFile({ logLevel: 'silent' }, { extraFeatures: [{ jobs: [sampleHandler] }] });

test('every table is under row security, and every view runs with its caller’s rights', async () => {
  const { rows } = await sql`
    select relname from pg_class where relnamespace = 'public'::regnamespace and case relkind
      when 'r' then not relrowsecurity
      when 'v' then not coalesce(reloptions && '{security_invoker=true,security_invoker=on}', false)
      when 'm' then true end`.execute(server.db);
  expect(rows).toEqual([]);
});

test('a query with no filter of its own still reaches only the caller’s records', async () => {
  const owner = await createPractice(server);
  const colleague = await addStaff(server, owner, 'practitioner');
  const [first, second] = [await addClient(server, owner), await addClient(server, colleague)];
  await addClient(server, await createPractice(server));
  const profilesSeenBy = (person) =>
    asMember(server.platform, person, async ({ db }) => {
      expect(await db.selectFrom('tokens').selectAll().execute()).toEqual([]);
      const rows = await db.selectFrom('clientProfiles').select('id').execute();
      return new Set(rows.map(({ id }) => id));
    });
  expect(await profilesSeenBy(first)).toEqual(new Set([first.profileId]));
  expect(await profilesSeenBy(colleague)).toEqual(new Set([second.profileId]));
  expect(await profilesSeenBy(owner)).toEqual(new Set([first.profileId, second.profileId]));
});

test('not even the database’s owner can change the audit log', async () => {
  await expect(server.db.deleteFrom('auditLog').execute()).rejects.toThrow(/append-only/);
  await expect(server.db.updateTable('auditLog').set({ action: 'read' }).execute()).rejects.toThrow(
    /append-only/,
  );
});

test('a wrong key, or a demo on real records, stops the start', async () => {
  await expect(claimInstallation(server.db, 'real', createCipher(['another']))).rejects.toThrow(/SECRET_KEY/);
  await expect(claimInstallation(server.db, 'demo', createCipher([TEST_SECRET_KEY]))).rejects.toThrow(
    /real practice/,
  );
});

test('a job runs once, at its time; its key replaces it; a failure is retried', async () => {
  await unscoped(server.platform, null, async ({ schedule, now }) => {
    await schedule(job, 'replaced', { key: 'one', at: shift(now, MINUTE) });
    await schedule(job, 'fails once', { key: 'one', at: shift(now, HOUR) });
  });
  const runsAfter = async (ms) => {
    server.clock.advance(ms);
    await server.runJobs();
    return runs;
  };
  expect(await runsAfter(30 * MINUTE)).toEqual([]);
  await runsAfter(HOUR);
  await runsAfter(HOUR);
  expect(await runsAfter(HOUR)).toEqual(['fails once', 'fails once']);
});

test('work that fails sends no mail', async () => {
  const to = newEmail();
  const send = (subject, fail) =>
    unscoped(server.platform, null, async ({ sendMail }) => {
      await sendMail({ to, subject, text: '' });
      if (fail) throw new Error('Stopped.');
    });
  await expect(send('Undone', true)).rejects.toThrow('Stopped.');
  await send('Done', false);
  await server.runJobs();
  expect(server.mailbox.to(to).map(({ subject }) => subject)).toEqual(['Done']);
});
