import { expect, test } from 'vitest';
import { buildWorld, kindsIn, type World } from '../../testing/access/world';
import type { Caller } from '../../testing/caller';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

/** Calls every GET route with the id of each of the client's records, and gives the clinical kinds that came back. */
async function kindsSeenBy(world: World, caller: Caller) {
  const { client, pastId, bookingId, submissionId, conversationId, exercise, recording, templateId } = world;
  const ids = [client.profileId, pastId, bookingId, submissionId, conversationId, exercise.id];
  const query = new URLSearchParams({ clientProfileId: client.profileId });
  const paths = server.routes
    .filter(({ method, access }) => method === 'GET' && access !== 'public')
    .flatMap(({ url }) => ids.map((id) => url.replace(':templateId', templateId).replace(/:\w+/g, id)));
  const replies = await Promise.all(
    [...new Set(paths)].map((path) => caller.request('GET', `${path}?${query}`)),
  );
  const kinds = kindsIn(JSON.stringify(replies.map(({ body }) => body)));
  if ((await caller.request('GET', `/media/${recording.mediaKey}`)).status === 200) kinds.push('audio');
  const clinical = kinds.filter((kind) => !['contact', 'name', 'practice'].includes(kind));
  return [...new Set(clinical)].sort().join(' ');
}

test('an admin reads nothing clinical of a client she moves to herself, until the client agrees', async () => {
  const world = await buildWorld(server);
  const { practisingAdmin: admin, practitioner, client } = world;
  const moved = await admin.post(`/clients/${client.profileId}/move`, { practitionerId: admin.userId });
  expect(moved.movedSessions).toBe(1);
  expect(await kindsSeenBy(world, admin)).toBe('');
  // The former practitioner keeps what was made with her, but no longer follows the homework or the journal.
  expect(await kindsSeenBy(world, practitioner)).toBe('audio checkin form message note recording');

  await client.post(`/clients/${client.profileId}/history-consent`, { agree: true });
  expect(await kindsSeenBy(world, admin)).toBe('answer assignment audio checkin form recording shared');

  await client.post(`/clients/${client.profileId}/history-consent`, { agree: false });
  expect(await kindsSeenBy(world, admin)).toBe('');
});
