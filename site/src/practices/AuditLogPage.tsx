import type { AuditEntry } from '@hypno/contract/practices/administration';
import { Button } from '@mantine/core';
import { EyeIcon } from '@phosphor-icons/react/dist/csr/Eye';
import { PencilSimpleIcon } from '@phosphor-icons/react/dist/csr/PencilSimple';
import type { ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';
import { api } from '../api/client';
import { useStaff } from '../api/use-staff';
import { Loaded } from '../ui/Loaded';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { ShowMore } from '../ui/ShowMore';
import { timeIn } from '../ui/wording';

function EntryRow({
  entry: { action, record, personName, clientName, at },
}: {
  entry: AuditEntry;
}): ReactElement {
  const isRead = action === 'read';
  return (
    <Row
      icon={isRead ? EyeIcon : PencilSimpleIcon}
      title={`${personName || 'A closed account'} ${isRead ? 'read' : 'changed'}: ${record.replace(/[_-]/g, ' ')}`}
      detail={`${clientName ?? 'An erased client'} · ${timeIn(useStaff().practice.timezone, at)}`}
    />
  );
}

export function AuditLogPage(): ReactElement {
  const clientProfileId = useSearchParams()[0].get('client') ?? undefined;
  const log = api.useInfiniteQuery(
    'get',
    '/audit-log',
    { params: { query: { clientProfileId } } },
    { pageParamName: 'before', initialPageParam: 0, getNextPageParam: (page) => page.nextBefore },
  );

  return (
    <Page
      title="Audit log"
      lead="Who read or changed a client's clinical records, and when. It never shows what they say, and no one can edit it."
      actions={
        clientProfileId && (
          <Button component={Link} to="/audit-log" variant="light">
            Show all clients
          </Button>
        )
      }
    >
      <Loaded query={log}>
        {({ pages }) =>
          pages[0]?.entries.length ? (
            <Section caption="Newest first">
              {pages
                .flatMap((page) => page.entries)
                .map((entry) => (
                  <EntryRow key={entry.id} entry={entry} />
                ))}
            </Section>
          ) : (
            <NothingYet
              icon={EyeIcon}
              title="Nothing recorded yet"
              text="An entry is added when someone opens or changes a form, a note or an assignment."
            />
          )
        }
      </Loaded>
      <ShowMore query={log} />
    </Page>
  );
}
