import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { arrangeBooking } from '../testing/bookings';
import { publishForm } from '../testing/forms';
import { addClient, createPractice } from '../testing/people';
import { serverForFile } from '../testing/per-file';

const server = serverForFile();

async function rawDump() {
  const tables = await sql<{
    tablename: string;
  }>`select tablename from pg_tables where schemaname = 'public'`.execute(server.db);
  const dumps = tables.rows.map(({ tablename }) =>
    sql`select t::text from ${sql.id(tablename)} t`.execute(server.db),
  );
  return JSON.stringify((await Promise.all(dumps)).map(({ rows }) => rows));
}

it('leaves no note, reflection, message, answer or signature readable in the database', async () => {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner, { name: 'Plainly Stored' });
  const clientProfileId = client.profileId;
  const booking = await arrangeBooking(server, client);
  const [signed, begun] = [await publishForm(practitioner), await publishForm(practitioner)];
  const { conversation } = await client.get(`/conversations/${clientProfileId}`);
  const secret = 'heron at the window';
  const text = { body: secret, version: { phone: 1 } };
  const answers = { name: secret, signature: { typedName: secret } };
  const now = server.clock.now();

  await practitioner.put(`/bookings/${booking.id}/note`, text);
  await client.put(`/reflections/${randomUUID()}`, { ...text, clientProfileId, writtenAt: now });
  await client.post('/messages', { id: randomUUID(), conversationId: conversation.id, body: secret });
  await client.post('/form-submissions', {
    id: randomUUID(),
    templateId: signed.id,
    version: 1,
    clientProfileId,
    answers,
  });
  await client.put(`/clients/${clientProfileId}/forms/${begun.id}/draft`, { answers, savedAt: now });

  const dump = await rawDump();
  const encoded = dump.match(/[\w+/-]{24,}/g)!;
  const decoded = encoded
    .flatMap((word) => [Buffer.from(word, 'base64'), Buffer.from(word.replace(/^x/, ''), 'hex')])
    .join();
  expect(dump).toContain('Plainly Stored');
  expect(dump + decoded).not.toContain(secret);
});
