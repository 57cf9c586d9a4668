import { sql } from 'kysely';
import type { Client } from './people';
import type { TestServer } from './test-server';

/** Gives a client's conversation a history that has been read: "Message 1" and on, from each side in turn. */
export async function arrangeMessages(server: TestServer, client: Client, count: number) {
  const { id } = (await client.get(`/conversations/${client.profileId}`)).conversation;
  const bodies = Array.from({ length: count }, (_, index) => server.platform.cipher.encrypt(`Message ${index + 1}`));
  const pair = [client.userId, client.practitionerId];
  await sql`
    insert into messages (practice_id, client_profile_id, conversation_id, position, sender_user_id, recipient_user_id, body, sent_at, read_at)
    select ${client.practiceId}, ${client.profileId}, ${id}, n, (${pair}::uuid[])[1 + n % 2], (${pair}::uuid[])[2 - n % 2], body,
      now() - (${count} - n) * interval '1 hour', now()
    from unnest(${bodies}::text[]) with ordinality as written (body, n)`.execute(server.db);
  await server.db.updateTable('conversations').set({ lastPosition: count, lastSentAt: server.clock.now() }).where('id', '=', id).execute();
}
