import type { ClientEntry } from '@hypno/contract/clients/directory';
import { searchIn } from '@hypno/contract/search';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Field } from '@/ui/Field';
import { useBottomRoom } from '@/ui/frame';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { PAGE_MARGIN } from '@/ui/theme';
import { ClientRow } from './ClientRow';
import { InviteSheet } from './InviteSheet';
import { OpenInvitations } from './OpenInvitations';

export function ClientsScreen(): ReactNode {
  const [inviting, setInviting] = useState(false);
  const query = api.useQuery('get', '/clients', undefined, {
    meta: { topics: ['clients', 'practices', 'booking', 'assignments'] },
  });
  const count = query.data?.clients.length ?? 0;

  return (
    <Screen
      title="Clients"
      subtitle={count > 0 ? `${count.toLocaleString()} ${count === 1 ? 'client' : 'clients'}` : undefined}
      action={<Button small label="Invite" icon={UserPlusIcon} onPress={() => setInviting(true)} />}
      scroll={false}
    >
      <QueryState query={query}>{({ clients }) => <ClientList clients={clients} />}</QueryState>
      <InviteSheet open={inviting} onClose={() => setInviting(false)} />
    </Screen>
  );
}

function ClientList({ clients }: { clients: ClientEntry[] }): ReactNode {
  const list = useRef<FlashListRef<ClientEntry>>(null);
  const [typed, setTyped] = useState('');
  const wanted = useDeferredValue(typed).trim();
  const search = useMemo(
    () => searchIn(clients, ({ name, guardianName }) => `${name} ${guardianName ?? ''}`),
    [clients],
  );
  const found = useMemo(() => search(wanted), [search, wanted]);

  return (
    <>
      {clients.length > 0 && (
        <View className="px-4 pb-3 pt-1">
          <Field
            label="Search clients"
            hideLabel
            placeholder="Search by name"
            inputMode="search"
            autoCorrect={false}
            clearButtonMode="while-editing"
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              list.current?.scrollToOffset({ offset: 0, animated: false });
            }}
          />
        </View>
      )}
      <FlashList
        ref={list}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ClientRow client={item} first={index === 0} last={index === found.length - 1} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: useBottomRoom() }}
        ListHeaderComponent={wanted === '' ? <OpenInvitations /> : null}
        ListEmptyComponent={
          clients.length === 0 ? (
            <EmptyState
              icon={UsersIcon}
              title="No clients yet"
              message="Clients join by your invitation, and appear here once they accept."
            />
          ) : (
            <EmptyState icon={MagnifyingGlassIcon} title="Nobody by that name" message="Try fewer letters." />
          )
        }
      />
    </>
  );
}
