import { randomUUID } from 'node:crypto';
import type { Client, Person } from './people';
import type { TestServer } from './test-server';

/** Gives the new reflection's id. */
export async function writeReflection(
  server: TestServer,
  client: Client,
  body: string,
  { shared = false } = {},
) {
  const [id, version, now] = [randomUUID(), { phone: 1 }, server.clock.now()];
  await client.put(`/reflections/${id}`, {
    clientProfileId: client.profileId,
    body,
    version,
    writtenAt: now,
  });
  if (shared) await client.put(`/reflections/${id}/sharing`, { shared, version, chosenAt: now });
  return id;
}

/** Writes in a client's conversation, as the client unless another sender is given. */
export async function writeMessage(client: Client, body: string, sender: Person = client) {
  const { conversation } = await sender.get(`/conversations/${client.profileId}`);
  return sender.post('/messages', { id: randomUUID(), conversationId: conversation.id, body });
}
