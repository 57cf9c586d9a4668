import { DAY, shift } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { arrangeBooking } from '../../testing/bookings';
import { addClient, addStaff, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

async function session() {
  const admin = await createPractice(server);
  const priya = await addStaff(server, admin, 'practitioner');
  const sam = await addClient(server, priya);
  const { id, start } = await arrangeBooking(server, sam);
  const path = `/bookings/${id}/note`;
  const write = (body: string, version: object) => priya.put(path, { body, version });
  const revisions = async () =>
    (await priya.get(`${path}/revisions`)).revisions.map((each: any) => each.body);
  return { admin, priya, sam, id, start, path, write, revisions };
}

test('a note is encrypted, reaches only its author, and comes back at the next session', async () => {
  const { admin, priya, sam, id, start, path, write } = await session();
  await write('Fear of lifts', { phone: 1 });
  const stored = await server.db
    .selectFrom('sessionNotes')
    .select('body')
    .where('bookingId', '=', id)
    .execute();
  expect(JSON.stringify(stored)).not.toContain('lifts');
  expect((await sam.request('GET', path)).status).toBe(403);
  expect((await admin.request('GET', path)).status).toBe(404);
  expect((await admin.request('PUT', path, { body: 'Mine', version: { b: 1 } })).status).toBe(404);
  expect(await priya.get(path)).toMatchObject({ body: 'Fear of lifts', version: { phone: 1 } });

  const next = await arrangeBooking(server, sam, { start: shift(start, 7 * DAY) });
  expect((await priya.get(`/bookings/${next.id}/detail`)).lastNote).toMatchObject({ body: 'Fear of lifts' });
});

test('a late replay changes nothing, and a deleted text stays as a revision', async () => {
  const { write, revisions } = await session();
  await write('Settled', { phone: 1 });
  await write('Settled quickly', { phone: 2 });
  expect((await write('Settled', { phone: 1 })).body).toBe('Settled quickly');
  expect(await revisions()).toEqual([]);
  expect(await write('', { phone: 3 })).toMatchObject({ body: '', revisionCount: 1 });
  expect(await revisions()).toEqual(['Settled quickly']);
});

test('edits on two devices keep both texts until she merges them', async () => {
  const { write, revisions } = await session();
  await write('From the phone', { phone: 1 });
  const both = await write('From the tablet', { tablet: 1 });
  expect(both).toMatchObject({
    merged: true,
    body: expect.stringMatching(/From the phone.*From the tablet/s),
  });
  expect(await write('Tidied', { ...both.version, tablet: 2 })).toMatchObject({
    body: 'Tidied',
    merged: false,
  });
  expect(await revisions()).toEqual(['From the tablet', 'From the phone']);
});

test('a note over the limit is refused by name, and the last one stays', async () => {
  const { priya, path, write } = await session();
  await write('Short', { phone: 1 });
  await expect(write('x'.repeat(50_001), { phone: 2 })).rejects.toThrow(/50,000/);
  expect((await priya.get(path)).body).toBe('Short');
});
