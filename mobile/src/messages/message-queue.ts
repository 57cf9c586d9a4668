import { MESSAGES_PER_PAGE } from '@hypno/contract/messages/limits';
import type { ConversationPage, NewMessage } from '@hypno/contract/messages/schemas';
import { defineWrite } from '@/api/pending-writes';
import { queryClient, refreshTopics } from '@/api/query-client';
import { emit, socket } from '@/api/socket';
import { withPage } from './history';

export const messageQueue = defineWrite<NewMessage & { writtenAt: string }>(
  'message',
  async ({ writtenAt: _writtenAt, ...message }, { client, inOpenPractice }) => {
    if (!inOpenPractice) return client.POST('/messages', { body: message });
    const sent = await emit('message:send', message);
    // It leaves the queue next, and must not vanish from the screen while the conversation is fetched again.
    return queryClient.setQueriesData<ConversationPage>(
      { queryKey: ['get', '/conversations/{id}'] },
      (page) =>
        page?.conversation.id === sent.conversationId
          ? { ...page, messages: withPage(page.messages, [sent]).slice(-MESSAGES_PER_PAGE) }
          : undefined,
    );
  },
);

socket.on('message:new', () => void refreshTopics('messages'));
socket.on('message:read', () => void refreshTopics('messages'));
