import type { Service } from '@hypno/contract/booking/services';
import { formatMoney } from '@hypno/contract/payments/money';
import { Button } from '@mantine/core';
import { TagIcon } from '@phosphor-icons/react/dist/csr/Tag';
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
import { ServiceForm } from './ServiceForm';

function ServiceRow({ service }: { service: Service }): ReactElement {
  const { id, name, durationMin, priceMinor, depositMinor, currency, active } = service;
  const change = api.useMutation('patch', '/services/{id}', ANNOUNCE_ERROR);
  const facts = [
    `${durationMin} min`,
    priceMinor ? formatMoney(priceMinor, currency) : 'Free',
    depositMinor && `${formatMoney(depositMinor, currency)} deposit`,
  ];
  return (
    <Row icon={TagIcon} title={name} detail={facts.filter(Boolean).join(' · ')}>
      <RowMenu
        name={name}
        actions={[
          { label: 'Edit', run: () => openDialog('Edit service', <ServiceForm service={service} />) },
          {
            label: active ? 'Stop offering' : 'Offer again',
            run: () => change.mutate({ params: { path: { id } }, body: { active: !active } }),
          },
        ]}
      />
    </Row>
  );
}

export function ServicesPage(): ReactElement {
  const list = api.useQuery('get', '/services');
  const rowFor = (service: Service): ReactElement => <ServiceRow key={service.id} service={service} />;
  return (
    <Page
      title="Services"
      lead="The kinds of session that clients can book."
      actions={<Button onClick={() => openDialog('Add a service', <ServiceForm />)}>Add a service</Button>}
    >
      <Loaded query={list}>
        {({ services }) => (
          <>
            {services.length === 0 && (
              <NothingYet
                icon={TagIcon}
                title="No services yet"
                text="Add one with its length and price, and then set your working hours."
              />
            )}
            <RowSection
              caption="On offer"
              rows={services.filter(({ active }) => active).map(rowFor)}
              footnote="Booked sessions keep the price that they were booked at."
            />
            <RowSection caption="Not on offer" rows={services.filter(({ active }) => !active).map(rowFor)} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
