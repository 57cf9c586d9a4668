import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, shift } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { addActivity, addRecording, answerTo, assignItem } from '../../testing/assignments';
import { arrangeBooking } from '../../testing/bookings';
import type { Caller } from '../../testing/caller';
import { consentAnswers, publishForm } from '../../testing/forms';
import { addClient, addStaff, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

/** A client of a colleague, with one record of each clinical kind. Each holds "SECRET-" and its kind. */
async function clientWithHistory() {
  const admin = await createPractice(server);
  const practitioner = await addStaff(server, admin, 'practitioner');
  const client = await addClient(server, practitioner);
  const clientProfileId = client.profileId;
  const now = server.clock.now();
  const version = { phone: 1 };
  const [submissionId, sharedId, privateId] = [randomUUID(), randomUUID(), randomUUID()];

  const past = await arrangeBooking(server, client, { start: shift(now, -7 * DAY), status: 'completed' });
  const next = await arrangeBooking(server, client, { start: shift(now, 9 * MINUTE) });
  for (const { id } of [past, next])
    await practitioner.put(`/bookings/${id}/note`, { body: 'SECRET-note', version });

  const { id: templateId } = await publishForm(admin);
  const answers = { ...consentAnswers, name: 'SECRET-form' };
  await client.post('/form-submissions', {
    id: submissionId,
    templateId,
    version: 1,
    clientProfileId,
    bookingId: next.id,
    answers,
  });

  await client.put(`/reflections/${privateId}`, {
    clientProfileId,
    body: 'SECRET-private',
    version,
    writtenAt: now,
  });
  await client.put(`/reflections/${sharedId}`, {
    clientProfileId,
    body: 'SECRET-shared',
    version,
    writtenAt: now,
  });
  await client.put(`/reflections/${sharedId}/sharing`, { shared: true, version, chosenAt: now });

  const { conversation } = await client.get(`/conversations/${clientProfileId}`);
  await client.post('/messages', {
    id: randomUUID(),
    conversationId: conversation.id,
    body: 'SECRET-message',
  });

  const recording = await addRecording(practitioner, 2, { title: 'SECRET-recording', clientProfileId });
  const assignment = await assignItem(practitioner, client, await addActivity(admin), {
    note: 'SECRET-assignment',
  });
  await client.post('/activity-answers', answerTo(assignment, server.clock.now(), 'SECRET-answer'));

  const ids = [
    clientProfileId,
    past.id,
    next.id,
    submissionId,
    sharedId,
    privateId,
    conversation.id,
    assignment.id,
  ];
  const query = new URLSearchParams({ clientProfileId, from: '2020-01-01', to: '2099-01-01' });

  /** Calls every GET route with every one of these records' ids, and gives the kinds that came back. */
  async function kindsSeenBy(caller: Caller) {
    const urls = server.routes
      .filter(({ method, access }) => method === 'GET' && access !== 'public')
      .map(({ url }) => url);
    const paths = new Set(
      urls.flatMap((url) => ids.map((id) => url.replace(':templateId', templateId).replace(/:\w+/g, id))),
    );
    let seen = '';
    for (const path of paths) seen += JSON.stringify((await caller.request('GET', `${path}?${query}`)).body);
    if ((await caller.request('GET', `/media/${recording.mediaKey}`)).status === 200) seen += 'SECRET-audio';
    return [...new Set(seen.match(/(?<=SECRET-)\w+/g))].sort().join(' ');
  }
  return { admin, practitioner, client, kindsSeenBy };
}

test('an admin reads nothing clinical, even of a client she moves to herself, until the client agrees', async () => {
  const { admin, practitioner, client, kindsSeenBy } = await clientWithHistory();
  expect(await kindsSeenBy(practitioner)).toBe('answer assignment audio form message note recording shared');
  expect(await kindsSeenBy(admin)).toBe('');

  const moved = await admin.post(`/clients/${client.profileId}/move`, { practitionerId: admin.userId });
  expect(moved.movedSessions).toBe(1);
  expect(await kindsSeenBy(admin)).toBe('');

  await client.post(`/clients/${client.profileId}/history-consent`, { agree: true });
  expect(await kindsSeenBy(admin)).toBe('answer assignment audio form recording shared');

  await client.post(`/clients/${client.profileId}/history-consent`, { agree: false });
  expect(await kindsSeenBy(admin)).toBe('');
});

test('no client can call an admin or staff route', async () => {
  const client = await addClient(server, await createPractice(server));
  const guarded = server.routes.filter(({ access }) => access === 'admin' || access === 'staff');
  expect(guarded.length).toBeGreaterThan(30);
  for (const { method, url } of guarded) {
    const { status } = await client.request(
      method,
      url.replace(/:\w+/g, client.profileId),
      method === 'GET' ? undefined : {},
    );
    expect(status, `${method} ${url}`).toBe(403);
  }
});
