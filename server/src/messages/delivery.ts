import type { MessageServerEvents } from '@hypno/contract/messages/events';
import type { MessagePlace, NewMessage, SentMessage } from '@hypno/contract/messages/schemas';
import { memberRoom, type SocketServer } from '../platform/realtime/sockets';
import { conflict, notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';
import { STILL_A_PAIR } from './conversations';
import { scheduleUnreadNotice } from './unread-notice';

interface Pair {
  clientProfileId: string;
  partnerId: string;
  lastPosition: number;
  open: boolean;
}

/** The lock makes messages take their positions one at a time, and a repeat wait for its original. */
async function lockPair({ db, userId }: Scope, conversationId: string): Promise<Pair> {
  const { clientUserId, practitionerId, ...pair } = await db
    .selectFrom('conversations as c')
    .select(['clientProfileId', 'clientUserId', 'practitionerId', 'lastPosition', STILL_A_PAIR.as('open')])
    .where('id', '=', conversationId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('that conversation'));
  return { ...pair, partnerId: userId === practitionerId ? clientUserId : practitionerId };
}

function tellBoth(
  scope: Scope,
  io: SocketServer,
  { partnerId }: Pair,
  event: keyof MessageServerEvents,
  place: MessagePlace,
): void {
  const rooms = [scope.userId, partnerId].map((userId) => memberRoom(scope.practiceId, userId));
  scope.afterCommit(() => io.to(rooms).emit(event, place));
}

export async function sendMessage(
  scope: Scope,
  io: SocketServer,
  { id, conversationId, body }: NewMessage,
): Promise<SentMessage> {
  const { db, cipher, practiceId, userId, now } = scope;
  const pair = await lockPair(scope, conversationId);
  const earlier = await db
    .selectFrom('messages')
    .selectAll()
    .where((is) => is.and({ id, conversationId, senderUserId: userId }))
    .executeTakeFirst();
  if (earlier) return { ...earlier, body: cipher.decrypt(earlier.body) };
  if (!pair.open)
    throw conflict('conversation_closed', 'This conversation has ended, so the message was not sent.');

  const { clientProfileId, partnerId: recipientUserId } = pair;
  const position = pair.lastPosition + 1;
  await scheduleUnreadNotice(scope, { conversationId, recipientUserId });
  const message = await db
    .insertInto('messages')
    .values({
      id,
      practiceId,
      clientProfileId,
      conversationId,
      position,
      senderUserId: userId,
      recipientUserId,
      body: cipher.encrypt(body),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db
    .updateTable('conversations')
    .set({ lastPosition: position, lastSentAt: now })
    .where('id', '=', conversationId)
    .execute();
  await scope.audit('change', 'messages', clientProfileId);
  tellBoth(scope, io, pair, 'message:new', { conversationId, position });
  return { ...message, body };
}

export async function markRead(scope: Scope, io: SocketServer, upTo: MessagePlace): Promise<void> {
  const pair = await lockPair(scope, upTo.conversationId);
  const { numUpdatedRows } = await scope.db
    .updateTable('messages')
    .set({ readAt: scope.now })
    .where((is) => is.and({ conversationId: upTo.conversationId, recipientUserId: scope.userId }))
    .where('readAt', 'is', null)
    .where('position', '<=', upTo.position)
    .executeTakeFirst();
  if (numUpdatedRows > 0) tellBoth(scope, io, pair, 'message:read', upTo);
}
