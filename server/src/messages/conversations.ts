import { MESSAGES_PER_PAGE } from '@hypno/contract/messages/limits';
import type { Conversation, ConversationPage } from '@hypno/contract/messages/schemas';
import { pageOf } from '@hypno/contract/paging';
import { type RawBuilder, sql } from 'kysely';
import { notFound } from '../platform/refusal';
import type { Scope } from '../platform/scope';

const CONVERSATIONS_PER_PAGE = 30;
const PREVIEW_LENGTH = 120;

interface ConversationRow extends Omit<Conversation, 'lastMessage'> {
  lastBody: string | null;
  lastSentAt: string;
  lastSenderId: string;
}

/** The two still work together: she is the profile's practitioner, he manages it, and neither has left. */
export const STILL_A_PAIR = sql<boolean>`exists (
  select from client_profiles p join practices on practices.id = p.practice_id
  where p.id = c.client_profile_id and p.practitioner_id = c.practitioner_id and p.managed_by_user_id = c.client_user_id
    and (not p.has_guardian or is_minor(p.date_of_birth, practices.timezone))
    and exists (select from memberships where user_id = c.practitioner_id and role = 'practitioner' and status = 'active')
    and exists (select from memberships where user_id = c.client_user_id and role = 'client' and status = 'active'))`;

/** `chosen` selects rows of conversations. The rest is worked out for those alone. */
async function describe({ db, cipher, userId }: Scope, chosen: RawBuilder<unknown>): Promise<Conversation[]> {
  const { rows } = await sql<ConversationRow>`
    select c.id, c.client_profile_id, ${STILL_A_PAIR} as open,
      case when c.practitioner_id = ${userId} then profile.name else practitioner.display_name end as partner_name,
      case
        when c.practitioner_id <> ${userId} then case when profile.has_guardian then profile.name end
        when profile.managed_by_user_id <> c.client_user_id then coalesce(guardian.display_name, 'Former guardian')
        when profile.has_guardian then guardian.display_name
      end as aside,
      (select count(*) from messages where recipient_user_id = ${userId} and conversation_id = c.id and read_at is null) as unread,
      last.body as last_body, last.sent_at as last_sent_at, last.sender_user_id as last_sender_id
    from (${chosen}) c
    join client_profiles profile on profile.id = c.client_profile_id
    join users practitioner on practitioner.id = c.practitioner_id
    left join users guardian on guardian.id = c.client_user_id
    left join messages last on last.conversation_id = c.id and last.position = c.last_position
    order by c.last_sent_at desc nulls last, c.id`.execute(db);

  return rows.map(({ lastBody, lastSentAt, lastSenderId, ...conversation }) => ({
    ...conversation,
    lastMessage:
      lastBody === null
        ? null
        : {
            preview: Array.from(cipher.decrypt(lastBody)).slice(0, PREVIEW_LENGTH).join(''),
            sentAt: lastSentAt,
            mine: lastSenderId === userId,
          },
  }));
}

/** A conversation is made when one of its pair first looks for it. */
async function ensureConversations({ db }: Scope, profiles: RawBuilder<boolean>): Promise<void> {
  await sql`
    insert into conversations (practice_id, client_profile_id, client_user_id, practitioner_id)
    select practice_id, id, managed_by_user_id, practitioner_id from client_profiles where ${profiles}
    on conflict do nothing`.execute(db);
}

/** A client always finds their practitioner listed. A practitioner sees only conversations that have begun. */
export async function listConversations(
  scope: Scope,
  offset: number,
): Promise<{ conversations: Conversation[]; nextOffset: number | null }> {
  await ensureConversations(scope, sql`id = any (scope_profiles())`);
  const found = await describe(
    scope,
    sql`select * from conversations c
      where last_position > 0 or (client_user_id = ${scope.userId} and ${STILL_A_PAIR})
      order by last_sent_at desc nulls last, id offset ${offset} limit ${CONVERSATIONS_PER_PAGE + 1}`,
  );
  const { items, nextOffset } = pageOf(found, offset, CONVERSATIONS_PER_PAGE);
  return { conversations: items, nextOffset };
}

/** `id` names a conversation, or a profile: then it is the caller's latest conversation about that profile. */
export async function readConversation(scope: Scope, id: string, before?: number): Promise<ConversationPage> {
  await ensureConversations(
    scope,
    sql`id = ${id} and (id = any (scope_profiles()) or practitioner_id = scope_practitioner())`,
  );
  const [conversation] = await describe(
    scope,
    sql`select * from conversations c where id = ${id} or client_profile_id = ${id}
      order by ${STILL_A_PAIR} desc, last_sent_at desc nulls last limit 1`,
  );
  if (!conversation) throw notFound('that conversation');

  // Positions have no gaps, so a page is a range of them and costs the same in a history of any length.
  const { lastPosition } = await scope.db
    .selectFrom('conversations')
    .select('lastPosition')
    .where('id', '=', conversation.id)
    .executeTakeFirstOrThrow();
  const end = Math.min(lastPosition, (before ?? Infinity) - 1);
  const rows = await scope.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversation.id)
    .where((is) => is.between('position', end - MESSAGES_PER_PAGE + 1, end))
    .orderBy('position')
    .execute();
  if (rows.length > 0) await scope.audit('read', 'messages', conversation.clientProfileId);
  return { conversation, messages: rows.map((row) => ({ ...row, body: scope.cipher.decrypt(row.body) })) };
}

export async function countUnread({ db, userId }: Scope): Promise<number> {
  const { unread } = await db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll<number>().as('unread'))
    .where('recipientUserId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return unread;
}
