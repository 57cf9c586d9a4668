import { idParams } from '@hypno/contract/fields';
import {
  conversationPageSchema,
  conversationSchema,
  messagePlaceSchema,
  newMessageSchema,
  sentMessageSchema,
} from '@hypno/contract/messages/schemas';
import { nextOffsetField, offsetQuery } from '@hypno/contract/paging';
import { z } from 'zod';
import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import type { SocketEvents } from '../platform/realtime/events';
import { countUnread, listConversations, readConversation } from './conversations';
import { markRead, sendMessage } from './delivery';

const config = { access: 'member' } as const;

export function messageRoutes(app: Api, { io }: Platform): void {
  const list = z.object({ conversations: z.array(conversationSchema), nextOffset: nextOffsetField });
  app.get(
    '/conversations',
    { config, schema: { querystring: offsetQuery, response: { 200: list } } },
    (request) => request.scoped((scope) => listConversations(scope, request.query.offset)),
  );

  const querystring = z.object({ before: z.coerce.number().int().positive().optional() });
  app.get(
    '/conversations/:id',
    { config, schema: { params: idParams, querystring, response: { 200: conversationPageSchema } } },
    (request) => request.scoped((scope) => readConversation(scope, request.params.id, request.query.before)),
  );

  app.get(
    '/messages/unread',
    { config, schema: { response: { 200: z.object({ unread: z.int() }) } } },
    (request) => request.scoped(async (scope) => ({ unread: await countUnread(scope) })),
  );

  // For a message that was queued in another practice than the one that the device's socket is now in.
  app.post(
    '/messages',
    { config, schema: { body: newMessageSchema, response: { 200: sentMessageSchema } } },
    (request) => request.scoped((scope) => sendMessage(scope, io, request.body)),
  );
}

export function messageEvents(events: SocketEvents, { io }: Platform): void {
  events.on('message:send', { ...config, schema: newMessageSchema }, (scope, message) =>
    sendMessage(scope, io, message),
  );
  events.on('message:read', { ...config, schema: messagePlaceSchema }, (scope, upTo) =>
    markRead(scope, io, upTo),
  );
}
