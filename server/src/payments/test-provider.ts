import { msBetween, SECOND, shift } from '@hypno/contract/time';
import { lockDiary } from '../booking/diary';
import { handleJob } from '../platform/jobs/handlers';
import { defineJob } from '../platform/jobs/job';
import type { Work } from '../platform/work';
import type { PaymentProvider } from './provider';
import { type PaymentRow, readPayment } from './read-payments';
import { failPayment, succeedPayment } from './settle';

export const TEST_DELAY_MS = 1.5 * SECOND;

const NO_MONEY = 'This is a test payment. No money moves.';
const testPaymentSucceeds = defineJob<string>('test-payment-succeeds');

async function succeedSoon(work: Work, { id, succeedsAt }: PaymentRow): Promise<void> {
  if (succeedsAt) return;
  const at = shift(work.now, TEST_DELAY_MS);
  await work.db.updateTable('payments').set({ succeedsAt: at }).where('id', '=', id).execute();
  await work.schedule(testPaymentSucceeds, id, { at, key: id });
}

/** Reads a payment, first letting it succeed if it is a test payment whose delay is over. */
export async function readSettledPayment(work: Work, id: string): Promise<PaymentRow> {
  const payment = await readPayment(work, id);
  const isDue = payment.succeedsAt !== null && msBetween(payment.succeedsAt, work.now) >= 0;
  if (payment.status !== 'pending' || !isDue) return payment;
  await lockDiary(work, payment.practiceId);
  await succeedPayment(work, payment);
  return readPayment(work, id);
}

export const testPaymentJob = handleJob(testPaymentSucceeds, async (work, id) => {
  const stillExists = await work.db
    .selectFrom('payments')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (stillExists) await readSettledPayment(work, id);
});

/** For the demo and for tests: succeeds after a delay, or fails on request. */
export const testProvider: PaymentProvider = {
  async begin(scope, payment, { waitForSheet }) {
    if (!waitForSheet) await succeedSoon(scope, payment);
  },

  async sheet(_scope, { succeedsAt }) {
    if (succeedsAt) return { heading: 'Paying…', text: NO_MONEY, isWorking: true };
    return {
      heading: 'Test payment',
      text: 'No money moves, and no card is needed.',
      choices: [
        { value: 'pay', label: 'Make test payment' },
        { value: 'fail', label: 'Make it fail' },
      ],
    };
  },

  async choose(scope, payment, choice) {
    if (choice === 'pay') await succeedSoon(scope, payment);
    if (choice === 'fail') await failPayment(scope, payment);
  },
};
