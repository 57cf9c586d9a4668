import { DAY, shift } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { arrangeBooking } from '../../testing/bookings';
import { addClient, addStaff, createPractice, newEmail, signedIn } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();
const inDays = (days: number) => shift(server.clock.now(), days * DAY);

async function twoPractitioners() {
  const owner = await createPractice(server);
  const priya = await addStaff(server, owner, 'practitioner');
  return { owner, priya, client: await addClient(server, priya) };
}

test('the team lists staff with their roles, which an admin changes', async () => {
  const { owner, priya } = await twoPractitioners();
  await expect(priya.put(`/team/${priya.userId}/roles`, { roles: ['admin'] })).rejects.toThrow('403');
  await owner.put(`/team/${priya.userId}/roles`, { roles: ['admin', 'practitioner'] });
  await priya.put(`/team/${owner.userId}/roles`, { roles: ['practitioner'] });
  expect((await priya.get('/team')).team).toMatchObject([
    { name: 'Dana Whitlock', roles: ['practitioner'], clientCount: 0 },
    { name: 'Priya Nair', roles: ['practitioner', 'admin'], clientCount: 1 },
  ]);
  await expect(owner.get('/team')).rejects.toThrow('403');
});

test('a client cannot be given a staff role without an invitation', async () => {
  const { owner, client } = await twoPractitioners();
  await expect(owner.put(`/team/${client.userId}/roles`, { roles: ['admin'] })).rejects.toThrow('404');
});

test('the last admin stays, even when two remove each other at once', async () => {
  const owner = await createPractice(server);
  await expect(owner.delete(`/team/${owner.userId}`)).rejects.toThrow('A practice needs an admin');
  await expect(owner.put(`/team/${owner.userId}/roles`, { roles: ['practitioner'] })).rejects.toThrow('409');

  const other = await addStaff(server, owner, 'admin');
  const results = await Promise.allSettled([
    owner.delete(`/team/${other.userId}`),
    other.delete(`/team/${owner.userId}`),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('an admin can step down while another remains', async () => {
  const owner = await createPractice(server);
  const other = await addStaff(server, owner, 'admin');
  await owner.put(`/team/${owner.userId}/roles`, { roles: ['practitioner'] });
  expect((await owner.get('/me')).roles).toEqual(['practitioner']);
  await other.put(`/team/${owner.userId}/roles`, { roles: ['admin'] });
  await other.delete(`/team/${other.userId}`);
  expect((await owner.get('/team')).team).toMatchObject([{ id: owner.userId, roles: ['admin'] }]);
});

test('a practitioner leaves once her clients are handed over, and loses her token, socket and invitations', async () => {
  const { owner, priya } = await twoPractitioners();
  await addClient(server, priya);
  const email = newEmail();
  const { code } = await priya.post('/invitations', { email });
  const socket = await priya.connect();
  await expect(owner.delete(`/team/${priya.userId}`)).rejects.toThrow('Move the clients of Priya Nair');

  expect(await owner.post(`/team/${priya.userId}/hand-over`, { practitionerId: owner.userId })).toMatchObject(
    { movedClients: 2 },
  );
  await owner.delete(`/team/${priya.userId}`);
  await expect(priya.get('/me')).rejects.toThrow('401');
  await expect.poll(() => socket.connected).toBe(false);
  expect(
    (await (await signedIn(server, email)).request('GET', `/invitations/${code}`)).status,
  ).toBeGreaterThan(400);
});

test('moving a client takes future sessions where the new practitioner is free', async () => {
  const { owner, priya, client } = await twoPractitioners();
  server.clock.freeze();
  const bookings = [];
  for (const days of [-3, 3, 6, 10])
    bookings.push(await arrangeBooking(server, client, { start: inDays(days) }));
  await arrangeBooking(server, await addClient(server, owner), { start: inDays(6.02) });
  const away = {
    firstDate: inDays(9).slice(0, 10),
    lastDate: inDays(11).slice(0, 10),
    from: '00:00',
    to: '24:00',
  };
  await server.db
    .insertInto('timeOff')
    .values({ ...away, practiceId: owner.practiceId, practitionerId: owner.userId })
    .execute();

  expect(await owner.post(`/clients/${client.profileId}/move`, { practitionerId: owner.userId })).toEqual({
    movedClients: 1,
    movedSessions: 1,
    keptSessions: bookings.slice(2).map(({ start }) => ({ clientName: 'Sam Okafor', start })),
  });
  const diary = server.db
    .selectFrom('bookings')
    .select('practitionerId')
    .where('clientProfileId', '=', client.profileId);
  expect((await diary.orderBy('start').execute()).map((row) => row.practitionerId)).toEqual(
    [priya, owner, priya, priya].map(({ userId }) => userId),
  );
  await expect(owner.delete(`/team/${priya.userId}`)).rejects.toThrow('still has sessions booked');
});

test('a client moves only to a practitioner of the same practice', async () => {
  const { owner, client } = await twoPractitioners();
  for (const { userId } of [await addStaff(server, owner, 'admin'), await createPractice(server), client]) {
    await expect(owner.post(`/clients/${client.profileId}/move`, { practitionerId: userId })).rejects.toThrow(
      '404',
    );
  }
});

test('after each move the client alone is asked about earlier records', async () => {
  const { owner, priya, client } = await twoPractitioners();
  const asked = async () => (await client.get('/history-requests')).requests;
  const consent = `/clients/${client.profileId}/history-consent`;
  expect(await asked()).toEqual([]);

  await owner.post(`/clients/${client.profileId}/move`, { practitionerId: owner.userId });
  expect(await asked()).toMatchObject([
    { clientProfileId: client.profileId, practitionerName: 'Dana Whitlock' },
  ]);
  await expect(owner.post(consent, { agree: true })).rejects.toThrow('403');
  await client.post(consent, { agree: false });
  expect(await asked()).toEqual([]);

  await owner.post(`/clients/${client.profileId}/move`, { practitionerId: priya.userId });
  await expect(client.post(consent, { agree: true, practitionerId: owner.userId })).rejects.toThrow('409');
  expect(await asked()).toMatchObject([{ practitionerName: 'Priya Nair' }]);
});

test('an admin who is also a client cannot agree for anyone else', async () => {
  const { owner, priya, client } = await twoPractitioners();
  await addClient(server, priya, { email: owner.email });
  await owner.post(`/clients/${client.profileId}/move`, { practitionerId: owner.userId });
  expect((await owner.get('/me')).roles).toContain('client');
  expect((await owner.get('/history-requests')).requests).toEqual([]);
  await expect(owner.post(`/clients/${client.profileId}/history-consent`, { agree: true })).rejects.toThrow(
    '404',
  );
});
