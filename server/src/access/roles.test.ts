import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { arrange, heardBy, ready, verdict, watchRows } from '../../testing/access/probe';
import { OUTSIDERS, PAIR, type Role, ROLES } from '../../testing/access/roles';
import { accessTable } from '../../testing/access/table';
import { buildWorld, kindsIn, type World } from '../../testing/access/world';
import type { Caller } from '../../testing/caller';
import { createPractice } from '../../testing/people';
import { startTestServer } from '../../testing/test-server';

const BUSINESS = ['contact', 'name', 'practice'];
const CLINICAL = ['answer', 'assignment', 'checkin', 'form', 'message', 'recording', 'shared', 'signal'];

/** Who sees what: the kinds of text that each role is shown, across every route and event. */
const SEES: Record<Role, string[]> = {
  client: [...BUSINESS, ...CLINICAL, 'draft', 'private'],
  practitioner: [...BUSINESS, ...CLINICAL, 'note'],
  admin: BUSINESS,
  practisingAdmin: BUSINESS,
  colleague: ['practice'],
  otherClient: ['practice'],
  guardian: ['practice'],
  removedMember: [],
  otherPracticeOwner: [],
  otherPracticeClient: [],
  inNoPractice: [],
  signedOut: [],
};

let world: World;
let readRows: Awaited<ReturnType<typeof watchRows>>;
let bystander: Awaited<ReturnType<Caller['connect']>>;
const shown = Object.fromEntries(ROLES.map((role) => [role, ''])) as Record<Role, string>;

beforeAll(async () => {
  world = await buildWorld(await startTestServer({ payments: 'direct' }));
  readRows = await watchRows(world);
  bystander = await (await createPractice(world.server)).connect();
});
afterAll(() => world.server.close());

test('the table has an entry for every route and socket event, and for nothing else', () => {
  const { routes, socketEvents } = world.server;
  const served = [
    ...routes.map(({ method, url }) => `${method} ${url}`),
    ...socketEvents.map((event) => `EVENT ${event}`),
  ];
  const listed = Object.keys(accessTable).map((name) => name.replace(/ \(.*/, ''));
  expect(new Set(listed)).toEqual(new Set(served));
});

test.each(Object.entries(accessTable))('%s', async (name, entry) => {
  const { may, blank = [] } = entry;
  const verdicts: Partial<Record<Role, string>> = {};
  let call = await arrange(world, entry);

  async function prepare(role: Role) {
    const send = await ready(world, name, call, role);
    return async () => {
      const answer = await send();
      verdicts[role] = verdict(answer, entry);
      shown[role] += answer.text;
      const unfit = kindsIn(answer.text).filter((kind) => !SEES[role].includes(kind));
      expect(unfit, `shown to ${role}`).toEqual([]);
    };
  }

  // An outsider who may call does so in their own practice, unless they are accepting this one's invitation.
  const mayChange = may.filter((role) => !OUTSIDERS.includes(role) || may.length === 1);
  const others = await Promise.all(ROLES.filter((role) => !mayChange.includes(role)).map(prepare));
  const before = await readRows();
  await Promise.all(others.map((send) => send()));
  expect(await readRows()).toEqual(before);

  for (const [index, role] of mayChange.entries()) {
    if (index > 0 && !name.startsWith('GET')) call = await arrange(world, entry);
    await (
      await prepare(role)
    )();
  }
  expect(verdicts).toEqual(
    Object.fromEntries(
      ROLES.map((role) => [role, [...may, ...blank].includes(role) ? 'answered' : 'refused']),
    ),
  );
});

describe('after all of those calls', () => {
  test.each(ROLES)('%s has been shown what is theirs to see, and no more', async (role) => {
    const kinds = kindsIn(shown[role] + (await heardBy(world, role)));
    expect(new Set(kinds)).toEqual(new Set(SEES[role]));
  });

  test('only the client and the practitioner have heard of their room and their conversation', async () => {
    const hearers = [];
    for (const role of ROLES)
      if (/"(room|call|message):/.test(await heardBy(world, role))) hearers.push(role);
    expect(hearers).toEqual(PAIR);
  });

  test('a second practice has not been given so much as an id of the first', async () => {
    const { practiceId, practitioner, client, bookingId, serviceId, templateId, recording } = world;
    const ids = [practiceId, practitioner.userId, client.userId, client.profileId, bookingId, serviceId];
    for (const role of OUTSIDERS) {
      const everything = shown[role] + (await heardBy(world, role));
      expect([...ids, templateId, recording.mediaKey].filter((id) => everything.includes(id))).toEqual([]);
    }
  });

  test('a practice that did nothing has heard nothing', async () => {
    await bystander.emitWithAck('message:read', {});
    expect(bystander.heard).toEqual([]);
  });
});
