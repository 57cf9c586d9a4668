import type { StartedPayment } from '@hypno/contract/payments/schemas';
import { HOUR, MINUTE, SECOND } from '@hypno/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, openDiary, pressOnSheet } from '../../testing/diary';
import { addClient, type Client } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();

const CREDITS = 2;
const STARTS = [
  at(1, '09:00'),
  at(1, '09:30'),
  at(1, '10:00'),
  at(1, '11:00'),
  at(4, '09:00'),
  at(4, '09:30'),
];
const ACTIONS = [
  'hold',
  'hold',
  'credit',
  'start',
  'start',
  'start',
  'pay',
  'pay',
  'pay',
  'fail',
  'lapse',
  'move',
  'cancel',
  'refund',
] as const;

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    // How far back among the bookings or payments so far the step reaches.
    back: fc.constantFrom(0, 0, 0, 1, 2),
    start: fc.constantFrom(...STARTS),
    kind: fc.constantFrom('deposit', 'deposit', 'full', 'balance'),
    other: fc.boolean(),
    repeated: fc.boolean(),
  }),
  { minLength: 45, maxLength: 45 },
);

const total = (payments: { amountMinor: number }[]) =>
  payments.reduce((sum, each) => sum + each.amountMinor, 0);

async function expectBooksToBalance(practiceId: string) {
  const read = <Table extends 'bookings' | 'payments' | 'packageCredits'>(table: Table) =>
    server.db
      .selectFrom(table as 'bookings')
      .selectAll()
      .where('practiceId', '=', practiceId)
      .execute() as Promise<any[]>;
  const [bookings, payments, credits] = [
    await read('bookings'),
    await read('payments'),
    await read('packageCredits'),
  ];

  const live = bookings
    .filter(({ status }) => status !== 'cancelled')
    .sort((a, b) => a.start.localeCompare(b.start));
  expect(live.filter((booking, index) => index > 0 && booking.start < live[index - 1].end)).toEqual([]);

  for (const booking of bookings) {
    const own = payments.filter(({ bookingId }) => bookingId === booking.id);
    const paid = total(
      own.filter(({ kind, status }) => kind !== 'refund' && ['succeeded', 'refunded'].includes(status)),
    );
    const refunded = total(own.filter(({ kind }) => kind === 'refund'));
    expect(booking.paidMinor).toBe(paid);
    expect(refunded).toBeLessThanOrEqual(paid);
    expect(paid - refunded).toBeLessThanOrEqual(booking.packageCreditId ? 0 : booking.priceMinor);
    if (booking.cancelReason && booking.cancelReason !== 'client') expect(refunded).toBe(paid);
  }
  const spent = bookings.filter((booking) => booking.packageCreditId && !booking.creditRestored);
  expect(credits.reduce((sum, credit) => sum + credit.remaining, spent.length)).toBe(CREDITS);
  return {
    confirmed: live.filter(({ status }) => status === 'confirmed').length,
    refunds: payments.filter(({ kind }) => kind === 'refund').length,
  };
}

test.each(['test', 'direct'] as const)(
  'random steps with %s payments keep the diary and the books right',
  async (provider) => {
    const reached = { confirmed: 0, refunds: 0 };
    const property = fc.asyncProperty(steps, async (run) => {
      server.platform.config.payments = 'test';
      const diary = await openDiary(server, { priceMinor: 3333, depositMinor: 1001 });
      const { owner, client } = diary;
      await diary.buyCredits(CREDITS);
      server.platform.config.payments = provider;
      const rival = await addClient(server, owner);
      const bookings = new Map<string, Client>();
      const payments = new Map<string, StartedPayment>();
      const recent = <Value>(all: Map<string, Value>, back: number) => [...all].at(-1 - back) ?? [...all][0];

      for (const { action, back, start, kind, other, repeated } of run) {
        const [id, who] = recent(bookings, back) ?? [];
        const [, payment] = recent(payments, back) ?? [];

        const act = async () => {
          if (action === 'lapse') return server.clock.advance(other ? 11 * MINUTE : HOUR);
          if (action === 'hold' || !who) {
            const reply = await diary.request(other ? rival : client, start);
            if (reply.status === 200) bookings.set(reply.body.id, other ? rival : client);
            return reply;
          }
          if (action === 'credit') return who.request('POST', `/bookings/${id}/credit`);
          if (action === 'move')
            return (other ? owner : who).request('POST', `/bookings/${id}/move`, { start });
          if (action === 'cancel') return (other ? owner : who).request('POST', `/bookings/${id}/cancel`);
          if (action === 'refund') {
            const [refund] = await diary.refunds(id!);
            return refund && owner.request('POST', `/payments/${refund.id}/refund-sent`);
          }
          if (action === 'start' || !payment) {
            const reply = await who.request('POST', '/payments/intent', {
              bookingId: id,
              kind,
              waitForSheet: other,
            });
            if (reply.status === 200) payments.set(reply.body.id, reply.body);
            return reply;
          }
          if (provider === 'test') return pressOnSheet(server.stranger, payment, action);
          if (action === 'pay' && other) return pressOnSheet(server.stranger, payment, 'paid');
          return owner.request(
            'POST',
            `/payments/${payment.id}/${action === 'pay' ? 'received' : 'decline'}`,
          );
        };

        for (const reply of await Promise.all(repeated ? [act(), act()] : [act()])) {
          expect([200, 404, 409]).toContain(reply?.status ?? 200);
        }
        await server.runJobs();
        const { confirmed, refunds } = await expectBooksToBalance(owner.practiceId);
        reached.confirmed = Math.max(reached.confirmed, confirmed);
        reached.refunds = Math.max(reached.refunds, refunds);
        server.clock.advance(SECOND);
      }
    });

    await fc.assert(property, {
      seed: 2031,
      numRuns: Number(process.env.LEDGER_RUNS ?? 4),
      endOnFailure: true,
    });
    // The steps have to get as far as money going in and out, or they prove nothing.
    expect(reached.confirmed).toBeGreaterThan(1);
    expect(reached.refunds).toBeGreaterThan(0);
  },
  300_000,
);
