import { Button, Checkbox, Stack } from '@mantine/core';
import { ReceiptIcon } from '@phosphor-icons/react/dist/csr/Receipt';
import { type ReactElement, useState } from 'react';
import { api } from '../api/client';
import { BY_OFFSET } from '../api/paging';
import { ExportForm } from '../practices/ExportForm';
import { openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { ShowMore } from '../ui/ShowMore';
import { PaymentRow } from './PaymentRow';

export function PaymentsPage(): ReactElement {
  const [search, setSearch] = useState('');
  const [needsAction, setNeedsAction] = useState(false);
  const query = { search, needsAction: `${needsAction}` as const };
  const list = api.useInfiniteQuery('get', '/payments', { params: { query } }, BY_OFFSET);

  return (
    <Page
      title="Payments"
      lead="Clients pay you directly. Mark each payment when it arrives, and each refund when you have sent it."
      actions={
        <Button
          variant="light"
          onClick={() => openDialog('Export payments', <ExportForm table="payments" />)}
        >
          Export
        </Button>
      }
    >
      <Stack gap="lg">
        <SearchField label="Search by name or reference" onSearch={setSearch} />
        <Checkbox
          label="Only those that need you"
          px="md"
          checked={needsAction}
          onChange={({ target }) => setNeedsAction(target.checked)}
        />
        <Loaded query={list}>
          {({ pages }) =>
            pages[0]?.payments.length ? (
              <Section caption="Newest first">
                {pages
                  .flatMap((page) => page.payments)
                  .map((payment) => (
                    <PaymentRow key={payment.id} payment={payment} />
                  ))}
              </Section>
            ) : (
              <NothingYet
                icon={ReceiptIcon}
                title={search || needsAction ? 'No payments match' : 'No payments yet'}
                text="A payment appears here when a client pays for a session or a package in the app."
              />
            )
          }
        </Loaded>
        <ShowMore query={list} />
      </Stack>
    </Page>
  );
}
