import { randomUUID } from 'node:crypto';
import { MINUTE, shift } from '@hypno/contract/time';
import { expect, it } from 'vitest';
import { addClient, addStaff, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

async function journal(details?: Parameters<typeof addClient>[2]) {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner, details);
  const [id, began] = [randomUUID(), server.clock.now()];
  return {
    id,
    practitioner,
    client,
    write: (body: string, version: Record<string, number>) =>
      client.put(`/reflections/${id}`, {
        clientProfileId: client.profileId,
        body,
        version,
        writtenAt: began,
      }),
    share: (shared: boolean, minute: number, version: object = { phone: 1 }) =>
      client.put(`/reflections/${id}/sharing`, { shared, version, chosenAt: shift(began, minute * MINUTE) }),
    own: async (reader = client) =>
      (await reader.get(`/clients/${client.profileId}/reflections`)).reflections,
    seenBy: async (reader = practitioner) =>
      (await reader.get(`/clients/${client.profileId}/shared-reflections`)).reflections,
  };
}

it('tells the practitioner nothing of a reflection until it is shared, and takes it back when unshared', async () => {
  const { id, practitioner, write, share, seenBy } = await journal();
  const socket = await practitioner.connect();
  await write('Calmer today 🌙', { phone: 1 });
  expect(await seenBy()).toEqual([]);
  expect(
    await server.db
      .selectFrom('auditLog')
      .selectAll()
      .where('practiceId', '=', practitioner.practiceId)
      .execute(),
  ).toEqual([]);
  expect(socket.heard).toEqual([]);

  await share(true, 1);
  expect(await seenBy()).toMatchObject([{ body: 'Calmer today 🌙', isNew: true }]);
  await practitioner.post('/reflections/seen', { ids: [id] });
  expect(await seenBy()).toMatchObject([{ isNew: false }]);

  await share(false, 2);
  expect(await seenBy()).toEqual([]);
  await expect.poll(() => socket.heard).toHaveLength(3);
  socket.close();
});

it('is not shared again by an edit or a sharing that syncs late', async () => {
  const { write, share, seenBy } = await journal();
  await write('First', { phone: 1 });
  await share(true, 1);
  await share(false, 3);
  await write('First, and more', { phone: 2 });
  await share(true, 2);
  expect(await seenBy()).toEqual([]);
});

it('keeps both texts of two devices, the second as a private copy that later saves continue', async () => {
  const { id, write, share, own, seenBy } = await journal();
  await write('Start', { phone: 1 });
  await share(true, 1);
  await write('From the phone', { phone: 2 });
  await write('From the tablet', { phone: 1, tablet: 1 });
  await write('From the tablet, longer', { phone: 1, tablet: 2 });
  await write('Start', { phone: 1 });

  expect((await own()).map(({ body, shared, copyOfId }: any) => [body, shared, copyOfId]).sort()).toEqual([
    ['From the phone', true, null],
    ['From the tablet, longer', false, id],
  ]);
  expect(await seenBy()).toMatchObject([{ body: 'From the phone' }]);
});

it('does not share a text that another device has changed meanwhile', async () => {
  const { write, share, seenBy } = await journal();
  await write('For me alone', { phone: 1, tablet: 1 });
  await expect(share(true, 1, { phone: 1 })).rejects.toMatchObject({ code: 'text_changed' });
  expect(await seenBy()).toEqual([]);
});

it('shows a new practitioner what was shared before only once the client agrees', async () => {
  const { practitioner, client, write, share, seenBy } = await journal();
  const colleague = await addStaff(server, practitioner, 'practitioner');
  const profile = server.db.updateTable('clientProfiles').where('id', '=', client.profileId);
  await write('Earlier', { phone: 1 });
  await share(true, 1);

  await profile.set({ practitionerId: colleague.userId }).execute();
  expect(await seenBy(colleague)).toEqual([]);
  await profile.set({ historyShared: true }).execute();
  expect(await seenBy(colleague)).toMatchObject([{ body: 'Earlier' }]);
});

it('keeps a guardian’s reflections from the young person who takes the profile over', async () => {
  const { id, practitioner, client, write, own } = await journal({
    child: { name: 'Maya', dateOfBirth: '2015-03-01' },
  });
  await write('She slept better', { phone: 1 });
  const maya = await addClient(server, practitioner);
  await server.db
    .updateTable('clientProfiles')
    .set({ managedByUserId: maya.userId, hasGuardian: false })
    .where('id', '=', client.profileId)
    .execute();

  expect(await own(maya)).toEqual([]);
  const edit = {
    clientProfileId: client.profileId,
    body: 'Mine',
    version: { phone: 9 },
    writtenAt: server.clock.now(),
  };
  expect((await maya.request('PUT', `/reflections/${id}`, edit)).status).toBe(404);
});

it('deletes a reflection from both sides', async () => {
  const { id, client, write, share, own, seenBy } = await journal();
  await write('Second thoughts', { phone: 1 });
  await share(true, 1);
  await client.delete(`/reflections/${id}`);
  expect([await own(), await seenBy()]).toEqual([[], []]);
});
