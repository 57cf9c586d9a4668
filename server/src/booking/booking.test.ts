import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@hypno/contract/time';
import { describe, expect, test } from 'vitest';
import { at, everyDay, openDiary } from '../../testing/diary';
import { publishForm } from '../../testing/forms';
import { addClient, addStaff } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';
import { asMember } from '../platform/scope';
import { readSlots } from './diary';

const server = serverForFile();

describe('slots', () => {
  test('New York’s Mondays at 09:00 move on a London clock as each country changes its time', async () => {
    const diary = await openDiary(server, {
      timezone: 'America/New_York',
      priceMinor: 0,
      depositMinor: 0,
      now: '2027-03-02T00:00:00Z',
    });
    await diary.owner.put('/working-hours', { weekly: [{ weekday: 1, from: '9:00', to: '10:00' }] });
    const starts = (await diary.starts()).filter((start) => /^2027-03-(08|15|29)/.test(start));

    const inLondon = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: 'Europe/London' });
    expect(starts.map((start) => inLondon.format(new Date(start)))).toEqual(['14:00', '13:00', '14:00']);
    for (const start of starts) expect((await diary.hold(start)).status).toBe('confirmed');
  });

  test('only a slot that is offered can be booked, however its time is spelt', async () => {
    const { request, client, starts } = await openDiary(server);
    expect((await starts()).at(-1)).toBe(at(59, '16:00'));
    for (const start of [at(-1, '10:00'), at(1, '08:30'), at(1, '16:30'), at(1, '10:10'), at(61, '10:00')]) {
      expect((await request(client, start)).body.message).toBe('Slot no longer available');
    }
    expect((await request(client, '2031-01-07T12:00:00+02:00')).body.start).toBe(at(1, '10:00'));
  });

  test('time off and new hours close slots, and cancel nothing', async () => {
    const { owner, client, book, starts } = await openDiary(server);
    const { id } = await book(at(2, '10:00'));
    const off = await owner.post('/time-off', {
      firstDate: '2031-01-07',
      lastDate: '2031-01-08',
      to: '13:15',
    });
    expect(off.bookedSessions).toBe(1);
    expect((await starts()).find((start) => start > at(1, '00:00'))).toBe(at(2, '13:15'));

    await owner.delete(`/time-off/${off.id}`);
    expect(await starts()).toContain(at(1, '09:00'));
    await owner.put('/working-hours', { weekly: [] });
    expect(await starts()).toEqual([]);
    expect((await client.get(`/bookings/${id}`)).status).toBe('confirmed');
  });

  test('a practitioner keeps her own hours, and an admin anyone’s', async () => {
    const { owner } = await openDiary(server);
    const colleague = await addStaff(server, owner, 'practitioner');
    const hours = everyDay('10:00', '12:00');
    await owner.put(`/working-hours?practitionerId=${colleague.userId}`, hours);
    expect(await colleague.get('/working-hours')).toEqual(hours);
    expect(
      (await colleague.request('PUT', `/working-hours?practitionerId=${owner.userId}`, hours)).status,
    ).toBe(403);
    expect(
      (await colleague.request('PUT', '/working-hours', everyDay('12:00', '10:00'))).body.message,
    ).toMatch(/end after/);
  });

  test('sixty days of a nearly full diary take as many queries as an empty one', async () => {
    const { owner, client, hold, starts } = await openDiary(server, { priceMinor: 0, depositMinor: 0 });
    const countQueries = () =>
      asMember(server.platform, client, async (scope) => {
        let queries = 0;
        const db = scope.db.withPlugin({
          transformQuery: ({ node }) => node,
          transformResult: async ({ result }) => (queries++, result),
        });
        await readSlots({ ...scope, db }, { ...client, practitionerId: owner.userId, durationMin: 60 });
        return queries;
      });
    const whenEmpty = await countQueries();

    const first = await hold(at(0, '09:00'));
    const { id, ...row } = await server.db
      .selectFrom('bookings')
      .selectAll()
      .where('id', '=', first.id)
      .executeTakeFirstOrThrow();
    const others = (await starts()).filter((start) => /T(09|1[0-5]):00/.test(start));
    await server.db
      .insertInto('bookings')
      .values(
        others.map((start) => ({
          ...row,
          start,
          end: new Date(Date.parse(start) + 60 * MINUTE).toISOString(),
        })),
      )
      .execute();

    expect(await starts()).toEqual(Array.from({ length: 60 }, (_, day) => at(day, '16:00')));
    expect([whenEmpty, await countQueries()]).toEqual([4, 4]);
  });
});

describe('booking', () => {
  test('a free service is confirmed at once, by a mail with a calendar file that does not name it', async () => {
    const { owner, client, hold } = await openDiary(server, {
      priceMinor: 0,
      depositMinor: 0,
      ownerName: 'Dana; Whitlock',
    });
    const form = await publishForm(owner);
    const booking = await hold(at(2, '10:00'));
    expect(booking).toMatchObject({
      status: 'confirmed',
      paidMinor: 0,
      holdExpiresAt: null,
      formsDue: [{ id: form.id }],
    });

    const mail = await server.mailbox.next(client.email, /booked/);
    const calendar = mail.attachments[0]!.content.toString();
    expect(mail.text).toMatch(/8 January 2031 at 10:00 \(Europe\/London time\)/);
    expect(calendar).toContain('DTSTART:20310108T100000Z');
    expect(calendar).toContain('SUMMARY:Your session with Dana\\; Whitlock');
    expect(mail.text + calendar).not.toMatch(/smoking/i);
    expect((await server.mailbox.next(owner.email, /booked/)).text).not.toContain(client.name);
  });

  test('the terms must be accepted, and be the ones that were shown', async () => {
    const { request, client } = await openDiary(server);
    const agreed = {
      priceMinor: 5000,
      depositMinor: 3000,
      currency: 'GBP',
      cancellationHours: 24,
      lateCancelRefundPct: 50,
    };
    expect((await request(client, at(2, '10:00'), { termsAccepted: false })).body.message).toMatch(
      /Accept the cancellation terms/,
    );
    expect((await request(client, at(2, '10:00'), { agreed })).body.code).toBe('terms_changed');
    expect((await request(client, at(2, '10:00'), { agreed: { ...agreed, priceMinor: 6000 } })).status).toBe(
      200,
    );
  });

  test('price and terms stay as they were booked', async () => {
    const { owner, client, service, hold, pay } = await openDiary(server);
    const { id } = await hold(at(2, '10:00'));
    await owner.patch(`/services/${service.id}`, { priceMinor: 9000, active: false });
    await owner.patch('/practice', { cancellationHours: 72, lateCancelRefundPct: 0 });
    expect((await pay({ bookingId: id, kind: 'full' })).amountMinor).toBe(6000);
    expect(await client.get(`/bookings/${id}/cancellation`)).toMatchObject({
      late: false,
      refundMinor: 6000,
    });
    expect((await client.get('/services')).services).toEqual([]);
    expect((await owner.request('PATCH', `/services/${service.id}`, { priceMinor: 100 })).body.field).toBe(
      'depositMinor',
    );
  });

  test('overlapping requests at once give one hold, and the next hour stays free', async () => {
    const { owner, client, request } = await openDiary(server);
    const other = await addClient(server, owner);
    const replies = await Promise.all([request(client, at(2, '10:00')), request(other, at(2, '10:30'))]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const winner = replies.findIndex(({ status }) => status === 200);
    expect((await request(winner ? client : other, replies[winner]!.body.end)).status).toBe(200);
  });

  test('200 racing requests for one slot give one hold', async () => {
    const { owner, request } = await openDiary(server);
    const clients = await Promise.all(Array.from({ length: 10 }, () => addClient(server, owner)));
    const replies = await Promise.all(
      Array.from({ length: 200 }, (_, n) => request(clients[n % 10]!, at(2, '10:00'))),
    );
    expect(replies.filter(({ body }) => body.status === 'pending_payment')).toHaveLength(1);
    expect(
      replies.filter(({ status, body }) => status === 409 && body.message === 'Slot no longer available'),
    ).toHaveLength(199);
  });

  test('a hold lasts ten minutes, with no job to end it', async () => {
    const { owner, client, hold, request } = await openDiary(server);
    const other = await addClient(server, owner);
    const { id } = await hold(at(2, '10:00'));
    await server.db.deleteFrom('jobs').where('key', '=', id).execute();
    server.clock.advance(10 * MINUTE - 1);
    expect((await request(other, at(2, '10:00'))).status).toBe(409);

    server.clock.advance(1);
    expect(await client.get(`/bookings/${id}`)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'hold_ended',
    });
    expect((await client.get('/bookings')).bookings).toEqual([]);
    expect((await client.request('POST', '/payments/intent', { bookingId: id })).body.code).toBe(
      'hold_ended',
    );
    expect((await request(other, at(2, '10:00'))).status).toBe(200);
  });

  test('a profile has one hold, and a repeated request gives the same one', async () => {
    const { client, hold, starts } = await openDiary(server);
    await hold(at(2, '10:00'));
    const id = randomUUID();
    await hold(at(3, '10:00'), client, { id });
    await hold(at(3, '10:00'), client, { id });
    expect((await client.get('/bookings?when=upcoming')).bookings).toMatchObject([{ id }]);
    expect(await starts()).toContain(at(2, '10:00'));
  });

  test('nobody books for, sees or changes another client’s session', async () => {
    const { owner, client, book, request } = await openDiary(server);
    const { id } = await book(at(2, '10:00'));
    const other = await addClient(server, owner);
    expect((await request(other, at(3, '10:00'), { clientProfileId: client.profileId })).status).toBe(404);
    expect((await other.request('POST', '/payments/intent', { bookingId: id })).status).toBe(404);
    for (const outsider of [other, await addStaff(server, owner, 'practitioner')]) {
      expect((await outsider.request('POST', `/bookings/${id}/cancel`)).status).toBe(404);
      expect((await outsider.request('POST', `/bookings/${id}/move`, { start: at(3, '10:00') })).status).toBe(
        404,
      );
      expect((await outsider.get('/bookings')).bookings).toEqual([]);
      expect((await outsider.get('/payments')).payments).toEqual([]);
    }
  });

  test('lists are by date in practice time, in pages', async () => {
    const { owner, client, hold } = await openDiary(server, {
      priceMinor: 0,
      depositMinor: 0,
      timezone: 'Pacific/Auckland',
    });
    for (const day of [0, 1, 2]) await hold(at(day, '21:00'));
    const listed = async (query: string) =>
      (await owner.get(`/bookings?${query}`)).bookings.map((each: any) => each.start);
    expect(await listed('from=2031-01-08&to=2031-01-08')).toEqual([at(1, '21:00')]);
    expect((await client.get('/bookings?limit=2')).nextOffset).toBe(2);
    server.clock.advance(2 * DAY);
    expect(await listed('when=past')).toEqual([at(1, '21:00'), at(0, '21:00')]);
    expect(await listed('when=upcoming')).toEqual([at(2, '21:00')]);
  });

  test('a suggested session holds nothing, and goes once it is taken or the client books', async () => {
    const { owner, client, service, hold, book } = await openDiary(server);
    const url = `/clients/${client.profileId}/suggested-session`;
    await owner.put(url, { serviceId: service.id, start: at(7, '10:00') });
    expect((await client.get(url)).suggestion).toMatchObject({
      start: at(7, '10:00'),
      serviceName: service.name,
    });
    await hold(at(7, '10:30'), await addClient(server, owner));
    expect((await client.get(url)).suggestion).toBeNull();

    await owner.put(url, { serviceId: service.id, start: at(8, '10:00') });
    await book(at(9, '10:00'));
    expect((await client.get(url)).suggestion).toBeNull();
  });
});
