import { MINUTE, shift } from '@hypno/contract/time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { arrangeBooking } from '../../testing/bookings';
import { deviceOf, seated } from '../../testing/call';
import { publishForm } from '../../testing/forms';
import { addClient, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

async function session() {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner);
  const booking = await arrangeBooking(server, client);
  const arrivals = async () => (await practitioner.get('/arrivals')).arrivals;
  const status = async () => (await practitioner.get(`/bookings/${booking.id}/room`)).status;
  return { practitioner, client, booking, id: booking.id, arrivals, status };
}

test('leaving the waiting room returns the booking to confirmed', async () => {
  const { client, id, arrivals, status } = await session();
  server.clock.freeze();
  const his = await seated(client, id);
  expect(await arrivals()).toMatchObject([{ bookingId: id, name: 'Sam Okafor', since: server.clock.now() }]);
  await his.send('room:leave');
  expect([await arrivals(), await status()]).toEqual([[], 'confirmed']);
});

test('a client whose app closes leaves the list, and keeps their place if it comes back, even past the end', async () => {
  const { client, booking, id, arrivals, status } = await session();
  const his = await seated(client, id);
  const waiting = await arrivals();
  his.socket.close();
  await expect.poll(arrivals).toEqual([]);
  expect(await status()).toBe('confirmed');
  server.clock.set(shift(booking.end, MINUTE));
  await (await deviceOf(client, id, his.attempt)).join('resume');
  expect(await arrivals()).toEqual(waiting);
});

test('a dropped practitioner keeps her seat, and the client stays admitted', async () => {
  const { practitioner, client, id, status } = await session();
  const [his, hers] = [await seated(client, id), await seated(practitioner, id)];
  await hers.send('room:admit');
  hers.socket.close();
  const herSeat = () => his.heard('room:admitted').at(-1)?.seats.practitioner;
  await expect.poll(herSeat).toEqual({ attempt: hers.attempt, connected: false });
  const again = await seated(practitioner, id);
  await expect.poll(herSeat).toEqual({ attempt: again.attempt, connected: true });
  expect(await status()).toBe('in_progress');
});

test('a seat whose server died is given up, and a session cancelled elsewhere is closed', async () => {
  const [orphaned, cancelled] = [await session(), await session()];
  await seated(orphaned.client, orphaned.id);
  const his = await seated(cancelled.client, cancelled.id);
  await server.db
    .updateTable('callSeats')
    .set({ socketId: 'on a dead server', seenAt: sql`clock_timestamp() - interval '1 minute'` })
    .where('bookingId', '=', orphaned.id)
    .execute();
  await server.db
    .updateTable('bookings')
    .set({ status: 'cancelled' })
    .where('id', '=', cancelled.id)
    .execute();
  await expect.poll(() => his.heard('call:end')).toMatchObject([{ status: 'cancelled' }]);
  await expect.poll(orphaned.status).toBe('confirmed');
});

test('the next client is told the truth about her, and nothing about anyone else', async () => {
  const { practitioner, client, booking, id } = await session();
  const next = await addClient(server, practitioner, { name: 'Noor Haddad' });
  const later = await arrangeBooking(server, next, { start: booking.end });
  const told = async () => (await next.get(`/bookings/${later.id}/room`)).practitioner;
  server.clock.set(shift(booking.end, -5 * MINUTE));
  const waiting = await seated(next, later.id);
  expect(await told()).toEqual({ place: 'away', lateMinutes: 0, overrunning: false });

  await seated(client, id);
  const hers = await seated(practitioner, id);
  const announcements = waiting.heard('changed').length;
  await hers.send('room:admit');
  await expect.poll(() => waiting.heard('changed').length).toBeGreaterThan(announcements);
  expect(await told()).toMatchObject({ place: 'busy', overrunning: false });
  server.clock.advance(6 * MINUTE);
  await practitioner.put(`/bookings/${later.id}/running-late`, { minutes: 10 });
  expect(await told()).toEqual({ place: 'busy', lateMinutes: 10, overrunning: true });
  const everything = JSON.stringify([waiting.socket.heard, await next.get(`/bookings/${later.id}/room`)]);
  expect(everything).not.toMatch(new RegExp(`Sam|${id}|${client.profileId}`));

  await hers.send('call:end');
  await seated(practitioner, later.id);
  expect(await told()).toMatchObject({ place: 'here', overrunning: false });
});

test('after a minute she gets one neutral mail, unless she is connected', async () => {
  const { practitioner, client, id } = await session();
  const mails = () => server.mailbox.to(practitioner.email).filter(({ subject }) => /waiting/.test(subject));
  const pass = async (ms: number) => {
    server.clock.advance(ms);
    await server.runJobs();
  };
  server.clock.freeze();
  const her = await practitioner.connect();
  const herSocketId = her.id!;
  const his = await seated(client, id);
  await pass(MINUTE);
  her.close();
  await expect.poll(() => server.platform.io.sockets.sockets.has(herSocketId)).toBe(false);
  await pass(MINUTE - 1);
  expect(mails()).toEqual([]);
  await pass(1);
  const mail = await server.mailbox.next(practitioner.email, /waiting/);
  expect(mail.subject + mail.text).not.toMatch(/Sam|hypno/i);

  await his.send('room:leave');
  await his.join();
  await pass(5 * MINUTE);
  expect(mails()).toHaveLength(1);
});

test('a check-in is stored encrypted, reaches her, and is offered again next time', async () => {
  const { practitioner, client, booking, id } = await session();
  const answers = {
    phone: '+44 7700 900123',
    emergencyName: 'Ife Okafor',
    emergencyPhone: '07700 900456',
    location: '4 Quiet Lane',
    playAlertnessRecording: true,
  };
  const refused = await client.request('PUT', `/bookings/${id}/check-in`, { ...answers, location: '  ' });
  expect(refused).toMatchObject({ status: 400, body: { field: 'location' } });
  await client.put(`/bookings/${id}/check-in`, answers);
  expect(await practitioner.get(`/bookings/${id}/check-in`)).toEqual({ answers, confirmed: true });
  expect(JSON.stringify(await server.db.selectFrom('checkIns').selectAll().execute())).not.toContain('Quiet');
  const next = await arrangeBooking(server, client, { start: booking.end });
  expect(await client.get(`/bookings/${next.id}/check-in`)).toEqual({ answers, confirmed: false });
});

test('a missing form keeps the client out, and she sees that they are filling it in', async () => {
  const { practitioner, client, id, arrivals, status } = await session();
  await publishForm(practitioner);
  expect(await (await deviceOf(client, id)).join()).toMatchObject({ code: 'forms_missing' });
  expect([await status(), await arrivals()]).toEqual(['confirmed', []]);
  await client.post(`/bookings/${id}/filling-forms`);
  expect(await arrivals()).toMatchObject([{ bookingId: id, state: 'fillingForms' }]);
  server.clock.advance(21 * MINUTE);
  expect(await arrivals()).toEqual([]);
});

test('a session that is moved forgets that anyone came or was late', async () => {
  const { practitioner, client, booking, id } = await session();
  await (await seated(client, id)).send('room:leave');
  await practitioner.put(`/bookings/${id}/running-late`, { minutes: 10 });
  const moved = { start: booking.end, end: shift(booking.end, 60 * MINUTE) };
  await server.db.updateTable('bookings').set(moved).where('id', '=', id).execute();
  const room = await server.db.selectFrom('callRooms').selectAll().where('bookingId', '=', id).execute();
  expect(room).toMatchObject([{ firstWaitedAt: null, lateMinutes: 0 }]);
});
