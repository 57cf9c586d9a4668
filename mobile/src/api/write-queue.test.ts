import { expect, test } from 'vitest';
import { ApiError, unreachable } from './errors';
import { WriteQueue, type PendingWrite } from './write-queue';

function memoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    get: async (key: string) => JSON.parse(values.get(key) ?? 'null'),
    set: async (key: string, value: unknown) => void values.set(key, JSON.stringify(value)),
    remove: async (key: string) => void values.delete(key),
    // Storage promises no order.
    keys: async () => [...values.keys()].reverse(),
  };
}

async function openQueue(storage = memoryStorage()) {
  const server = { received: [] as unknown[], answer: async (_write: PendingWrite): Promise<void> => {} };
  const queue = new WriteQueue(async (write) => {
    await server.answer(write);
    server.received.push(write.payload);
  });
  await queue.open(storage);
  const add = (key: string, payload: unknown = key, kind = 'message') =>
    queue.add({ kind, key, payload, practiceId: 'p' });
  return { server, queue, storage, add };
}

const offline = () => Promise.reject(unreachable());

test('writes made offline survive a restart and arrive in order, an edit in its first place', async () => {
  const before = await openQueue();
  before.server.answer = offline;
  for (const key of ['a', 'b', 'c']) await before.add(key);
  await before.add('a', 'a, edited');
  await before.queue.flush();

  const after = await openQueue(before.storage);
  await after.queue.flush();
  expect(after.server.received).toEqual(['a, edited', 'b', 'c']);
  expect(after.storage.values.size).toBe(0);
});

test('an edit made while its earlier version is on the way is sent too', async () => {
  const { server, queue, add } = await openQueue();
  let arrive = () => {};
  server.answer = () => new Promise((resolve) => (arrive = resolve));
  await add('note', 'first');
  await add('note', 'second');
  server.answer = async () => {};
  arrive();
  await queue.flush();
  expect(server.received).toEqual(['first', 'second']);
});

test('a refused write keeps its reason, lets later ones pass, and can be tried again', async () => {
  const { server, queue, add } = await openQueue();
  server.answer = async ({ key }) => {
    if (key === 'a') throw new ApiError(409, { code: 'closed', message: 'This conversation is closed.' });
  };
  await add('a');
  await add('b');
  await queue.flush();
  expect(queue.writes.getState()).toMatchObject([{ key: 'a', refusal: 'This conversation is closed.' }]);

  server.answer = async () => {};
  await queue.retry({ kind: 'message', key: 'a' });
  await queue.flush();
  expect(server.received).toEqual(['b', 'a']);
});

test.each([0, 401, 429, 500])('status %i holds back its own kind only, and loses nothing', async (status) => {
  const { server, queue, add } = await openQueue();
  server.answer = async ({ key }) => {
    if (key === 'a') throw new ApiError(status, { code: 'later', message: 'Not now.' });
  };
  await add('a');
  await add('b');
  await add('c', 'c', 'listen');
  await queue.flush();
  expect(server.received).toEqual(['c']);
  expect(queue.writes.getState()).toMatchObject([
    { key: 'a', refusal: null },
    { key: 'b', refusal: null },
  ]);
});

test('once closed it sends nothing more, and leaves the writes with their owner', async () => {
  const { server, queue, storage, add } = await openQueue();
  server.answer = offline;
  await add('a');
  await queue.flush();
  queue.close();
  server.answer = async () => {};
  await queue.flush();
  expect([server.received, storage.values.size]).toEqual([[], 1]);
});
