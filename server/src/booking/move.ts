import { isPastCutoff } from '@hypno/contract/booking/terms';
import { type Instant, msBetween } from '@hypno/contract/time';
import { conflict } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { scheduleReminder } from '../settings/reminder-mail';
import { lockBooking } from './change-status';
import { lockDiary, requireSlot, wantedBy } from './diary';
import { watchBalance } from './jobs';
import { mailClient, mailPractitioner } from './mail';
import { actorFor, announceToParties } from './parties';

/** The booking keeps its price, terms, payments and forms. */
export async function moveBooking(scope: Scope, id: string, to: Instant): Promise<void> {
  await lockDiary(scope, scope.practiceId);
  const before = await lockBooking(scope, id);
  if (before.status !== 'confirmed') {
    throw conflict('wrong_status', 'Only a confirmed session that has not begun can be moved.');
  }
  if (msBetween(before.start, to) === 0) return;
  const byClient = (await actorFor(scope, before)) === 'client';
  if (byClient && isPastCutoff(before.start, before, scope.now)) {
    throw conflict('too_late', 'It is too close to the start to move this session. Ask your practitioner.');
  }

  const { start, end } = await requireSlot(scope, wantedBy(before), to);
  const booking = await scope.db
    .updateTable('bookings')
    .set({ start, end, revision: before.revision + 1 })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await watchBalance(scope, booking);
  await scheduleReminder(scope, booking);
  await announceToParties(scope, booking);
  await mailClient(scope, booking, {
    subject: 'Your session has moved',
    happened: 'replaces the earlier time',
    withCalendar: true,
  });
  if (byClient) await mailPractitioner(scope, booking, 'moved');
}
