import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useIdentity } from '@/api/identity';
import { byOffset } from '@/api/offset-pages';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useBottomRoom } from '@/ui/frame';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { PAGE_MARGIN } from '@/ui/theme';
import { ConversationRow } from './ConversationRow';

function NoConversations(): ReactNode {
  if (useIdentity().role === 'client') {
    return (
      <EmptyState
        icon={ChatCircleIcon}
        title="Nobody to write to yet"
        message="Once the practice gives you a practitioner, you can write to them here."
      />
    );
  }
  return (
    <EmptyState
      icon={ChatCircleIcon}
      title="No messages yet"
      message="What your clients write appears here. To write first, open a client’s profile."
    >
      <Button label="Choose a client" variant="secondary" onPress={() => router.navigate('/clients')} />
    </EmptyState>
  );
}

export function ConversationsScreen(): ReactNode {
  const query = api.useInfiniteQuery(
    'get',
    '/conversations',
    {},
    { ...byOffset, meta: { topics: ['messages', 'clients'] } },
  );
  const bottomRoom = useBottomRoom();
  return (
    <Screen title="Messages" scroll={false}>
      <QueryState query={query}>
        {({ pages }) => (
          <FlashList
            data={pages.flatMap((page) => page.conversations)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ConversationRow conversation={item} />}
            ListEmptyComponent={NoConversations}
            onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingHorizontal: PAGE_MARGIN,
              paddingTop: 8,
              paddingBottom: bottomRoom,
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
