import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@hypno/contract/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { at, openDiary, pressOnSheet } from '../../testing/diary';
import { addClient } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';
import { TEST_DELAY_MS } from './test-provider';

const server = serverForFile();
const START = at(3, '09:00');

describe('test payments', () => {
  beforeEach(() => void (server.platform.config.payments = 'test'));

  test('the server sets the amount, and asking again, before or after, charges once', async () => {
    const { client, hold } = await openDiary(server);
    const { id: bookingId } = await hold(START);
    const start = () => client.post('/payments/intent', { bookingId, amountMinor: 1 });
    const [first, second] = await Promise.all([start(), start()]);
    expect(second).toMatchObject({
      id: first.id,
      kind: 'deposit',
      amountMinor: 3000,
      status: 'pending',
      provider: 'test',
    });

    server.clock.advance(TEST_DELAY_MS);
    await server.runJobs();
    expect(await start()).toMatchObject({ id: first.id, status: 'succeeded' });
    expect(await client.get(`/bookings/${bookingId}`)).toMatchObject({
      status: 'confirmed',
      paidMinor: 3000,
      simulated: true,
    });
  });

  test('with no deposit, the session is paid in full', async () => {
    const { client, hold, pay } = await openDiary(server, { depositMinor: 0 });
    const { id: bookingId } = await hold(START);
    expect((await client.request('POST', '/payments/intent', { bookingId, kind: 'deposit' })).status).toBe(
      409,
    );
    expect(await pay({ bookingId })).toMatchObject({ kind: 'full', amountMinor: 6000 });
  });

  test('a failed payment leaves the hold, and can be tried again', async () => {
    const { client, hold, pay } = await openDiary(server);
    const { id: bookingId } = await hold(START);
    const payment = await client.post('/payments/intent', { bookingId, waitForSheet: true });
    server.clock.advance(MINUTE);
    expect(await server.stranger.get(payment.sheetUrl)).toContain('No money moves');
    await pressOnSheet(server.stranger, payment, 'fail');
    await pressOnSheet(server.stranger, payment, 'pay');
    expect((await client.get(`/payments/${payment.id}`)).status).toBe('failed');
    expect((await client.get(`/bookings/${bookingId}`)).status).toBe('pending_payment');

    await pay({ bookingId });
    expect(await client.get(`/bookings/${bookingId}`)).toMatchObject({
      status: 'confirmed',
      paidMinor: 3000,
    });
  });

  test('a repeated purchase of a package grants it once, and staff cannot call it received', async () => {
    const { owner, client, pay, credits } = await openDiary(server);
    const offer = await owner.post('/packages', {
      name: 'Course',
      sessions: 4,
      priceMinor: 20_000,
      validDays: 90,
    });
    const intent = { id: randomUUID(), packageId: offer.id, clientProfileId: client.profileId };
    await client.post('/payments/intent', { ...intent, waitForSheet: true });
    expect((await owner.request('POST', `/payments/${intent.id}/received`)).body.code).toBe('test_payment');
    await pay(intent);
    await pay(intent);
    expect(await credits()).toMatchObject([{ remaining: 4 }]);
  });

  test('the sheet shows the practice’s text as text, and its link expires', async () => {
    const { owner, client, service, hold } = await openDiary(server);
    await owner.patch(`/services/${service.id}`, { name: '<b>Calm</b> & co' });
    const { sheetUrl } = await client.post('/payments/intent', {
      bookingId: (await hold(START)).id,
      waitForSheet: true,
    });
    expect(await server.stranger.get(sheetUrl)).toContain('&lt;b&gt;Calm&lt;/b&gt; &amp; co');
    expect((await server.stranger.request('GET', sheetUrl.slice(0, -8))).status).toBe(404);
    server.clock.advance(DAY);
    expect(await server.stranger.request('GET', sheetUrl)).toMatchObject({
      status: 404,
      body: expect.stringContaining('expired'),
    });
  });
});

describe('direct payments', () => {
  beforeEach(() => void (server.platform.config.payments = 'direct'));

  async function holdAndOpenSheet() {
    const diary = await openDiary(server);
    await diary.owner.patch('/practice', { paymentInstructions: 'Transfer to 00-00-00 12345678' });
    const { id: bookingId } = await diary.hold(START);
    const payment = await diary.client.post('/payments/intent', { bookingId });
    return { ...diary, bookingId, payment, booking: () => diary.client.get(`/bookings/${bookingId}`) };
  }

  test('“I have paid” confirms the booking, and only staff make it paid', async () => {
    const { owner, client, payment, booking, hold } = await holdAndOpenSheet();
    const sheet = await server.stranger.get(payment.sheetUrl);
    expect(sheet).toContain('Transfer to 00-00-00 12345678');
    expect(sheet).toContain(payment.providerRef);
    await pressOnSheet(server.stranger, payment, 'pay');
    server.clock.advance(MINUTE);
    expect((await booking()).status).toBe('pending_payment');

    await pressOnSheet(server.stranger, payment, 'paid');
    await pressOnSheet(server.stranger, payment, 'paid');
    expect(await booking()).toMatchObject({
      status: 'confirmed',
      paidMinor: 0,
      claimedMinor: 3000,
      balanceMinor: 3000,
    });
    const second = { bookingId: (await hold(at(4, '09:00'))).id };
    expect((await client.request('POST', '/payments/intent', second)).body.code).toBe('claim_outstanding');
    expect((await client.request('POST', `/payments/${payment.id}/received`)).status).toBe(403);

    const found = await owner.get(
      `/payments?needsAction=true&search=${payment.providerRef.replace('-', '+')}`,
    );
    expect(found.payments).toMatchObject([{ id: payment.id, clientName: client.name }]);
    await Promise.all([1, 2].map(() => owner.post(`/payments/${payment.id}/received`)));
    expect(await booking()).toMatchObject({ paidMinor: 3000, claimedMinor: 0, simulated: false });
    expect((await client.request('POST', '/payments/intent', second)).status).toBe(200);
  });

  test('declining a claim cancels the session, but declining a balance only makes it owed again', async () => {
    const { owner, client, payment, booking, hold } = await holdAndOpenSheet();
    await pressOnSheet(server.stranger, payment, 'paid');
    await owner.post(`/payments/${payment.id}/decline`);
    expect(await booking()).toMatchObject({
      status: 'cancelled',
      cancelReason: 'payment_declined',
      refundMinor: 0,
    });

    const { id: bookingId } = await hold(START);
    await owner.post(`/payments/${(await client.post('/payments/intent', { bookingId })).id}/received`);
    const balance = await client.post('/payments/intent', { bookingId, kind: 'balance' });
    await pressOnSheet(server.stranger, balance, 'paid');
    await owner.post(`/payments/${balance.id}/decline`);
    expect(await client.get(`/bookings/${bookingId}`)).toMatchObject({
      status: 'confirmed',
      balanceMinor: 3000,
    });
  });

  test('a payment after the hold confirms the booking if the slot is still free; a claim does not', async () => {
    const { owner, payment, booking } = await holdAndOpenSheet();
    server.clock.advance(11 * MINUTE);
    await pressOnSheet(server.stranger, payment, 'paid');
    expect((await booking()).status).toBe('cancelled');
    await owner.post(`/payments/${payment.id}/received`);
    expect(await booking()).toMatchObject({
      status: 'confirmed',
      paidMinor: 3000,
      refundMinor: 0,
      cancelReason: null,
    });
  });

  test('A lets 09:00 lapse, B books it, A’s 3000 arrives: B keeps it and A is refunded once', async () => {
    const { owner, client, payment, booking, bookingId, hold, refunds } = await holdAndOpenSheet();
    server.clock.advance(11 * MINUTE);
    const other = await addClient(server, owner);
    const theirs = await hold(START, other);
    await owner.post(
      `/payments/${(await other.post('/payments/intent', { bookingId: theirs.id })).id}/received`,
    );

    await Promise.all([1, 2].map(() => owner.post(`/payments/${payment.id}/received`)));
    expect((await other.get(`/bookings/${theirs.id}`)).status).toBe('confirmed');
    const made = await refunds(bookingId);
    expect(made).toMatchObject([{ amountMinor: 3000, status: 'pending' }]);
    expect((await server.mailbox.next(client.email, /refunded/)).text).toContain('after the hold had ended');

    await owner.post(`/payments/${made[0]!.id}/refund-sent`);
    expect(await booking()).toMatchObject({ status: 'cancelled', refundMinor: 3000, refundPending: false });
    expect((await client.get(`/payments/${payment.id}`)).status).toBe('refunded');
  });

  test('money that arrives after a late cancellation is refunded on the same terms', async () => {
    const { owner, client, payment, bookingId, booking } = await holdAndOpenSheet();
    await pressOnSheet(server.stranger, payment, 'paid');
    server.clock.freeze(at(3, '07:00'));
    expect((await client.post(`/bookings/${bookingId}/cancel`)).refundMinor).toBe(0);
    await owner.post(`/payments/${payment.id}/received`);
    expect(await booking()).toMatchObject({ paidMinor: 3000, refundMinor: 1500 });
  });

  test('a package is granted when its money is received, as it was when bought', async () => {
    const { owner, client, credits } = await openDiary(server);
    const offer = await owner.post('/packages', {
      name: 'Course',
      sessions: 4,
      priceMinor: 20_000,
      validDays: 90,
    });
    const payment = await client.post('/payments/intent', {
      packageId: offer.id,
      clientProfileId: client.profileId,
    });
    await pressOnSheet(server.stranger, payment, 'paid');
    await owner.patch(`/packages/${offer.id}`, { sessions: 2, active: false });
    expect(await credits()).toEqual([]);
    await owner.post(`/payments/${payment.id}/received`);
    expect(await credits()).toMatchObject([{ remaining: 4, expiresAt: at(90, '08:00') }]);
    expect((await client.get('/packages')).packages).toEqual([]);
  });
});
