import type { Conversation, ConversationPage } from '@hypno/contract/messages/schemas';
import type { InfiniteData } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { useIdentity } from '@/api/identity';
import { queryClient } from '@/api/query-client';
import { Face } from '@/ui/Face';
import { Notice } from '@/ui/Notice';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { messageQueue } from './message-queue';
import { MessageInput } from './MessageInput';
import { MessageList } from './MessageList';
import { pairCaption, routeId } from './naming';
import { PracticeLine } from './PracticeLine';

const NONE: ConversationPage['messages'] = [];

/** The list of conversations knows enough to name one and write in it, even one never opened on this device. */
function listed(id: string): Conversation | undefined {
  return queryClient
    .getQueriesData<InfiniteData<{ conversations: Conversation[] }>>({ queryKey: ['get', '/conversations'] })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.conversations) ?? [])
    .find((conversation) => routeId(conversation) === id);
}

export function ConversationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useIdentity();
  const query = api.useQuery(
    'get',
    '/conversations/{id}',
    { params: { path: { id } } },
    { meta: { topics: ['messages', 'clients'] } },
  );
  const conversation = isRefusal(query.error) ? undefined : (query.data?.conversation ?? listed(id));
  const page: ConversationPage | undefined =
    query.data ?? (query.error && conversation ? { conversation, messages: NONE } : undefined);

  // Read beside the query, so that a message leaves the queue and joins the page in one render.
  const unsent = messageQueue
    .usePending()
    .filter(({ payload }) => payload.conversationId === conversation?.id)
    .map(({ payload, refusal }) => ({ ...payload, refusal }));

  return (
    <Screen
      title={conversation?.partnerName ?? 'Messages'}
      subtitle={conversation && pairCaption(conversation, role)}
      action={conversation && <Face name={conversation.partnerName} />}
      scroll={false}
      footer={
        conversation &&
        (conversation.open ? (
          <MessageInput conversationId={conversation.id} />
        ) : (
          <Notice tone="muted" message="This conversation has ended. You can still read it." />
        ))
      }
    >
      <PracticeLine />
      <QueryState query={{ data: page, error: query.error, refetch: query.refetch }}>
        {(shown) => <MessageList key={shown.conversation.id} page={shown} unsent={unsent} />}
      </QueryState>
    </Screen>
  );
}
