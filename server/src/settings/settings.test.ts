import { DAY, HOUR, shift } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { addActivity, answerTo, assignItem } from '../../testing/assignments';
import { arrangeBooking } from '../../testing/bookings';
import { addClient, type Client, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';
import { writeMessage, writeReflection } from '../../testing/writings';
import { unscoped } from '../platform/work';
import { scheduleReminder } from './reminder-mail';

const server = serverForFile();

test('a client downloads what they wrote, from each of their practices, and nothing of anyone else', async () => {
  const practitioner = await createPractice(server, { name: 'First' });
  const client = await addClient(server, practitioner);
  await addClient(server, await createPractice(server, { name: 'Second' }), { email: client.email });
  await writeMessage(await addClient(server, practitioner, { name: 'Another Client' }), 'Not theirs');
  await writeReflection(server, client, 'Спокойнее 🌙 <b>');
  await writeMessage(client, 'See you then', practitioner);
  const assignment = await assignItem(practitioner, client, await addActivity(practitioner));
  await client.post('/activity-answers', answerTo(assignment, server.clock.now(), 'A walk'));
  const { id: bookingId } = await arrangeBooking(server, client);
  const body = server.platform.cipher.encrypt('A private note');
  const { practiceId, userId: practitionerId } = practitioner;
  await server.db
    .insertInto('sessionNotes')
    .values({ practiceId, practitionerId, bookingId, body, version: '{}' })
    .execute();

  const data = await client.get('/me/data');
  expect(data.practices.map(({ name }) => name)).toEqual(['First', 'Second']);
  expect(data.practices[0].profiles).toMatchObject([
    {
      name: client.name,
      bookings: [{ status: 'confirmed' }],
      reflections: [{ body: 'Спокойнее 🌙 <b>', shared: false }],
      messages: [{ body: 'See you then', sentByYou: false }],
      assignments: [{ answers: [{ response: 'A walk' }] }],
    },
  ]);
  expect(JSON.stringify(data)).not.toMatch(/private note|Not theirs|Another Client/);
  expect((await practitioner.get('/me/data')).practices).toEqual([]);
});

test('a device token is stored once, and goes when its device signs out', async () => {
  const person = await createPractice(server);
  const stored = () =>
    server.db
      .selectFrom('deviceTokens')
      .select(['token', 'platform'])
      .where('userId', '=', person.userId)
      .execute();
  await person.post('/device-tokens', { token: 'first', platform: 'ios' });
  await person.post('/device-tokens', { token: 'second', platform: 'ios' });
  await person.post('/device-tokens', { token: 'second', platform: 'ios' });
  expect(await stored()).toEqual([{ token: 'second', platform: 'ios' }]);
  await person.post('/auth/signout');
  expect(await stored()).toEqual([]);
});

test('a reminder is mailed a day ahead, unless it was turned off or the session was cancelled', async () => {
  const practitioner = await createPractice(server);
  const clients = [
    await addClient(server, practitioner),
    await addClient(server, practitioner),
    await addClient(server, practitioner),
  ];
  const [, unwilling, cancelling] = clients as [Client, Client, Client];
  await unwilling.put('/me/settings', { wantsReminderMail: false });
  for (const [place, client] of clients.entries()) {
    const booking = await arrangeBooking(server, client, {
      start: shift(server.clock.now(), 3 * DAY + place * 2 * HOUR),
    });
    await unscoped(server.platform, client.practiceId, (work) => scheduleReminder(work, booking));
    if (client === cancelling) await client.post(`/bookings/${booking.id}/cancel`, {});
  }
  const remindersAfter = async (wait: number) => {
    server.clock.advance(wait);
    await server.runJobs();
    return clients.map(
      ({ email }) => server.mailbox.to(email).filter(({ subject }) => /reminder/.test(subject)).length,
    );
  };
  expect(await remindersAfter(2 * DAY - HOUR)).toEqual([0, 0, 0]);
  expect(await remindersAfter(6 * HOUR)).toEqual([1, 0, 0]);
});
