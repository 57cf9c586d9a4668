import type { ConversationPage } from '@hypno/contract/messages/schemas';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useIdentity } from '@/api/identity';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { colors } from '@/ui/theme';
import { toBubbles, type Bubble, type UnsentMessage } from './bubbles';
import { MessageBubble } from './MessageBubble';
import { useHistory } from './use-history';
import { useReadReceipt } from './use-read-receipt';

const stayInPlace = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function NothingToShow({ partnerName, lastMessage }: ConversationPage['conversation']): ReactNode {
  return (
    <View className="flex-1 justify-center">
      {lastMessage ? (
        <EmptyState
          icon={CloudSlashIcon}
          title="Earlier messages need a connection"
          message="You can write now. It will be sent once you are connected."
        />
      ) : (
        <EmptyState
          icon={ChatCircleIcon}
          title="No messages yet"
          message={`This conversation is between you and ${partnerName}.`}
        />
      )}
    </View>
  );
}

export function MessageList({
  page,
  unsent,
}: {
  page: ConversationPage;
  unsent: UnsentMessage[];
}): ReactNode {
  const { messages, hasEarlier, earlierFailed, loadEarlier } = useHistory(page);
  const newestFirst = toBubbles(messages, unsent, useIdentity().user.id).reverse();
  const list = useRef<FlatList<Bubble>>(null);
  useReadReceipt(page);

  // Someone who has scrolled up stays there when a message arrives, but not when they send one.
  const justWritten = unsent.at(-1)?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  if (newestFirst.length === 0) return <NothingToShow {...page.conversation} />;
  return (
    // FlashList cannot be inverted, and its own way of holding to the end throws when rows change quickly.
    <FlatList
      ref={list}
      inverted
      tabIndex={0}
      data={newestFirst}
      renderItem={({ item }) => <MessageBubble {...item} partnerName={page.conversation.partnerName} />}
      initialNumToRender={14}
      windowSize={5}
      maintainVisibleContentPosition={stayInPlace}
      onEndReached={loadEarlier}
      onEndReachedThreshold={1}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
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
