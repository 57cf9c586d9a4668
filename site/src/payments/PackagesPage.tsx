import { formatMoney } from '@hypno/contract/payments/money';
import type { Package } from '@hypno/contract/payments/packages';
import { Button } from '@mantine/core';
import { StackIcon } from '@phosphor-icons/react/dist/csr/Stack';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowMenu } from '../ui/RowMenu';
import { RowSection } from '../ui/RowSection';
import { counted } from '../ui/wording';
import { PackageForm } from './PackageForm';

function PackageRow({ bundle }: { bundle: Package }): ReactElement {
  const { id, name, sessions, priceMinor, validDays, currency, active } = bundle;
  const change = api.useMutation('patch', '/packages/{id}', ANNOUNCE_ERROR);
  const facts = [
    counted(sessions, 'session'),
    formatMoney(priceMinor, currency),
    `Lasts ${counted(validDays, 'day')}`,
  ];
  return (
    <Row icon={StackIcon} title={name} detail={facts.join(' · ')}>
      <RowMenu
        name={name}
        actions={[
          { label: 'Edit', run: () => openDialog('Edit package', <PackageForm bundle={bundle} />) },
          {
            label: active ? 'Stop selling' : 'Sell again',
            run: () => change.mutate({ params: { path: { id } }, body: { active: !active } }),
          },
        ]}
      />
    </Row>
  );
}

export function PackagesPage(): ReactElement {
  const list = api.useQuery('get', '/packages');
  const rowFor = (bundle: Package): ReactElement => <PackageRow key={bundle.id} bundle={bundle} />;
  return (
    <Page
      title="Packages"
      lead="Several sessions bought at once. Each booking then uses one credit."
      actions={<Button onClick={() => openDialog('Add a package', <PackageForm />)}>Add a package</Button>}
    >
      <Loaded query={list}>
        {({ packages }) => (
          <>
            {packages.length === 0 && (
              <NothingYet
                icon={StackIcon}
                title="No packages yet"
                text="Add one if you sell courses of sessions. Clients can book without one."
              />
            )}
            <RowSection
              caption="On sale"
              rows={packages.filter(({ active }) => active).map(rowFor)}
              footnote="A change does not touch credits that clients already have."
            />
            <RowSection caption="Not on sale" rows={packages.filter(({ active }) => !active).map(rowFor)} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
