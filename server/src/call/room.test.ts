import { createHmac } from 'node:crypto';
import { HOUR, MINUTE, shift } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { arrangeBooking } from '../../testing/bookings';
import { deviceOf, seated } from '../../testing/call';
import { addClient, addStaff, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const turn = { urls: ['turn:turn.example.com'], secret: 'a relay secret' };
const server = serverForFile({ turn });
const offer = { kind: 'offer', link: 'a.b.0', round: 1, sdp: 'v=0' };

async function session() {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner);
  const booking = await arrangeBooking(server, client);
  const status = async () => (await practitioner.get(`/bookings/${booking.id}/room`)).status;
  return { practitioner, client, booking, id: booking.id, status };
}

async function inProgress() {
  const arranged = await session();
  const his = await seated(arranged.client, arranged.id);
  const hers = await seated(arranged.practitioner, arranged.id);
  await hers.send('room:admit');
  return { ...arranged, his, hers };
}

test('waiting, admitting, sending back and ending each reach both sides and the booking', async () => {
  const { practitioner, client, id, status } = await session();
  const hers = await seated(practitioner, id);
  expect(await status()).toBe('confirmed');
  expect(await hers.send('room:admit')).toMatchObject({ ok: false, status: 409 });
  const his = await seated(client, id);
  expect(await status()).toBe('in_waiting');

  for (const [command, event, expected] of [
    ['room:admit', 'room:admitted', { status: 'in_progress', sitting: 0 }],
    ['room:send-back', 'room:waiting', { status: 'in_waiting', sitting: 1 }],
    ['room:admit', 'room:admitted', { status: 'in_progress', sitting: 1 }],
    ['call:end', 'call:end', { status: 'completed', seats: { client: null, practitioner: null } }],
  ] as const) {
    await hers.send(command);
    for (const device of [his, hers])
      await expect.poll(() => device.heard(event).at(-1)).toMatchObject(expected);
    expect(await status()).toBe(expected.status);
  }
  expect(await his.send('call:signal', offer)).toMatchObject({ ok: false, status: 403 });
  expect(await his.join('resume')).toMatchObject({
    code: 'session_over',
    message: 'This session has ended.',
  });
});

test('Join opens ten minutes early and closes at the end, but cuts nobody off', async () => {
  const { practitioner, client, booking, id } = await session();
  const his = await deviceOf(client, id);
  server.clock.freeze(shift(booking.start, -10 * MINUTE - 1));
  expect(await his.join()).toMatchObject({ code: 'too_early' });
  server.clock.freeze(booking.end);
  expect(await his.join()).toMatchObject({ code: 'session_over' });
  server.clock.freeze(shift(booking.start, -10 * MINUTE));
  expect(await his.join()).toMatchObject({ ok: true });

  server.clock.freeze(shift(booking.end, 5 * MINUTE));
  const hers = await seated(practitioner, id);
  await hers.send('room:admit');
  for (const device of [his, hers]) await device.send('room:leave');
  for (const person of [client, practitioner]) {
    expect((await (await deviceOf(person, id)).join()).data.room.status).toBe('in_progress');
  }
});

test('nobody but the two people can join, signal, admit or look', async () => {
  const { practitioner, client, id, status } = await session();
  const [his, hers] = [await seated(client, id), await seated(practitioner, id)];
  const outsiders = [
    await addClient(server, practitioner),
    await addStaff(server, practitioner, 'practitioner'),
    await addStaff(server, practitioner, 'admin'),
    await createPractice(server),
  ];
  const devices = [];
  for (const outsider of outsiders) {
    const device = await deviceOf(outsider, id);
    devices.push(device);
    expect(await device.join('takeOver')).toMatchObject({ ok: false, status: 404 });
    expect(await device.send('call:signal', { ...offer, bookingId: id })).toMatchObject({ ok: false });
    for (const event of ['room:admit', 'room:send-back', 'room:leave', 'call:end']) {
      expect(await device.send(event)).toMatchObject({ ok: false });
    }
    for (const path of ['room', 'check-in']) {
      expect((await outsider.request('GET', `/bookings/${id}/${path}`)).status).toBe(404);
    }
  }
  expect(await his.send('room:admit')).toMatchObject({ ok: false, status: 403 });
  expect(await status()).toBe('in_waiting');

  await hers.send('call:signal', offer);
  await expect.poll(() => his.heard('call:signal')).toEqual([offer]);
  expect([hers, ...devices].flatMap((device) => device.heard('call:signal'))).toEqual([]);
  expect(devices.flatMap((device) => device.heard('room:waiting'))).toEqual([]);
});

test('a late, repeated or malformed event changes nothing', async () => {
  const { id, his, hers, status } = await inProgress();
  const { data: before } = await hers.send('room:admit');
  expect((await hers.send('room:admit')).data).toEqual(before);
  const { data: sentBack } = await hers.send('room:send-back', { bookingId: id, sitting: 0 });
  for (const late of ['room:admit', 'call:end', 'room:send-back']) {
    expect((await hers.send(late, { bookingId: id, sitting: 0 })).data).toEqual(sentBack);
  }
  for (const event of ['room:join', 'room:leave', 'room:admit', 'call:end', 'call:signal']) {
    for (const payload of [null, 'text', [], { bookingId: 7 }, { ...offer, sdp: 1 }]) {
      expect(await hers.send(event, payload)).toMatchObject({ ok: false, status: 400 });
    }
  }
  expect([await status(), his.heard('call:signal')]).toEqual(['in_waiting', []]);
});

test('a second device takes over only after asking, and the first cannot come back or take it out', async () => {
  const { client, id, his, hers } = await inProgress();
  const tablet = await deviceOf(client, id);
  expect(await tablet.join()).toMatchObject({ code: 'seat_taken' });
  expect((await tablet.join('takeOver')).data.room.status).toBe('in_progress');
  await expect.poll(() => his.heard('room:replaced')).toHaveLength(1);
  expect(await his.join('resume')).toMatchObject({ code: 'replaced' });
  expect(await his.send('call:signal', offer)).toMatchObject({ ok: false });
  expect((await his.send('room:leave')).data.seats.client).toEqual({
    attempt: tablet.attempt,
    connected: true,
  });
  await hers.send('call:signal', offer);
  await expect.poll(() => tablet.heard('call:signal')).toHaveLength(1);
  expect(his.heard('call:signal')).toEqual([]);
});

test('a practitioner is in one call at a time', async () => {
  const { practitioner, booking, his, hers } = await inProgress();
  const next = await addClient(server, practitioner);
  const { id } = await arrangeBooking(server, next, { start: booking.end });
  server.clock.set(booking.end);
  await seated(next, id);
  const second = await deviceOf(practitioner, id);
  expect(await second.send('room:admit')).toMatchObject({ code: 'in_another_call' });
  expect(await second.join()).toMatchObject({ code: 'seat_taken' });
  await second.join('takeOver');
  expect(await second.send('room:admit')).toMatchObject({ ok: true });
  await expect.poll(() => hers.heard('room:replaced')).toHaveLength(1);
  await expect.poll(() => his.heard('room:admitted').at(-1).seats.practitioner).toBeNull();
});

test('an ended session can be reopened for ten minutes, by her alone', async () => {
  const { practitioner, client, id, hers, status } = await inProgress();
  server.clock.freeze();
  await hers.send('call:end');
  expect((await client.request('POST', `/bookings/${id}/reopen`)).status).toBe(403);
  server.clock.advance(10 * MINUTE);
  await practitioner.post(`/bookings/${id}/reopen`);
  expect((await (await deviceOf(client, id)).join()).data.room.status).toBe('in_progress');

  await hers.send('call:end');
  server.clock.advance(10 * MINUTE + 1);
  await expect(practitioner.post(`/bookings/${id}/reopen`)).rejects.toMatchObject({ code: 'cannot_reopen' });
  expect(await status()).toBe('completed');
});

test('relay credentials are signed with the secret and expire after any session would', async () => {
  const { client, id } = await session();
  server.clock.freeze();
  const [{ urls, username, credential }] = (await (await deviceOf(client, id)).join()).data.iceServers;
  expect(urls).toEqual(turn.urls);
  expect(credential).toBe(createHmac('sha1', turn.secret).update(username).digest('base64'));
  expect(parseInt(username)).toBe(Math.floor(Date.parse(shift(server.clock.now(), 12 * HOUR)) / 1000));
});
