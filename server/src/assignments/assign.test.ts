import { EVERY_DAY } from '@hypno/contract/assignments/schedule';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addActivity, addRecording, assignItem, listenTo } from '../../testing/assignments';
import { serverForFile } from '../../testing/per-file';
import { addClient, addStaff, createPractice } from '../../testing/people';
import { asMember } from '../platform/scope';

const server = serverForFile();

/** 1 March 2027 is a Monday. */
const march = (day: number) => `2027-03-${String(day).padStart(2, '0')}`;
const goTo = (day: string) => server.clock.freeze(`${day}T12:00:00.000Z`);
const nightly = { repeat: { weekdays: EVERY_DAY, endsOn: march(21) } };

async function practiceOnMonday() {
  goTo(march(1));
  const dana = await createPractice(server);
  const sam = await addClient(server, dana);
  return {
    dana,
    sam,
    recording: await addRecording(dana, 60),
    completion: async () => (await dana.get(`/clients/${sam.profileId}/progress`)).completion,
    list: (query = '') => dana.get(`/assignments?clientProfileId=${sam.profileId}${query}`),
    hearAll: (assignment: { id: string }, day: string) =>
      sam.post('/listens', listenTo(assignment, `${day}T09:00:00.000Z`, [[0, 60]])),
  };
}

test('several items are assigned at once, with a note, and the client hears of it', async () => {
  const { dana, sam, recording } = await practiceOnMonday();
  const socket = await sam.connect();
  const contentItemIds = [recording.id, (await addActivity(dana)).id];
  const request = { clientProfileId: sam.profileId, contentItemIds, note: ' Lights off first ', ...nightly };
  const replies = await Promise.all([1, 2].map(() => dana.request('POST', '/assignments', request)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

  const { assignments } = await sam.get(`/assignments?clientProfileId=${sam.profileId}`);
  expect(assignments.map((it: any) => [it.title, it.note, it.status, it.occurrences.length])).toEqual([
    ['Quiet shore', 'Lights off first', 'assigned', 21],
    ['Three good moments', 'Lights off first', 'assigned', 21],
  ]);
  await expect.poll(() => socket.heard).toContainEqual(['changed', { topic: 'assignments' }]);
  socket.close();
});

test('a one-off counts from its due date, else the day it was assigned, for 30 days', async () => {
  const { dana, sam, recording, completion, list } = await practiceOnMonday();
  await assignItem(dana, sam, recording, { dueDate: march(5) });
  await assignItem(dana, sam, await addActivity(dana));
  const counted = [];
  for (const day of [1, 2, 5, 6, 30, 31]) {
    goTo(march(day));
    counted.push((await completion()).counted);
  }
  expect(counted).toEqual([0, 1, 1, 2, 2, 1]);
  expect((await list()).assignments).toHaveLength(2);
});

test('days spent paused are left out, and withdrawing leaves out the rest', async () => {
  const { dana, sam, recording, completion, hearAll } = await practiceOnMonday();
  const assignment = await assignItem(dana, sam, recording, nightly);
  await hearAll(assignment, march(1));
  goTo(march(3));
  expect((await dana.patch(`/assignments/${assignment.id}`, { paused: true })).status).toBe('paused');
  goTo(march(8));
  expect((await dana.patch(`/assignments/${assignment.id}`, { paused: false })).status).toBe('in_progress');
  goTo(march(9));
  expect(await completion()).toEqual({ completed: 1, counted: 3 });

  expect((await dana.post(`/assignments/${assignment.id}/withdraw`)).status).toBe('withdrawn');
  expect(await completion()).toEqual({ completed: 0, counted: 0 });
  await expect(dana.patch(`/assignments/${assignment.id}`, { paused: true })).rejects.toThrow('was withdrawn');
});

test('changing a repeat rewrites only the days to come', async () => {
  const { dana, sam, recording, hearAll } = await practiceOnMonday();
  const assignment = await assignItem(dana, sam, recording, nightly);
  const change = (schedule: object) => dana.patch(`/assignments/${assignment.id}`, { schedule });
  goTo(march(3));
  await hearAll(assignment, march(3));

  const { occurrences } = await change({ repeat: { weekdays: [5], endsOn: march(14) } });
  expect(occurrences.map(({ day }: any) => day)).toEqual([1, 2, 3, 5, 12].map(march));
  await expect(change({ dueDate: march(9) })).rejects.toThrow('stays a repeat');
  await expect(change({ repeat: { weekdays: [5], endsOn: march(2) } })).rejects.toThrow('has passed');
});

test('moving a due date keeps what was heard', async () => {
  const { dana, sam, recording } = await practiceOnMonday();
  const assignment = await assignItem(dana, sam, recording, { dueDate: march(2) });
  await sam.post('/listens', listenTo(assignment, server.clock.now(), [[0, 30]]));
  goTo(march(4));
  expect(await dana.patch(`/assignments/${assignment.id}`, { schedule: { dueDate: march(9) } })).toMatchObject({
    progressSec: 30,
    occurrences: [{ day: march(9) }],
  });
});

test('replacing a library item changes no assignment, but a corrected mark reaches it', async () => {
  const { dana, sam, recording, hearAll } = await practiceOnMonday();
  const assignment = await assignItem(dana, sam, recording);
  await dana.patch(`/library/${recording.id}`, { ending: 'asleep' });
  await addRecording(dana, 300, { replacesId: recording.id });
  await hearAll(assignment, march(1));

  expect(await sam.get(`/assignments/${assignment.id}`)).toMatchObject({ status: 'completed', endsAsleep: true });
  expect((await fetch((await sam.get(`/media/${assignment.mediaKey}`)).url)).status).toBe(200);
  await expect(assignItem(dana, sam, recording)).rejects.toThrow('has been archived');
});

test('old assignments are left out of the list until they are asked for', async () => {
  const { dana, sam, recording, list, hearAll } = await practiceOnMonday();
  await hearAll(await assignItem(dana, sam, recording), march(1));
  goTo(march(20));
  await list();
  goTo('2027-04-05');
  expect(await list()).toMatchObject({ assignments: [], hasEarlier: true });
  expect(await list('&earlier=10')).toMatchObject({ assignments: [{ status: 'completed' }], hasEarlier: false });
});

test('a client has stopped listening three days after a missed night, until they play again', async () => {
  const { dana, sam, recording, hearAll } = await practiceOnMonday();
  const assignment = await assignItem(dana, sam, recording, nightly);
  const stopped = (day: string) =>
    asMember(server.platform, dana, async ({ db }) => {
      return (await sql`select * from stopped_listening(${dana.userId}, ${day})`.execute(db)).rows;
    });
  await hearAll(assignment, march(1));
  expect(await stopped(march(4))).toEqual([]);
  expect(await stopped(march(5))).toEqual([{ clientProfileId: sam.profileId, lastListenedOn: march(1) }]);
  goTo(march(5));
  await hearAll(assignment, march(5));
  expect(await stopped(march(5))).toEqual([]);
});

test('only the client and their own practitioner reach an assignment, its audio or its progress', async () => {
  const { dana, sam, recording } = await practiceOnMonday();
  const personal = await addRecording(dana, 60, { clientProfileId: sam.profileId });
  const assignment = await assignItem(dana, sam, personal);
  const otherClient = await addClient(server, dana);
  const paths = [
    `/assignments/${assignment.id}`,
    `/assignments/${assignment.id}/answers`,
    `/assignments?clientProfileId=${sam.profileId}`,
    `/clients/${sam.profileId}/progress`,
    `/media/${personal.mediaKey}`,
  ];
  const statuses = async (person: typeof dana) =>
    new Set(await Promise.all(paths.map(async (path) => (await person.request('GET', path)).status)));

  for (const person of [dana, sam]) expect(await statuses(person)).toEqual(new Set([200]));
  for (const person of [otherClient, await addStaff(server, dana, 'admin'), await addStaff(server, dana, 'practitioner')])
    expect(await statuses(person)).toEqual(new Set([404]));

  await expect(assignItem(dana, otherClient, personal)).rejects.toMatchObject({ status: 404 });
  await expect(sam.get(`/media/${recording.mediaKey}`)).rejects.toMatchObject({ status: 404 });
  await expect(sam.patch(`/assignments/${assignment.id}`, { paused: true })).rejects.toMatchObject({ status: 403 });
  const listen = listenTo(assignment, server.clock.now(), [[0, 60]]);
  await expect(otherClient.post('/listens', listen)).rejects.toMatchObject({ status: 404 });
});
