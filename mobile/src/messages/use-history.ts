import type { ConversationPage, SentMessage } from '@hypno/contract/messages/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { client, dataOf } from '@/api/client';
import { withPage } from './history';

interface History {
  messages: SentMessage[];
  hasEarlier: boolean;
  earlierFailed: boolean;
  loadEarlier: () => void;
}

/** Only the newest page is cached and refetched. Earlier ones are held for as long as the screen is open. */
export function useHistory({ conversation, messages: newest }: ConversationPage): History {
  const [held, setHeld] = useState({ newest, messages: newest });
  if (held.newest !== newest) setHeld({ newest, messages: withPage(held.messages, newest) });

  const before = held.messages[0]?.position ?? 1;
  const earlier = useMutation({
    mutationFn: () =>
      dataOf(
        client.GET('/conversations/{id}', { params: { path: { id: conversation.id }, query: { before } } }),
      ),
    onSuccess: (page) => setHeld((now) => ({ ...now, messages: withPage(now.messages, page.messages) })),
    meta: { inlineError: true },
  });

  return {
    messages: held.messages,
    hasEarlier: before > 1,
    earlierFailed: earlier.isError,
    loadEarlier: () => before > 1 && !earlier.isPending && earlier.mutate(),
  };
}
