import { type Instant, MINUTE, msBetween, shift } from '@hypno/contract/time';
import { handleOutsideJob } from '../platform/jobs/handlers';
import { defineJob } from '../platform/jobs/job';
import { memberRoom } from '../platform/realtime/sockets';
import { unscoped, type Work } from '../platform/work';

const waitJob = defineJob<{ bookingId: string; since: Instant }>('call-wait');

export function watchWait(work: Work, bookingId: string, since: Instant): Promise<void> {
  return work.schedule(waitJob, { bookingId, since }, { at: shift(work.now, MINUTE) });
}

/** A closed app hears nothing, so a practitioner who is not connected is told by mail, once a session. */
export const waitingMailHandler = handleOutsideJob(waitJob, async ({ bookingId, since }, platform) => {
  const wait = await platform.database.db
    .selectFrom('bookings')
    .innerJoin('callRooms', 'callRooms.bookingId', 'bookings.id')
    .innerJoin('users', 'users.id', 'bookings.practitionerId')
    .select(['bookings.practiceId', 'practitionerId', 'email', 'waitingSince'])
    .where('bookings.id', '=', bookingId)
    .where('status', '=', 'in_waiting')
    .where('waitingMailSent', '=', false)
    .executeTakeFirst();
  if (!wait?.waitingSince || msBetween(wait.waitingSince, since) !== 0) return;

  // This fails when another server has died, and a needless mail is better than a missed one.
  const devices = await platform.io
    .in(memberRoom(wait.practiceId, wait.practitionerId))
    .fetchSockets()
    .catch(() => []);

  await unscoped(platform, wait.practiceId, async (work) => {
    if (devices.length > 0) return watchWait(work, bookingId, since);
    const first = await work.db
      .updateTable('callRooms')
      .set({ waitingMailSent: true })
      .where('bookingId', '=', bookingId)
      .where('waitingMailSent', '=', false)
      .returning('bookingId')
      .executeTakeFirst();
    if (!first) return;
    await work.sendMail({
      to: wait.email,
      subject: 'Someone is waiting for you',
      text: `Someone is in your waiting room. Open the app to let them in:\n${work.config.publicUrl}/app`,
    });
  });
});
