import { DAY, HOUR, MINUTE } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { Caller } from '../../testing/caller';
import { addClient, createPractice, newEmail, signedIn } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

async function askForCode(email) {
  await server.stranger.post('/auth/code', { email });
  return server.mailbox.nextCode(email);
}
const verify = (email, code) => server.stranger.request('POST', '/auth/verify', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a mailed code signs in once, however the address and code are typed', async () => {
  const email = newEmail();
  const code = await askForCode(email);
  const { body } = await verify(` ${email.toUpperCase()} `, `${code.slice(0, 3)} ${code.slice(3)}\n`);
  expect(await new Caller(server.url, body.token).get('/me')).toMatchObject({
    user: { email },
    practice: null,
  });
  expect((await verify(email, code)).status).toBe(400);
});

test('a code ends after ten minutes', async () => {
  const email = newEmail();
  const code = await askForCode(email);
  server.clock.advance(10 * MINUTE + 1);
  expect((await verify(email, code)).body.message).toMatch(/expired/);
});

test('a code allows five tries, even at once, and an address fifteen a day', async () => {
  const email = newEmail();
  for (let round = 0; round < 3; round++) {
    const code = await askForCode(email);
    const guesses = await Promise.all(Array.from({ length: 8 }, () => verify(email, otherThan(code))));
    expect(guesses.filter(({ status }) => status === 400)).toHaveLength(5);
    expect((await verify(email, code)).status).toBe(429);
  }
  expect((await verify(email, await askForCode(email))).body.message).toMatch(/15 wrong codes/);
  server.clock.advance(DAY);
  expect((await verify(email, await askForCode(email))).status).toBe(200);
});

test('an address gets five codes an hour', async () => {
  const email = newEmail();
  for (let count = 0; count < 5; count++) await askForCode(email);
  expect((await server.stranger.request('POST', '/auth/code', { email })).status).toBe(429);
  server.clock.advance(HOUR);
  expect(await askForCode(email)).toMatch(/^\d{6}$/);
});

test('a token lasts while it is used, and ends after 30 idle days', async () => {
  const owner = await createPractice(server);
  for (const [idleDays, status] of [
    [29, 200],
    [29, 200],
    [31, 401],
  ]) {
    server.clock.advance(idleDays * DAY);
    expect((await owner.request('GET', '/me')).status).toBe(status);
  }
});

test('signing out ends the token and its socket; everywhere, the other devices too', async () => {
  const phone = await createPractice(server);
  const [tablet, laptop] = [await signedIn(server, phone.email), await signedIn(server, phone.email)];
  const socket = await phone.connect();
  await phone.post('/auth/signout');
  await expect.poll(() => socket.connected).toBe(false);
  await expect(phone.connect()).rejects.toThrow('Please sign in again.');
  await tablet.post('/auth/signout', { everywhere: true });
  expect((await laptop.request('GET', '/me')).status).toBe(401);
});

test('a token switches only to its holder’s own practices', async () => {
  const [first, second, third] = [
    await createPractice(server),
    await createPractice(server),
    await createPractice(server),
  ];
  const client = await addClient(server, first);
  const there = await addClient(server, second, { email: client.email });
  const { token } = await client.post('/auth/switch', { practiceId: second.practiceId });
  const me = await new Caller(server.url, token).get('/me');
  expect(me.practices).toHaveLength(2);
  expect(me.profiles.map(({ id }) => id)).toEqual([there.profileId]);
  expect((await client.request('POST', '/auth/switch', { practiceId: third.practiceId })).status).toBe(404);
});
