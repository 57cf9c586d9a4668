import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { serverNow } from '@/api/clock';
import { useChosenProfile } from '@/api/identity';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { PAGE_MARGIN } from '@/ui/theme';
import { formatDay, formatTime } from '@/ui/time';
import type { JournalEntry } from './entries';
import { useJournal } from './use-journal';

function EntryCard({
  id,
  body,
  createdAt,
  shared,
  stillVisible,
  waiting,
  refused,
  copyOfId,
}: JournalEntry): ReactNode {
  return (
    <Card className="mb-3 gap-2" onPress={() => router.push(`/reflections/${id}`)}>
      <Text variant="caption">
        {formatDay(createdAt, serverNow())} · {formatTime(createdAt)}
      </Text>
      <Text numberOfLines={3} tone={body.trim() ? 'foreground' : 'muted'}>
        {body.trim().replace(/\s+/g, ' ') || 'Nothing written'}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-1">
        {shared && <Chip label="Shared" tone="accent" icon={EyeIcon} />}
        {stillVisible && <Chip label="Shared until this syncs" tone="warning" icon={EyeIcon} />}
        {!shared && !stillVisible && <Chip label="Private" icon={LockSimpleIcon} />}
        {copyOfId && <Chip label="Second version" tone="info" />}
        {waiting && !stillVisible && <Chip label="Waiting to sync" />}
        {refused && <Chip label="Needs a look" tone="danger" />}
      </View>
    </Card>
  );
}

export function JournalScreen(): ReactNode {
  const profile = useChosenProfile();
  const { entries, query } = useJournal(profile.id);
  return (
    <Screen
      title="Reflections"
      subtitle={profile.hasGuardian ? `For ${profile.name}` : undefined}
      scroll={false}
      footer={
        <Button
          label="Write a reflection"
          icon={PencilSimpleIcon}
          onPress={() => router.push('/reflections/new')}
        />
      }
    >
      {entries.length === 0 ? (
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={NotebookIcon}
              title="A place for your own words"
              message={`Note how you feel and what you notice between sessions. ${profile.practitionerName} sees only what you choose to share.`}
            />
          )}
        </QueryState>
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <EntryCard {...item} />}
          onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingTop: 8 }}
        />
      )}
    </Screen>
  );
}
