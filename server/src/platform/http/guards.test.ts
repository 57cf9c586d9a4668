import { once } from 'node:events';
import { expect, test } from 'vitest';
import { Caller } from '../../../testing/caller';
import { addClient, createPractice } from '../../../testing/people';
import { serverForFile } from '../../../testing/per-file';

const LIMIT = 100;
const server = serverForFile({
  requestsPerMinute: LIMIT,
  trustedProxies: ['loopback'],
  publicUrl: 'https://practice.example.com',
});

/** A request as the proxy passes it on. `forwardedFor` is only a header: all of it travels on loopback. */
const viaProxy = (forwardedFor: string, path: string, init: RequestInit = {}) =>
  fetch(server.url + path, { ...init, headers: { 'x-forwarded-for': forwardedFor, ...init.headers } });

async function countRefused(times: number, send: (index: number) => Promise<{ status: number }>) {
  const replies = await Promise.all(Array.from({ length: times }, (_, index) => send(index)));
  return replies.filter(({ status }) => status === 429).length;
}

test('pages, replies and errors all carry the security headers', async () => {
  for (const path of ['/health', '/me', '/app/', '/manage/', '/nowhere']) {
    const { headers } = await server.stranger.request('GET', path);
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'self'; script-src 'self' 'wasm-unsafe-eval';/,
    );
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=/);
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  }
});

test('each address behind the proxy has its own limit, which a forged header or token does not escape', async () => {
  const guess = (index: number) =>
    viaProxy(`203.0.113.${index}, 198.51.100.7`, '/me', {
      headers: { authorization: `Bearer guess${index}` },
    });
  expect(await countRefused(LIMIT + 5, guess)).toBe(5);

  const refused = await viaProxy('198.51.100.7', '/health');
  expect((await refused.json()).message).toContain(`${LIMIT} requests a minute`);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await viaProxy('198.51.100.8', '/health')).status).toBe(200);
});

test('one address cannot have codes mailed to many people', async () => {
  const ask = (index: number) =>
    viaProxy('198.51.100.9', '/auth/code', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: `person${index}@example.com` }),
    });
  expect(await countRefused(8, ask)).toBe(3);
});

test('a user’s tokens share one limit, which others at the same address do not feel', async () => {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner);
  const second = new Caller(
    server.url,
    (await client.post('/auth/switch', { practiceId: client.practiceId })).token,
  );
  await second.get('/me');

  expect(await countRefused(LIMIT, () => client.request('GET', '/me'))).toBeGreaterThan(0);
  expect((await second.request('GET', '/me')).status).toBe(429);
  expect((await practitioner.request('GET', '/me')).status).toBe(200);
});

test('a socket that floods loses its connection', async () => {
  const socket = await (await createPractice(server)).connect();
  for (let sent = 0; sent <= LIMIT; sent++) socket.emit('message:read', {});
  expect(await once(socket as never, 'disconnect')).toContain('transport close');
});
