import { MINUTE, shift } from '@hypno/contract/time';
import { handleJob } from '../platform/jobs/handlers';
import { defineJob } from '../platform/jobs/job';
import type { Work } from '../platform/work';

interface Inbox {
  conversationId: string;
  recipientUserId: string;
}

const MAIL_AFTER = 15 * MINUTE;

const unreadNotice = defineJob<Inbox>('unread message');

function firstUnread({ db }: Work, inbox: Inbox): Promise<{ practiceId: string } | undefined> {
  return db
    .selectFrom('messages')
    .select('practiceId')
    .where((is) => is.and(inbox))
    .where('readAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
}

/** Call it before storing a message. However many follow it unread, they make one mail. */
export async function scheduleUnreadNotice(work: Work, inbox: Inbox): Promise<void> {
  if (await firstUnread(work, inbox)) return;
  const key = `${inbox.conversationId} ${inbox.recipientUserId}`;
  await work.schedule(unreadNotice, inbox, { at: shift(work.now, MAIL_AFTER), key });
}

/** The mail names nobody and quotes nothing: others may read that inbox. */
export const unreadNoticeHandler = handleJob(unreadNotice, async (work, inbox) => {
  const unread = await firstUnread(work, inbox);
  if (!unread) return;
  const recipient = await work.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('email')
    .where((is) => is.and({ userId: inbox.recipientUserId, practiceId: unread.practiceId, status: 'active' }))
    .executeTakeFirst();
  if (!recipient) return;
  await work.sendMail({
    to: recipient.email,
    subject: 'You have a new message',
    text: `A message is waiting for you in the app.\n\n${work.config.publicUrl}/app/messages`,
  });
});
