import type { ConversationPage } from '@hypno/contract/messages/schemas';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useIdentity } from '@/api/identity';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { colors } from '@/ui/theme';
import { toBubbles, type Bubble } from './bubbles';
import { messageQueue } from './message-queue';
import { MessageBubble } from './MessageBubble';
import { useHistory } from './use-history';
import { useReadReceipt } from './use-read-receipt';

const fromTheBottom = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

export function MessageList({ page }: { page: ConversationPage }): ReactNode {
  const { id, partnerName } = page.conversation;
  const { user } = useIdentity();
  const { messages, hasEarlier, earlierFailed, loadEarlier } = useHistory(page);
  const queued = messageQueue.usePending();
  const list = useRef<FlashListRef<Bubble>>(null);
  useReadReceipt(page);

  const bubbles = useMemo(() => {
    const unsent = queued.filter(({ payload }) => payload.conversationId === id);
    return toBubbles(
      messages,
      unsent.map(({ payload, refusal }) => ({ ...payload, refusal })),
      user.id,
    );
  }, [messages, queued, id, user.id]);

  // Someone who has scrolled up stays there when a message arrives, but not when they send one.
  const justWritten = bubbles.at(-1)?.state === 'queued' ? bubbles.at(-1)?.id : undefined;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  if (bubbles.length === 0) {
    return (
      <View className="flex-1 justify-center">
        {page.conversation.lastMessage ? (
          <EmptyState
            icon={CloudSlashIcon}
            title="Earlier messages need a connection"
            message="You can write now. It will be sent once you are connected."
          />
        ) : (
          <EmptyState
            icon={ChatCircleIcon}
            title="No messages yet"
            message={`Only you and ${partnerName} can read what is written here.`}
          />
        )}
      </View>
    );
  }
  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={bubbles}
      keyExtractor={(bubble) => bubble.id}
      renderItem={({ item }) => <MessageBubble bubble={item} partnerName={partnerName} />}
      maintainVisibleContentPosition={fromTheBottom}
      onStartReached={loadEarlier}
      onStartReachedThreshold={0.5}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className="h-12 items-center justify-center">
          {hasEarlier && earlierFailed && (
            <Button small variant="ghost" label="Load earlier messages" onPress={loadEarlier} />
          )}
          {hasEarlier && !earlierFailed && (
            <ActivityIndicator aria-label="Loading earlier messages" color={colors.muted} />
          )}
        </View>
      }
    />
  );
}
