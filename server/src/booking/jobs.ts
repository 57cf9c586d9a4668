import { balanceDueAt } from '@hypno/contract/booking/terms';
import { formatMoney } from '@hypno/contract/payments/money';
import { handleJob } from '../platform/jobs/handlers';
import { defineJob } from '../platform/jobs/job';
import type { Work } from '../platform/work';
import type { BookingRow } from './change-status';
import { lockDiary } from './diary';
import { mailClient } from './mail';
import { announceToParties } from './parties';
import { readBooking } from './read-bookings';

// Lapsed holds and due balances are worked out when they are read. These jobs only tell people.

const holdEnds = defineJob<string>('hold-ends');
const balanceFallsDue = defineJob<string>('balance-falls-due');

export function watchHold(work: Work, { id, holdExpiresAt }: BookingRow): Promise<void> {
  return work.schedule(holdEnds, id, { at: holdExpiresAt ?? work.now, key: id });
}

/** Called again after a move, which replaces the earlier reminder. */
export async function watchBalance(work: Work, booking: BookingRow): Promise<void> {
  if (booking.packageCreditId || booking.paidMinor >= booking.priceMinor) return;
  await work.schedule(balanceFallsDue, booking.id, { at: balanceDueAt(booking.start), key: booking.id });
}

/** The client's records can be erased before a job runs. */
const findBooking = ({ db }: Work, id: string): Promise<BookingRow | undefined> =>
  db.selectFrom('bookings').selectAll().where('id', '=', id).executeTakeFirst();

export const bookingJobs = [
  handleJob(holdEnds, async (work, id) => {
    const booking = await findBooking(work, id);
    if (!booking?.holdExpiresAt) return;
    await lockDiary(work, booking.practiceId);
    await announceToParties(work, booking);
  }),

  handleJob(balanceFallsDue, async (work, id) => {
    const booking = await findBooking(work, id);
    if (!booking) return;
    const { balanceDue, balanceMinor, currency } = await readBooking(work, id);
    if (!balanceDue) return;
    await announceToParties(work, booking);
    await mailClient(work, booking, {
      subject: 'A balance is due for your session',
      happened: `has ${formatMoney(balanceMinor, currency, 'en')} left to pay`,
    });
  }),
];
