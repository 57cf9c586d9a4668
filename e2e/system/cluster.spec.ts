import { untilMediaFlows } from '../../bench/support/call-measures';
import { seated } from '../../server/testing/call';
import { newEmail } from '../../server/testing/people';
import { expectVideoAndSound } from '../support/call';
import { expect, test } from './support/fixtures';
import type { Installation } from './support/installation';
import { runMainJob } from './support/main-job';
import { queryOnce } from './support/postgres';
import { at, openPractice } from './support/practice';

/** Two servers that share nothing but the database and the store. */
const twoServers = (installation: Installation) =>
  Promise.all([
    installation.serve(),
    installation.serve({ settings: { DATA_DIR: `${installation.folder}/other` } }),
  ]);

test('the main job runs across two servers, and the call outlives each of them', async ({
  install,
  postgres,
  s3,
  browser,
}) => {
  test.setTimeout(420_000);
  const installation = await install({ DATABASE_URL: postgres.url, ...s3.settings });
  const [hers, his] = await twoServers(installation);
  const practice = await openPractice(hers.url, installation.mailbox);
  const seatHolders = async () =>
    (await queryOnce(postgres.url, 'select socket_id from call_seats where socket_id is not null')).map(
      (seat) => seat.socket_id,
    );

  await runMainJob(browser, { ...practice, client: at(his.url, practice.client) }, async (pages) => {
    for (const server of [hers, his]) {
      const before = await seatHolders();
      await server.kill();
      await untilMediaFlows(pages);
      await server.start();
      await expect.poll(seatHolders, { timeout: 60_000 }).not.toEqual(expect.arrayContaining(before));
      await expect.poll(seatHolders).toHaveLength(2);
      await expectVideoAndSound(...pages);
    }
  });
});

test('two servers run each job once, and reach each other again after the database restarts', async ({
  install,
  postgres,
}) => {
  const installation = await install({ DATABASE_URL: postgres.url });
  const servers = await twoServers(installation);
  const { practitioner, client, bookSoon } = await openPractice(servers[0].url, installation.mailbox);
  const booking = await bookSoon();

  const invited = Array.from({ length: 30 }, newEmail);
  await Promise.all(
    invited.map((email, index) => at(servers[index % 2]!.url, practitioner).post('/invitations', { email })),
  );
  await expect
    .poll(() => queryOnce(postgres.url, `select from jobs where name = 'mail'`), { timeout: 60_000 })
    .toEqual([]);
  expect(invited.map((email) => installation.mailbox.to(email).length)).toEqual(invited.map(() => 1));

  const elsewhere = at(servers[1].url, client);
  const watchers = await Promise.all([practitioner.connect(), elsewhere.connect()]);
  await postgres.restart();
  // They may have missed events, so they are made to reconnect and refetch.
  await expect.poll(() => watchers.filter(({ connected }) => connected)).toEqual([]);

  const [dana, sam] = [await seated(practitioner, booking.id), await seated(elsewhere, booking.id)];
  const offer = {
    kind: 'offer',
    link: 'link',
    round: 1,
    sdp: Array.from({ length: 1000 }, () => crypto.randomUUID()).join(),
  };
  await dana.send('call:signal', offer);
  await expect.poll(() => sam.heard('call:signal')).toEqual([offer]);
  const attachments = await queryOnce(postgres.url, 'select payload from socket_attachments');
  expect(attachments.map(({ payload }) => payload.includes(offer.sdp.slice(0, 36)))).toEqual([false]);

  await at(servers[0].url, client).post('/auth/signout', {});
  await expect.poll(() => sam.socket.connected).toBe(false);
  dana.socket.close();
});
