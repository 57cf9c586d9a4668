import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, shift } from '@hypno/contract/time';
import { daySchema } from '@hypno/contract/today/schemas';
import { beforeEach, expect, test, vi } from 'vitest';
import { addRecording, assignItem, listenTo } from '../../testing/assignments';
import { arrangeBooking } from '../../testing/bookings';
import { seated } from '../../testing/call';
import { publishForm } from '../../testing/forms';
import { addClient, addStaff, createPractice, type Person } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();
const at = (time: string, day = '03') => `2027-02-${day}T${time}:00.000Z`;
const dayPath = (from = at('00:00'), to = shift(from, DAY)) =>
  `/today?from=${from}&to=${to}&weekFrom=${at('00:00', '01')}`;
const dayOf = async (person: Person, from?: string, to?: string) =>
  daySchema.parse(await person.get(dayPath(from, to)));

beforeEach(() => server.clock.freeze(at('09:55')));

async function practice() {
  const dana = await createPractice(server);
  return { dana, sam: await addClient(server, dana) };
}

test('each session says who it is with and whether they are ready, in one query', async () => {
  const { dana, sam } = await practice();
  const parent = await addClient(server, dana, {
    name: 'Anna Berg',
    child: { name: 'Leo Berg', dateOfBirth: '2016-05-01' },
  });
  await arrangeBooking(server, sam, { start: at('10:00', '01'), status: 'completed' });
  const first = await arrangeBooking(server, sam, { start: at('10:00'), priceMinor: 10000, paidMinor: 3000 });
  await arrangeBooking(server, parent, { start: at('12:00') });
  await arrangeBooking(server, parent, {
    start: at('14:00'),
    status: 'pending_payment',
    holdExpiresAt: at('10:05'),
  });
  await arrangeBooking(server, parent, { start: at('10:00', '05'), priceMinor: 10000 });
  await seated(sam, first.id);
  await publishForm(dana);

  const queries = vi.spyOn(server.platform.database.pool, 'query');
  const day = await dayOf(dana);
  expect(queries).toHaveBeenCalledOnce();
  queries.mockRestore();

  expect(day.sessions).toMatchObject([
    {
      clientName: 'Sam Okafor',
      guardianName: null,
      status: 'in_waiting',
      clientCame: true,
      balanceDueMinor: 7000,
    },
    { clientName: 'Leo Berg', guardianName: 'Anna Berg', previousStart: null, formsComplete: false },
  ]);
  expect(Date.parse(day.sessions[0]!.previousStart!)).toBe(Date.parse(at('10:00', '01')));
  expect(day.following).toMatchObject({ clientName: 'Leo Berg', balanceDueMinor: 0 });
  expect(day.weekStarts).toHaveLength(4);
  expect((await dana.get(`/bookings/${first.id}`)).balanceMinor).toBe(7000);
});

test('a day is hers alone, even for an admin, and a session across midnight is on both days', async () => {
  const { dana, sam } = await practice();
  const priya = await addStaff(server, dana, 'practitioner');
  const late = await arrangeBooking(server, await addClient(server, priya), { start: at('23:30') });

  expect(await dayOf(dana)).toMatchObject({ sessions: [], following: null, weekStarts: [] });
  expect((await dana.request('GET', `/bookings/${late.id}/detail`)).status).toBe(404);
  expect((await dana.request('POST', `/bookings/${late.id}/complete`)).status).toBe(404);
  expect((await sam.request('GET', dayPath())).status).toBe(403);
  expect((await dayOf(priya)).sessions).toMatchObject([{ id: late.id }]);
  expect((await dayOf(priya, at('00:00', '04'))).sessions).toMatchObject([{ id: late.id }]);
  expect((await priya.request('GET', dayPath(at('00:00'), at('00:00', '09')))).body.message).toMatch(
    /one day/,
  );
});

test('what needs her is listed until it is dealt with', async () => {
  const { dana, sam } = await practice();
  const { id } = await arrangeBooking(server, sam, { start: at('08:00') });
  const reflection = `/reflections/${randomUUID()}`;
  const version = { phone: 1 };
  await sam.put(reflection, {
    clientProfileId: sam.profileId,
    body: 'Calmer',
    version,
    writtenAt: at('09:00'),
  });
  expect(await dayOf(dana)).toMatchObject({ unsettled: [{ id }], withoutNote: [], newReflections: [] });

  await dana.post(`/bookings/${id}/complete`);
  await sam.put(`${reflection}/sharing`, { shared: true, version, chosenAt: at('09:01') });
  expect(await dayOf(dana)).toMatchObject({
    unsettled: [],
    withoutNote: [{ id }],
    newReflections: [{ clientName: sam.name }],
  });

  await dana.put(`/bookings/${id}/note`, { body: 'Went well', version });
  await sam.put(`${reflection}/sharing`, { shared: false, version, chosenAt: at('09:02') });
  expect(await dayOf(dana)).toMatchObject({ withoutNote: [], newReflections: [] });
});

test('homework since last time reaches her day and her list, as does a client who has stopped', async () => {
  const { dana, sam } = await practice();
  await arrangeBooking(server, sam, { start: at('08:00'), status: 'completed' });
  await arrangeBooking(server, sam, { start: at('15:00', '09') });
  const repeat = { weekdays: [1, 2, 3, 4, 5, 6, 7], endsOn: '2027-02-20' };
  const nightly = await assignItem(dana, sam, await addRecording(dana, 10), { repeat });
  server.clock.freeze(at('09:00', '09'));
  await sam.post('/listens', listenTo(nightly, at('22:00'), [[0, 10]]));

  expect(await dayOf(dana, at('00:00', '09'))).toMatchObject({
    sessions: [{ homeworkCompleted: 1, homeworkCounted: 6 }],
    stoppedListening: [{ clientName: sam.name, lastListenedOn: '2027-02-03' }],
  });
  expect((await dana.get('/clients')).clients).toMatchObject([
    { completed: 1, counted: 6, nextSessionStart: at('15:00', '09') },
  ]);
});

test('a no-show waits 15 minutes, refunds like a late cancellation once, and can be undone', async () => {
  const { dana, sam } = await practice();
  const { id } = await arrangeBooking(server, sam, { start: at('10:00'), priceMinor: 6000 });
  await server.db.updateTable('bookings').set({ paidMinor: 6000 }).where('id', '=', id).execute();
  const paid = {
    amountMinor: 6000,
    currency: 'GBP',
    kind: 'full',
    status: 'succeeded',
    provider: 'direct',
    providerRef: 'A1',
  } as const;
  await server.db
    .insertInto('payments')
    .values({ ...paid, practiceId: sam.practiceId, clientProfileId: sam.profileId, bookingId: id })
    .execute();
  const path = `/bookings/${id}/no-show`;

  server.clock.freeze(at('10:14'));
  await expect(dana.post(path)).rejects.toMatchObject({ code: 'too_early' });
  await expect(dana.post(`/bookings/${id}/complete`)).rejects.toMatchObject({ code: 'too_early' });
  server.clock.advance(MINUTE);
  await expect(sam.post(path)).rejects.toMatchObject({ status: 403 });
  expect(await dana.get(path)).toMatchObject({ refundMinor: 3000 });
  await Promise.all([dana.post(path), dana.post(path)]);
  expect(await sam.get(`/bookings/${id}`)).toMatchObject({ status: 'no_show', refundMinor: 3000 });

  await dana.delete(path);
  expect(await sam.get(`/bookings/${id}`)).toMatchObject({ status: 'confirmed', refundMinor: 0 });

  await dana.post(path);
  await server.db.updateTable('payments').set({ status: 'succeeded' }).where('bookingId', '=', id).execute();
  await expect(dana.delete(path)).rejects.toMatchObject({ code: 'refund_sent' });
  expect((await sam.get(`/bookings/${id}`)).status).toBe('no_show');
});

test('a client who came to wait is never a no-show, and a rebooked time cannot be taken back', async () => {
  const { dana, sam } = await practice();
  const came = await arrangeBooking(server, sam, { start: at('10:00') });
  const missed = await arrangeBooking(server, sam, { start: at('11:00') });
  await (await seated(sam, came.id)).send('room:leave');
  server.clock.freeze(at('11:20'));
  await expect(dana.post(`/bookings/${came.id}/no-show`)).rejects.toMatchObject({ code: 'client_came' });

  await dana.post(`/bookings/${missed.id}/no-show`);
  await arrangeBooking(server, sam, { start: at('11:30') });
  await expect(dana.delete(`/bookings/${missed.id}/no-show`)).rejects.toMatchObject({ code: 'slot_taken' });
});
