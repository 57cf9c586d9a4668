import { termsInWords } from '@hypno/contract/booking/terms';
import { paidWith } from '@hypno/contract/payments/refunds';
import type { Work } from '../platform/work';
import { scheduleReminder } from '../settings/reminder-mail';
import { type BookingRow, changeStatus } from './change-status';
import { watchBalance } from './jobs';
import { mailClient, mailPractitioner } from './mail';

/** Turns a hold into a session. `payLate` takes up a lapsed hold, whose slot the caller has found free. */
export async function confirmBooking(work: Work, id: string, change: 'pay' | 'payLate'): Promise<BookingRow> {
  const booking = await changeStatus(work, id, change, {
    by: 'system',
    set: { holdExpiresAt: null, cancelReason: null, refundPct: 0 },
  });
  await work.db
    .deleteFrom('sessionSuggestions')
    .where('clientProfileId', '=', booking.clientProfileId)
    .execute();
  await watchBalance(work, booking);
  await scheduleReminder(work, booking);
  await mailClient(work, booking, {
    subject: 'Your session is booked',
    happened: 'is booked',
    details: [termsInWords(booking, paidWith(booking)).join(' ')],
    withCalendar: true,
  });
  await mailPractitioner(work, booking, 'booked');
  return booking;
}
