import { randomUUID } from 'node:crypto';
import { adultFrom } from '@hypno/contract/guardians/coming-of-age';
import { expect, test } from 'vitest';
import { Caller } from '../../testing/caller';
import { at, openDiary } from '../../testing/diary';
import { addClient, newEmail, signedIn } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();
const FREE = { priceMinor: 0, depositMinor: 0 };
/** Turns 18 on 26 January 2031, twenty days after the diary opens. */
const ALMOST_ADULT = { name: 'Mia Okafor', dateOfBirth: '2013-01-26' };

test('someone born on 29 February comes of age on 1 March', () => {
  expect(adultFrom('2012-02-29')).toBe('2030-03-01');
});

test('a guardian adds a child once, books for them, and the booking is the child’s', async () => {
  const { owner, client, hold } = await openDiary(server, FREE);
  const details = { name: ' Leo Okafor ', dateOfBirth: '2020-03-01' };
  const [child, again] = await Promise.all([
    client.post('/children', details),
    client.post('/children', details),
  ]);
  expect(again).toMatchObject({
    id: child.id,
    name: 'Leo Okafor',
    isMinor: true,
    practitionerId: owner.userId,
  });

  await hold(at(2, '10:00'), client, { clientProfileId: child.id });
  const listFor = async (id: string) => (await client.get(`/bookings?clientProfileId=${id}`)).bookings;
  expect(await listFor(child.id)).toMatchObject([{ clientName: 'Leo Okafor' }]);
  expect(await listFor(client.profileId)).toEqual([]);
  expect((await server.mailbox.next(client.email, /booked/)).text).toContain('Leo Okafor’s session');
});

test.each([
  ['2015-02-29', 'Enter a real date.'],
  ['2013-01-06', 'Someone who is 18 or over needs an invitation of their own.'],
  ['2031-01-07', 'That date of birth is in the future.'],
])('a child born on %s is refused', async (dateOfBirth, message) => {
  const { client } = await openDiary(server);
  const { body } = await client.request('POST', '/children', { name: 'Leo', dateOfBirth });
  expect(body).toMatchObject({ field: 'dateOfBirth', message });
});

test('guardian and practitioner are told 30 days before a child turns 18, however the child was added', async () => {
  const { owner, client } = await openDiary(server);
  const child = { name: 'Mia Okafor', dateOfBirth: '2013-02-15' };
  await client.post('/children', child);
  const invited = await addClient(server, owner, { child });
  const notices = () =>
    [client, invited, owner].map(({ email }) =>
      server.mailbox.to(email).filter(({ subject }) => /18/.test(subject)),
    );

  server.clock.freeze('2031-01-15T23:59:00Z');
  await server.runJobs();
  expect(notices().flat()).toEqual([]);
  server.clock.freeze('2031-01-16T00:00:00Z');
  await server.runJobs();
  expect(notices().map((mails) => mails.length)).toEqual([1, 1, 2]);
  expect(notices()[0]![0]!.text).toContain('turns 18 on 15 February 2031');
});

test('at 18 the guardian’s access ends, and the young person takes over without the guardian’s words', async () => {
  const { owner, client: guardian, hold } = await openDiary(server, FREE);
  const { id } = await guardian.post('/children', ALMOST_ADULT);
  const booking = await hold(at(22, '10:00'), guardian, { clientProfileId: id });
  const { conversation } = await guardian.get(`/conversations/${id}`);
  await guardian.post('/messages', { id: randomUUID(), conversationId: conversation.id, body: 'Between us' });
  await guardian.put(`/reflections/${randomUUID()}`, {
    clientProfileId: id,
    body: 'My worry',
    version: { phone: 1 },
    writtenAt: server.clock.now(),
  });
  const email = newEmail();
  const inviteTo = (address: string) => owner.request('POST', `/clients/${id}/take-over`, { email: address });

  server.clock.freeze('2031-01-25T23:59:59Z');
  expect((await guardian.request('GET', `/bookings/${booking.id}`)).status).toBe(200);
  expect((await inviteTo(email)).body.code).toBe('still_minor');
  server.clock.freeze('2031-01-26T00:00:00Z');
  expect((await guardian.request('GET', `/bookings/${booking.id}`)).status).toBe(404);
  expect((await guardian.get('/me')).profiles).toMatchObject([{ id: guardian.profileId }]);

  await owner.post(`/bookings/${booking.id}/move`, { start: at(23, '10:00') });
  await server.runJobs();
  expect(server.mailbox.to(guardian.email).filter(({ subject }) => /moved/.test(subject))).toEqual([]);

  expect((await inviteTo(guardian.email)).body.message).toMatch(/guardian’s address/);
  const mistyped = newEmail();
  const [wrong, right] = [(await inviteTo(mistyped)).body, (await inviteTo(email)).body];
  expect((await owner.get(`/clients/${id}/take-over`)).invitedEmail).toBe(email);
  const refused = await (
    await signedIn(server, mistyped)
  ).request('POST', `/invitations/${wrong.code}/accept`, ALMOST_ADULT);
  expect(refused.body.code).toBe('invitation_revoked');

  const accepted = await (
    await signedIn(server, email)
  ).post(`/invitations/${right.code}/accept`, ALMOST_ADULT);
  expect(accepted.clientProfile).toMatchObject({ id, hasGuardian: false, isMinor: false });
  const mia = new Caller(server.url, accepted.token);
  expect((await mia.get('/bookings')).bookings).toMatchObject([{ id: booking.id }]);
  expect((await mia.get(`/conversations/${id}`)).messages).toEqual([]);
  expect((await mia.get(`/clients/${id}/reflections`)).reflections).toEqual([]);
});
