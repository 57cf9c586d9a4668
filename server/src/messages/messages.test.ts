import { randomUUID } from 'node:crypto';
import { MINUTE } from '@hypno/contract/time';
import { expect, it } from 'vitest';
import { addClient, addStaff, createPractice, type Person } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

async function pair(details?: Parameters<typeof addClient>[2]) {
  const owner = await createPractice(server);
  const practitioner = await addStaff(server, owner, 'practitioner');
  const client = await addClient(server, practitioner, details);
  const conversationId: string = (await client.get(`/conversations/${client.profileId}`)).conversation.id;
  const send = (sender: Person, body: string) =>
    sender.post('/messages', { id: randomUUID(), conversationId, body });
  const readUpTo = async (reader: Person, position: number) => {
    const socket = await reader.connect();
    await socket.emitWithAck('message:read', { conversationId, position });
    socket.close();
  };
  return { owner, practitioner, client, conversationId, send, readUpTo };
}

it('delivers a message once, exactly as written, and reports when it is read', async () => {
  const { practitioner, client, conversationId, readUpTo } = await pair();
  const [sender, recipient] = await Promise.all([client.connect(), practitioner.connect()]);
  const message = { id: randomUUID(), conversationId, body: ' <b>Zoë</b> مرحبا 👩‍👧\n\u0000' };
  const replies = await Promise.all([1, 2].map(() => sender.emitWithAck('message:send', message)));
  expect(replies).toMatchObject([1, 2].map(() => ({ ok: true, data: { ...message, position: 1 } })));
  expect(await practitioner.get('/messages/unread')).toEqual({ unread: 1 });

  await readUpTo(client, 1);
  expect((await practitioner.get('/conversations')).conversations).toMatchObject([
    { partnerName: 'Sam Okafor', unread: 1 },
  ]);
  await readUpTo(practitioner, 1);
  const place = { conversationId, position: 1 };
  for (const socket of [sender, recipient]) {
    await expect
      .poll(() => socket.heard)
      .toEqual([
        ['message:new', place],
        ['message:read', place],
      ]);
    socket.close();
  }
  expect((await client.get(`/conversations/${conversationId}`)).messages).toMatchObject([
    { ...message, readAt: expect.any(String) },
  ]);
});

it('takes 4,000 characters, counting an emoji as one, and refuses more or none', async () => {
  const { client, send } = await pair();
  expect((await send(client, '🌙'.repeat(4000))).position).toBe(1);
  await expect(send(client, 'a'.repeat(4001))).rejects.toThrow('up to 4,000 characters');
  await expect(send(client, ' \n')).rejects.toThrow('Write a message first');
});

it('gives messages sent at once an order without gaps, and pages back through them', async () => {
  const { practitioner, client, conversationId, send } = await pair();
  await Promise.all(
    Array.from({ length: 45 }, (_, index) => send(index % 2 ? client : practitioner, `${index}`)),
  );
  const newest = (await client.get(`/conversations/${conversationId}`)).messages;
  const older = (await client.get(`/conversations/${conversationId}?before=${newest[0].position}`)).messages;
  expect(newest).toHaveLength(40);
  expect([...older, ...newest].map(({ position }) => position)).toEqual(
    Array.from({ length: 45 }, (_, index) => index + 1),
  );
});

it('stays with its pair when the client moves to another practitioner, even an admin', async () => {
  const { owner, practitioner, client, conversationId, send } = await pair();
  await send(client, 'Between us');
  expect((await owner.request('GET', `/conversations/${client.profileId}`)).status).toBe(404);

  const profile = server.db.updateTable('clientProfiles').where('id', '=', client.profileId);
  await profile.set({ practitionerId: owner.userId }).execute();
  await profile.set({ historyShared: true }).execute();
  expect((await owner.get(`/conversations/${client.profileId}`)).messages).toEqual([]);
  await expect(send(owner, 'Hello')).rejects.toMatchObject({ status: 404 });
  await expect(send(client, 'Still there?')).rejects.toMatchObject({ code: 'conversation_closed' });
  expect((await practitioner.get(`/conversations/${conversationId}`)).messages).toHaveLength(1);
  expect((await client.get('/conversations')).conversations).toMatchObject([
    { partnerName: 'Priya Nair', open: false },
    { partnerName: 'Dana Whitlock', open: true },
  ]);
});

it('keeps a guardian’s messages from the young person who takes the profile over', async () => {
  const { practitioner, client, conversationId, send } = await pair({
    child: { name: 'Maya', dateOfBirth: '2015-03-01' },
  });
  await send(client, 'About Maya');
  expect((await practitioner.get('/conversations')).conversations).toMatchObject([
    { partnerName: 'Maya', aside: 'Sam Okafor' },
  ]);
  const maya = await addClient(server, practitioner);
  await server.db
    .updateTable('clientProfiles')
    .set({ managedByUserId: maya.userId, hasGuardian: false })
    .where('id', '=', client.profileId)
    .execute();

  expect((await maya.get(`/conversations/${client.profileId}`)).messages).toEqual([]);
  expect((await maya.request('GET', `/conversations/${conversationId}`)).status).toBe(404);
});

it('mails once, in neutral words, about messages left unread, and not about one that was read', async () => {
  const { practitioner, client, send, readUpTo } = await pair();
  const noticesAfterWaiting = async () => {
    server.clock.advance(16 * MINUTE);
    await server.runJobs();
    return server.mailbox.to(client.email).filter(({ subject }) => subject === 'You have a new message');
  };
  await send(practitioner, 'How did you sleep?');
  await readUpTo(client, 1);
  expect(await noticesAfterWaiting()).toEqual([]);

  await send(practitioner, 'How did you sleep?');
  await noticesAfterWaiting();
  await send(practitioner, 'No hurry');
  const notices = await noticesAfterWaiting();
  expect(notices).toHaveLength(1);
  expect(notices[0]!.text).not.toMatch(/sleep|Priya|Sam/);
});
