import { DAY, HOUR, MINUTE, shift } from '@hypno/contract/time';
import { describe, expect, test } from 'vitest';
import { at, openDiary } from '../../testing/diary';
import { addClient } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';
import { asMember } from '../platform/scope';
import { settleNoShow, undoNoShowSettlement } from './no-show';

const server = serverForFile();
const START = at(3, '14:00');

describe('cancelling', () => {
  test.each([
    ['GBP', 6000, 24 * HOUR, 6000],
    ['GBP', 6000, 24 * HOUR - 1, 3000],
    ['GBP', 3333, 5 * HOUR, 1667],
    ['JPY', 6001, 5 * HOUR, 3001],
    ['KWD', 12_505, 5 * HOUR, 6253],
  ])('%s %i paid, %i ms before the start, refunds %i', async (currency, priceMinor, notice, refundMinor) => {
    const { client, book, refunds, starts } = await openDiary(server, { currency, priceMinor });
    const { id } = await book(START);
    server.clock.freeze(shift(START, -notice));
    const preview = await client.get(`/bookings/${id}/cancellation`);
    expect(preview.refundMinor).toBe(refundMinor);
    expect(await client.post(`/bookings/${id}/cancel`, preview)).toMatchObject({
      status: 'cancelled',
      refundMinor,
    });
    expect(await refunds(id)).toMatchObject([{ amountMinor: refundMinor, currency, status: 'pending' }]);
    expect(await starts()).toContain(START);
  });

  test('the practitioner cancelling two hours before, tapping twice, makes one full refund', async () => {
    const { owner, client, book, refunds } = await openDiary(server);
    const { id } = await book(START);
    server.clock.freeze(shift(START, -2 * HOUR));
    await Promise.all([owner.post(`/bookings/${id}/cancel`), owner.post(`/bookings/${id}/cancel`)]);
    expect(await refunds(id)).toMatchObject([{ amountMinor: 6000 }]);
    const mail = await server.mailbox.next(client.email, /cancelled/);
    expect(mail.text).toContain('You will be refunded £60.00.');
    expect(mail.attachments[0]!.content.toString()).toContain('STATUS:CANCELLED');
  });

  test('a refund that changed after its preview is asked about again', async () => {
    const { client, book } = await openDiary(server);
    const { id } = await book(START);
    const preview = await client.get(`/bookings/${id}/cancellation`);
    server.clock.freeze(shift(START, -HOUR));
    expect((await client.request('POST', `/bookings/${id}/cancel`, preview)).body.code).toBe(
      'refund_changed',
    );
    server.clock.freeze(shift(START, HOUR));
    expect((await client.request('POST', `/bookings/${id}/cancel`)).body.code).toBe('session_over');
    expect((await client.get(`/bookings/${id}`)).status).toBe('confirmed');
  });

  test('a no-show refunds like a late cancellation, and can be undone until the refund is sent', async () => {
    const { owner, book, refunds } = await openDiary(server);
    const { id } = await book(START);
    const asOwner = (step: typeof settleNoShow) =>
      asMember(server.platform, owner, (scope) => step(scope, id));
    await asOwner(settleNoShow);
    await asOwner(undoNoShowSettlement);
    expect(await refunds(id)).toEqual([]);

    await asOwner(settleNoShow);
    const [refund] = await refunds(id);
    expect(await owner.post(`/payments/${refund!.id}/refund-sent`)).toMatchObject({
      amountMinor: 3000,
      status: 'succeeded',
    });
    await expect(asOwner(undoNoShowSettlement)).rejects.toThrow('The refund has been sent');
  });
});

describe('moving', () => {
  test('a client can before the cutoff, and the practitioner after it too', async () => {
    const { owner, client, book, hold, starts } = await openDiary(server);
    const { id } = await book(START);
    await hold(at(4, '10:00'), await addClient(server, owner));
    const move = (who: typeof owner, start: string) => who.request('POST', `/bookings/${id}/move`, { start });

    expect((await move(client, at(4, '10:30'))).body.message).toBe('Slot no longer available');
    expect((await move(client, at(3, '14:30'))).body).toMatchObject({ end: at(3, '15:30'), paidMinor: 6000 });
    const calendar = (await server.mailbox.next(client.email, /moved/)).attachments[0]!.content.toString();
    expect(calendar).toMatch(new RegExp(`UID:${id}\\s+SEQUENCE:1`));

    server.clock.freeze(at(3, '09:00'));
    expect((await move(client, at(5, '10:00'))).body.code).toBe('too_late');
    expect((await move(owner, at(5, '10:00'))).body.start).toBe(at(5, '10:00'));
    expect(await starts()).toContain(START);
  });
});

describe('balances', () => {
  test('the rest of the price falls due 24 hours before the start, wherever that has moved', async () => {
    const { owner, client, book, pay } = await openDiary(server, { priceMinor: 10_000 });
    const { id } = await book(at(2, '10:00'), 'deposit');
    await client.post(`/bookings/${id}/move`, { start: START });
    const unpaid = async () => (await client.get('/bookings?when=unpaid')).bookings;

    server.clock.freeze(shift(START, -DAY - 1));
    await server.runJobs();
    expect(await owner.get(`/bookings/${id}`)).toMatchObject({
      paidMinor: 3000,
      balanceMinor: 7000,
      balanceDue: false,
    });
    expect(await unpaid()).toEqual([]);
    expect(server.mailbox.to(client.email).filter(({ subject }) => /balance/.test(subject))).toEqual([]);

    server.clock.advance(1);
    await server.runJobs();
    expect(await unpaid()).toMatchObject([{ id, balanceDue: true }]);
    expect((await server.mailbox.next(client.email, /balance/)).text).toContain('£70.00 left to pay');

    await pay({ bookingId: id, kind: 'balance' });
    expect(await owner.get(`/bookings/${id}`)).toMatchObject({ paidMinor: 10_000, balanceDue: false });
    expect(await unpaid()).toEqual([]);
  });

  test('a deposit paid within 24 hours of the start leaves the balance due at once', async () => {
    const { book } = await openDiary(server);
    expect(await book(at(0, '15:00'), 'deposit')).toMatchObject({ status: 'confirmed', balanceDue: true });
  });
});

describe('credits', () => {
  test('the one that expires first is spent, and empty and expired ones are hidden', async () => {
    const { client, hold, request, buyCredits, credits } = await openDiary(server);
    await buyCredits(2, 20);
    await buyCredits(1, 10);
    const { id } = await hold(START);
    await Promise.all([client.post(`/bookings/${id}/credit`), client.post(`/bookings/${id}/credit`)]);
    expect(await client.get(`/bookings/${id}`)).toMatchObject({
      status: 'confirmed',
      paidMinor: 0,
      balanceMinor: 0,
    });
    expect(await credits()).toMatchObject([{ remaining: 2 }]);

    server.clock.advance(20 * DAY);
    expect(await credits()).toEqual([]);
    expect((await request(client, at(25, '10:00'), { useCredit: true })).body.code).toBe('no_credit');
    expect((await client.get('/bookings?when=upcoming')).bookings).toEqual([]);
  });

  test('two bookings racing for the last credit spend it once', async () => {
    const { client, request, buyCredits, credits } = await openDiary(server);
    await buyCredits(1);
    const replies = await Promise.all(
      [2, 3].map((day) => request(client, at(day, '10:00'), { useCredit: true })),
    );
    expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual(['confirmed', 'no_credit']);
    expect(await credits()).toEqual([]);
  });

  test('cancelling late uses the credit, unless the practitioner cancels', async () => {
    const { owner, client, hold, buyCredits, credits } = await openDiary(server);
    await buyCredits(2);
    const first = await hold(at(0, '14:00'), client, { useCredit: true });
    const second = await hold(at(0, '15:00'), client, { useCredit: true });
    expect((await client.post(`/bookings/${first.id}/cancel`)).creditRestored).toBe(false);
    await owner.post(`/bookings/${second.id}/cancel`);
    await owner.post(`/bookings/${second.id}/cancel`);
    expect(await credits()).toMatchObject([{ remaining: 1 }]);
  });

  test('one restored after its expiry gets 30 more days, and the rest stay expired', async () => {
    const { client, hold, buyCredits, credits } = await openDiary(server);
    await buyCredits(3, 2);
    const { id } = await hold(at(10, '10:00'), client, { useCredit: true });
    server.clock.advance(2 * DAY + MINUTE);
    await client.post(`/bookings/${id}/cancel`);
    expect(await credits()).toMatchObject([{ remaining: 1, expiresAt: shift(server.clock.now(), 30 * DAY) }]);
  });
});
