import { DAY, type Instant, msBetween, shift } from '@hypno/contract/time';
import { mailClient } from '../booking/mail';
import { handleJob } from '../platform/jobs/handlers';
import { defineJob } from '../platform/jobs/job';
import type { Work } from '../platform/work';

interface Session {
  id: string;
  start: Instant;
}

const reminderJob = defineJob<Session>('session reminder');

/** Reminds the client a day ahead. Someone who books later than that has just had the confirmation. */
export async function scheduleReminder(work: Work, { id, start }: Session): Promise<void> {
  if (msBetween(work.now, start) <= DAY) return;
  await work.schedule(reminderJob, { id, start }, { at: shift(start, -DAY), key: id });
}

export const reminderHandler = handleJob(reminderJob, async (work, { id, start }) => {
  const booking = await work.db
    .selectFrom('bookings')
    .innerJoin('clientProfiles', 'clientProfiles.id', 'bookings.clientProfileId')
    .innerJoin('users', 'users.id', 'clientProfiles.managedByUserId')
    .selectAll('bookings')
    .where('bookings.id', '=', id)
    .where((is) => is.and({ start, status: 'confirmed', wantsReminderMail: true }))
    .where('start', '>', work.now)
    .executeTakeFirst();
  if (!booking) return;
  await mailClient(work, booking, {
    subject: 'A reminder of your session',
    happened: 'is coming up',
    details: ['You can turn these reminders off in the app’s settings.'],
  });
});
