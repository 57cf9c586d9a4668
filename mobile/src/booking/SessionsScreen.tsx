import { FlashList } from '@shopify/flash-list';
import { Redirect, router } from 'expo-router';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { useIdentity } from '@/api/identity';
import { byOffset } from '@/api/offset-pages';
import { Button } from '@/ui/Button';
import { ChoiceChip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { useBottomRoom } from '@/ui/frame';
import { ListGroup, Row } from '@/ui/List';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { PAGE_MARGIN } from '@/ui/theme';
import { useCredits, usePackages } from './queries';
import { SessionCard } from './SessionCard';
import { counted, totalCredits } from './wording';

type When = 'upcoming' | 'past';

const openBook = (): void => router.push('/book');

export function SessionsScreen(): ReactNode {
  const { profile } = useIdentity();
  const [when, setWhen] = useState<When>('upcoming');
  if (!profile) return <Redirect href="/" />;
  return (
    <Screen
      title="Sessions"
      scroll={false}
      action={<Button small icon={PlusIcon} label="Book" onPress={openBook} />}
    >
      <View role="radiogroup" aria-label="Which sessions" className="flex-row flex-wrap gap-2 px-4 pb-3 pt-2">
        <ChoiceChip label="Upcoming" selected={when === 'upcoming'} onPress={() => setWhen('upcoming')} />
        <ChoiceChip label="Past and cancelled" selected={when === 'past'} onPress={() => setWhen('past')} />
      </View>
      <Sessions key={when + profile.id} when={when} clientProfileId={profile.id} />
    </Screen>
  );
}

function Sessions({ when, clientProfileId }: { when: When; clientProfileId: string }): ReactNode {
  const paddingBottom = useBottomRoom();
  const query = api.useInfiniteQuery(
    'get',
    '/bookings',
    { params: { query: { when, clientProfileId, limit: 20 } } },
    {
      ...byOffset,
      meta: { topics: ['booking', 'payments', 'forms'] },
    },
  );
  return (
    <QueryState query={query}>
      {({ pages }) => (
        <FlashList
          data={pages.flatMap((page) => page.bookings)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SessionCard booking={item} past={when === 'past'} />}
          contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom }}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))}
          ListEmptyComponent={<NoSessions when={when} />}
          ListFooterComponent={
            when === 'upcoming' ? <PackagesLink clientProfileId={clientProfileId} /> : null
          }
        />
      )}
    </QueryState>
  );
}

function NoSessions({ when }: { when: When }): ReactNode {
  if (when === 'past') {
    return (
      <EmptyState
        icon={CalendarBlankIcon}
        title="No past sessions"
        message="Sessions appear here once they are over."
      />
    );
  }
  return (
    <EmptyState icon={CalendarBlankIcon} title="Nothing booked" message="Choose a time that suits you.">
      <Button label="Book a session" onPress={openBook} />
    </EmptyState>
  );
}

function PackagesLink({ clientProfileId }: { clientProfileId: string }): ReactNode {
  const credits = totalCredits(useCredits(clientProfileId).data);
  const onOffer = usePackages().data?.length;
  if (!credits && !onOffer) return null;
  return (
    <View className="pt-3">
      <ListGroup>
        <Row
          icon={TicketIcon}
          title="Packages"
          detail={credits ? `${counted(credits, 'credit')} left` : 'Pay for several sessions at once'}
          onPress={() => router.push('/packages')}
        />
      </ListGroup>
    </View>
  );
}
