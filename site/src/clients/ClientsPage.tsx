import type { DirectoryEntry } from '@hypno/contract/practices/administration';
import { Button, Stack, Text } from '@mantine/core';
import { UserIcon } from '@phosphor-icons/react/dist/csr/User';
import { UsersIcon } from '@phosphor-icons/react/dist/csr/Users';
import { type ReactElement, useState } from 'react';
import { useNavigate } from 'react-router';
import { api, bodyOf, http } from '../api/client';
import { BY_OFFSET } from '../api/paging';
import { MoveClientsForm } from '../practices/MoveClientsForm';
import { usePractitioners } from '../practices/PractitionerField';
import { openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowMenu } from '../ui/RowMenu';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { ShowMore } from '../ui/ShowMore';
import type { Colleague } from '@hypno/contract/practices/administration';
import { InviteClientForm } from './InviteForms';
import { OpenInvitations } from './OpenInvitations';

function ClientRow({
  client,
  practitioners,
}: {
  client: DirectoryEntry;
  practitioners: Colleague[];
}): ReactElement {
  const { id, name, email, guardianName, practitionerName } = client;
  const navigate = useNavigate();
  const others = practitioners.filter((other) => other.id !== client.practitionerId);
  const move = (): void =>
    openDialog(
      `Move ${name}`,
      <MoveClientsForm
        among={others}
        move={(body) => bodyOf(http.POST('/clients/{id}/move', { params: { path: { id } }, body }))}
      />,
    );
  const facts = [guardianName && `Child of ${guardianName}`, email, `With ${practitionerName}`];

  return (
    <Row icon={UserIcon} title={name} detail={facts.filter(Boolean).join(' · ')}>
      <RowMenu
        name={name}
        actions={[
          others.length > 0 && { label: 'Move to another practitioner', run: move },
          { label: 'See who opened their records', run: () => void navigate(`/audit-log?client=${id}`) },
        ]}
      />
    </Row>
  );
}

export function ClientsPage(): ReactElement {
  const [search, setSearch] = useState('');
  const practitioners = usePractitioners() ?? [];
  const directory = api.useInfiniteQuery(
    'get',
    '/practice/clients',
    { params: { query: { search } } },
    BY_OFFSET,
  );
  const invite = (): void => openDialog('Invite a client', <InviteClientForm among={practitioners} />);

  return (
    <Page
      title="Clients"
      lead="Names and contact details only. Clinical records stay with each client's practitioner."
      actions={
        <Button disabled={practitioners.length === 0} onClick={invite}>
          Invite a client
        </Button>
      }
    >
      <OpenInvitations of="clients" />
      <Loaded query={directory}>
        {({ pages }) => {
          const clients = pages.flatMap((page) => page.clients);
          if (clients.length === 0 && !search && !directory.isPlaceholderData) {
            return (
              <NothingYet
                icon={UsersIcon}
                title="No clients yet"
                text="Invite a client by email. They appear here once they accept, and can then book in the app."
              />
            );
          }
          return (
            <Stack gap="lg">
              <SearchField label="Search by name or email" onSearch={setSearch} />
              <Section caption="Clients">
                {clients.map((client) => (
                  <ClientRow key={client.id} client={client} practitioners={practitioners} />
                ))}
                {clients.length === 0 && (
                  <Text c="dimmed" p="md">
                    No one matches that.
                  </Text>
                )}
              </Section>
              <ShowMore query={directory} />
            </Stack>
          );
        }}
      </Loaded>
    </Page>
  );
}
