import { isRunning } from '@hypno/contract/assignments/status';
import type { ContentItem } from '@hypno/contract/library/schemas';
import { searchIn } from '@hypno/contract/search';
import { FlashList } from '@shopify/flash-list';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { Field } from '@/ui/Field';
import { goBack } from '@/ui/navigation';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { live, useAssignmentList, useClient } from '../queries';
import { AssignBar } from './AssignBar';
import { LibraryRow } from './LibraryRow';
import { PersonalRecordings } from './PersonalRecordings';
import { stopPreview } from './PreviewButton';

function personalFirst(a: ContentItem, b: ContentItem): number {
  return Number(b.clientProfileId !== null) - Number(a.clientProfileId !== null);
}

export function AssignScreen(): ReactNode {
  const { id: clientProfileId } = useLocalSearchParams<{ id: string }>();
  const client = useClient(clientProfileId).data;
  const list = useAssignmentList(clientProfileId);
  const library = api.useQuery('get', '/library', { params: { query: { clientProfileId } } }, live);
  const [search, setSearch] = useState('');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [note, setNote] = useState('');
  const [reading, setReading] = useState<ContentItem>();
  useFocusEffect(useCallback(() => stopPreview, []));

  const items = useMemo(() => [...(library.data?.items ?? [])].sort(personalFirst), [library.data]);
  const find = useMemo(() => searchIn(items, ({ title, prompt }) => `${title} ${prompt ?? ''}`), [items]);
  const running = new Set(list.data?.assignments.filter(isRunning).map(({ contentItemId }) => contentItemId));
  const found = find(search).sort((a, b) => Number(running.has(a.id)) - Number(running.has(b.id)));
  const chosen = items.filter(({ id }) => chosenIds.includes(id) && !running.has(id));
  const choose = (id: string, on: boolean): void =>
    setChosenIds((ids) => [...ids.filter((other) => other !== id), ...(on ? [id] : [])]);

  async function leave(): Promise<void> {
    const question = { title: 'Leave without assigning?', message: 'Your note will not be kept.', confirmLabel: 'Leave' };
    if (!note.trim() || (await confirm(question))) goBack(`/client/${clientProfileId}`);
  }

  const header = (
    <View className="gap-6 pb-3 pt-2">
      <PersonalRecordings clientProfileId={clientProfileId} onUpload={(id) => choose(id, true)} />
      {items.length > 0 && (
        <Section title="Library">
          <Field hideLabel label="Search the library" placeholder="Search" inputMode="search" autoCorrect={false} value={search} onChangeText={setSearch} />
        </Section>
      )}
    </View>
  );
  const nothingFound = (
    <QueryState query={library}>
      {() =>
        items.length === 0 ? (
          <EmptyState icon={BooksIcon} title="The library is empty" message="Add recordings and activities on the practice website, or make a personal recording above." />
        ) : (
          <EmptyState icon={MagnifyingGlassIcon} title="Nothing matches" message="Try a shorter word." />
        )
      }
    </QueryState>
  );

  return (
    <Screen
      scroll={false}
      title="Assign"
      subtitle={client && `For ${client.name}`}
      onBack={() => void leave()}
      footer={
        list.data &&
        items.length > 0 && <AssignBar clientProfileId={clientProfileId} today={list.data.today} chosen={chosen} note={note} onNoteChange={setNote} />
      }
    >
      <QueryState query={list}>
        {() => (
          <FlashList
            data={found}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
            ListHeaderComponent={header}
            ListEmptyComponent={nothingFound}
            renderItem={({ item, index }) => (
              <LibraryRow
                item={item}
                chosen={chosen.includes(item)}
                alreadyAssigned={running.has(item.id)}
                first={index === 0}
                last={index === found.length - 1}
                onChoose={(on) => choose(item.id, on)}
                onRead={() => setReading(item)}
              />
            )}
          />
        )}
      </QueryState>
      <Sheet open={reading !== undefined} onClose={() => setReading(undefined)} title={reading?.title ?? ''}>
        <Text className="px-1 pb-4">{reading?.prompt}</Text>
      </Sheet>
    </Screen>
  );
}
