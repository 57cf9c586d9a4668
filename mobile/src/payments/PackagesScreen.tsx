import { formatMoney } from '@hypno/contract/payments/money';
import type { Package } from '@hypno/contract/payments/packages';
import { Redirect, router } from 'expo-router';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { useOnline } from '@/api/connection';
import { useIdentity } from '@/api/identity';
import { refreshTopics } from '@/api/query-client';
import { NeedsConnection } from '@/booking/NeedsConnection';
import { useCredits, usePackages } from '@/booking/queries';
import { counted } from '@/booking/wording';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup, Row } from '@/ui/List';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { formatDate } from '@/ui/time';

export function PackagesScreen(): ReactNode {
  const { profile } = useIdentity();
  const packages = usePackages();
  if (!profile) return <Redirect href="/" />;
  return (
    <Screen
      title="Packages"
      subtitle={profile.hasGuardian ? `For ${profile.name}` : undefined}
      onRefresh={() => refreshTopics('payments')}
    >
      <NeedsConnection doing="Buying a package" />
      <Credits clientProfileId={profile.id} />
      <QueryState query={packages}>
        {(offers) =>
          offers.length === 0 ? (
            <EmptyState
              icon={TicketIcon}
              title="No packages on offer"
              message="You can pay for each session as you book it."
            />
          ) : (
            <Section title="Buy a package" footnote="One credit pays for one session of any kind.">
              {offers.map((offer) => (
                <Offer key={offer.id} offer={offer} clientProfileId={profile.id} />
              ))}
            </Section>
          )
        }
      </QueryState>
    </Screen>
  );
}

function Credits({ clientProfileId }: { clientProfileId: string }): ReactNode {
  const credits = useCredits(clientProfileId).data ?? [];
  const waiting = api.useQuery(
    'get',
    '/payments',
    { params: { query: { clientProfileId, needsAction: 'true' } } },
    {
      select: ({ payments }) => payments.filter(({ kind }) => kind === 'package'),
      meta: { topics: ['payments'] },
    },
  );
  if (credits.length === 0 && !waiting.data?.length) return null;
  return (
    <View className="gap-3">
      <ListGroup title="Your credits">
        {credits.map(({ id, remaining, packageName, expiresAt }) => (
          <Row
            key={id}
            icon={TicketIcon}
            title={`${counted(remaining, 'credit')} left`}
            detail={`${packageName} · book by ${formatDate(expiresAt)}`}
          />
        ))}
        {waiting.data?.map(({ id, description, providerRef }) => (
          <Row
            key={id}
            icon={HourglassIcon}
            title={description}
            detail={`Yours once the practice receives your payment. Reference ${providerRef}.`}
          />
        ))}
      </ListGroup>
      {credits.length > 0 && <Button label="Book a session" onPress={() => router.push('/book')} />}
    </View>
  );
}

function Offer({ offer, clientProfileId }: { offer: Package; clientProfileId: string }): ReactNode {
  const price = formatMoney(offer.priceMinor, offer.currency);
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="label">{offer.name}</Text>
        <Text variant="detail">
          {counted(offer.sessions, 'session')}, to book within {counted(offer.validDays, 'day')}
        </Text>
      </View>
      <Button
        small
        variant="secondary"
        label={`Buy for ${price}`}
        accessibilityLabel={`Buy for ${price}: ${offer.name}`}
        disabled={!useOnline()}
        onPress={() => router.push(`/pay?packageId=${offer.id}&clientProfileId=${clientProfileId}`)}
      />
    </Card>
  );
}
