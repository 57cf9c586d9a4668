import { randomUUID } from 'node:crypto';
import { DAY, shift } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { addRecording, assignItem } from '../../testing/assignments';
import { arrangeBooking } from '../../testing/bookings';
import {
  addClient,
  addStaff,
  type Client,
  createPractice,
  type Person,
  signedIn,
} from '../../testing/people';
import { serverForFile } from '../../testing/per-file';
import { writeReflection, writeMessage } from '../../testing/writings';

const server = serverForFile();

async function askForDeletion(person: Person) {
  await person.post('/auth/code', { email: person.email });
  return person.request('POST', '/me/deletion', { code: await server.mailbox.nextCode(person.email) });
}

async function waitOutUndo() {
  server.clock.advance(14 * DAY);
  await server.runJobs();
}

async function closed(admin: Person, client: Client) {
  await askForDeletion(client);
  await waitOutUndo();
  return (await admin.get('/deletion-requests')).requests[0];
}

const rowsOf = (table: 'reflections' | 'bookings' | 'messages' | 'assignments', { profileId }: Client) =>
  server.db.selectFrom(table).selectAll().where('clientProfileId', '=', profileId).execute();

test('it lists what it affects, takes a fresh code, and can be undone', async () => {
  const admin = await createPractice(server);
  const guardian = await addClient(server, admin, { child: { name: 'Kit', dateOfBirth: '2020-03-01' } });
  await arrangeBooking(server, guardian, { start: shift(server.clock.now(), 2 * DAY) });
  const later = await arrangeBooking(server, guardian, { start: shift(server.clock.now(), 20 * DAY) });
  expect(await guardian.get('/me/deletion')).toEqual({
    closesAt: null,
    obstacle: null,
    practices: [
      {
        practiceName: 'Sample Practice',
        children: ['Kit'],
        bookings: [later.start],
        credits: 0,
        refunds: [],
      },
    ],
  });
  expect((await guardian.request('POST', '/me/deletion', { code: '123456' })).body.code).toBe('wrong_code');

  await askForDeletion(guardian);
  const [request] = (await admin.get('/deletion-requests')).requests;
  expect(request).toMatchObject({ state: 'waiting', clientNames: ['Kit'] });
  expect((await admin.request('POST', `/deletion-requests/${request.id}/erase`)).body.code).toBe(
    'can_be_undone',
  );

  server.clock.advance(13 * DAY);
  await guardian.delete('/me/deletion');
  await waitOutUndo();
  expect((await guardian.get('/me/deletion')).closesAt).toBeNull();
  expect((await guardian.get(`/bookings/${later.id}`)).status).toBe('confirmed');
  expect((await admin.get('/deletion-requests')).requests).toEqual([]);
});

test('after 14 days the account closes, private reflections go and sessions are cancelled', async () => {
  const admin = await createPractice(server);
  const client = await addClient(server, admin);
  await arrangeBooking(server, client, { start: shift(server.clock.now(), 20 * DAY) });
  await writeReflection(server, client, 'Only for me');
  const sharedId = await writeReflection(server, client, 'For Dana', { shared: true });

  expect(await closed(admin, client)).toMatchObject({ state: 'closed', email: client.email });
  expect((await client.request('GET', '/me')).status).toBe(401);
  expect(await rowsOf('reflections', client)).toMatchObject([{ id: sharedId }]);
  expect(await rowsOf('bookings', client)).toMatchObject([{ status: 'cancelled' }]);
  await server.mailbox.next(client.email, /account is closed/);
  await server.mailbox.next(admin.email, /deletion request/);

  const afresh = await (await signedIn(server, client.email)).get('/me');
  expect(afresh.practices).toEqual([]);
  expect(afresh.user.id).not.toBe(client.userId);
});

test('an admin erases her own practice’s records, files included, and no other’s', async () => {
  const [admin, otherAdmin] = [await createPractice(server), await createPractice(server)];
  const client = await addClient(server, admin);
  const elsewhere = await addClient(server, otherAdmin, { email: client.email });
  const colleague = await addStaff(server, admin, 'practitioner');
  const recording = await addRecording(admin, 2, { clientProfileId: client.profileId });
  await assignItem(admin, client, recording);
  await arrangeBooking(server, client, { status: 'completed' });
  await writeMessage(client, 'Hello');
  await writeMessage(elsewhere, 'Hello');

  const { id } = await closed(admin, client);
  expect((await colleague.request('POST', `/deletion-requests/${id}/erase`)).status).toBe(403);
  expect((await otherAdmin.request('POST', `/deletion-requests/${id}/erase`)).status).toBe(404);
  await admin.post(`/deletion-requests/${id}/erase`);
  await admin.post(`/deletion-requests/${id}/erase`);

  for (const table of ['bookings', 'messages', 'assignments'] as const)
    expect(await rowsOf(table, client)).toEqual([]);
  expect(
    await server.db.selectFrom('media').select('key').where('practiceId', '=', admin.practiceId).execute(),
  ).toEqual([]);
  expect((await admin.get('/deletion-requests')).requests).toMatchObject([
    { state: 'erased', clientNames: [], email: null },
  ]);
  expect(await rowsOf('messages', elsewhere)).toHaveLength(1);

  const [second] = (await otherAdmin.get('/deletion-requests')).requests;
  await otherAdmin.post(`/deletion-requests/${second.id}/erase`);
  const user = await server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', client.userId)
    .executeTakeFirst();
  expect(user).toMatchObject({ displayName: '', email: expect.stringMatching(/\.invalid$/) });
});

test('records that must be kept, or on which a refund is owed, cannot be erased yet', async () => {
  const admin = await createPractice(server);
  const client = await addClient(server, admin);
  const { id: bookingId } = await arrangeBooking(server, client, { status: 'cancelled' });
  const { id } = await closed(admin, client);
  const erase = async () => (await admin.request('POST', `/deletion-requests/${id}/erase`)).body;
  await server.mailbox.next(admin.email, /deletion request/);

  expect(
    (await admin.request('POST', `/deletion-requests/${id}/keep`, { keepUntil: '2001-01-01' })).status,
  ).toBe(400);
  await admin.post(`/deletion-requests/${id}/keep`, {
    keepUntil: shift(server.clock.now(), 5 * DAY).slice(0, 10),
  });
  expect((await erase()).code).toBe('being_kept');
  await waitOutUndo();
  expect((await server.mailbox.next(admin.email, /deletion request/)).text).toContain('has come');

  const refund = {
    kind: 'refund',
    provider: 'direct',
    providerRef: randomUUID(),
    amountMinor: 3000,
    currency: 'GBP',
  } as const;
  const owed = { ...refund, bookingId, practiceId: client.practiceId, clientProfileId: client.profileId };
  await server.db.insertInto('payments').values(owed).execute();
  expect((await erase()).code).toBe('refund_unsent');
  await server.db
    .updateTable('payments')
    .set({ status: 'succeeded' })
    .where('bookingId', '=', bookingId)
    .execute();
  expect(await erase()).toEqual({ ok: true });
});

test('a child who turns 18 before the guardian’s account closes keeps their records', async () => {
  server.clock.set('2030-03-01T12:00:00Z');
  const admin = await createPractice(server);
  const guardian = await addClient(server, admin, { child: { name: 'Kit', dateOfBirth: '2012-03-05' } });
  expect(await closed(admin, guardian)).toBeUndefined();
  expect(
    await server.db
      .selectFrom('clientProfiles')
      .select('name')
      .where('id', '=', guardian.profileId)
      .execute(),
  ).toEqual([{ name: 'Kit' }]);
});

test('staff are told to leave their team first', async () => {
  const { status, body } = await askForDeletion(await createPractice(server));
  expect([status, body.code]).toEqual([409, 'on_a_team']);
});
