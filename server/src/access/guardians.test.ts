import { afterAll, beforeAll, expect, test } from 'vitest';
import { arrange, ready, verdict } from '../../testing/access/probe';
import { accessTable } from '../../testing/access/table';
import { buildWorld, CHILD_BORN, kindsIn, setBirthDate, type World } from '../../testing/access/world';
import { startTestServer } from '../../testing/test-server';

let world: World;

beforeAll(async () => {
  world = await buildWorld(await startTestServer({ payments: 'direct' }), { isChild: true });
});
afterAll(() => world.server.close());

const openToClients = Object.entries(accessTable).filter(([, { may }]) => may.includes('client'));

test.each(openToClients)('%s serves a guardian until the child turns 18', async (name, entry) => {
  // Readied beforehand, so that a link made while the child was 17 is tried too.
  const onBirthday = await ready(world, name, await arrange(world, entry), 'client');
  await setBirthDate(world.server, world.client, '2013-01-06');
  const late = await onBirthday().finally(() => setBirthDate(world.server, world.client, CHILD_BORN));
  // A session in progress is never cut off, not even by a birthday.
  const staysOpen = entry.may.includes('otherClient') || name === 'EVENT call:signal';
  expect(verdict(late, entry)).toBe(staysOpen ? 'answered' : 'refused');
  // The address is the guardian's own.
  expect(kindsIn(late.text).filter((kind) => !['practice', 'contact'].includes(kind))).toEqual([]);

  const inTime = await ready(world, name, await arrange(world, entry), 'client');
  expect(verdict(await inTime(), entry)).toBe('answered');
});
