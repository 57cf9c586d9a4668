import type { Service } from '@hypno/contract/booking/services';
import type { ClientProfile } from '@hypno/contract/clients/profile';
import { firstPaymentKind } from '@hypno/contract/payments/amounts';
import { formatMoney } from '@hypno/contract/payments/money';
import { MINUTE, shift } from '@hypno/contract/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useOnline } from '@/api/connection';
import { useIdentity } from '@/api/identity';
import { refreshTopics } from '@/api/query-client';
import { newId } from '@/device/ids';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CheckRow, ListGroup } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Amount } from './Amount';
import { NeedsConnection } from './NeedsConnection';
import { PaymentChoice, usePaymentChoice } from './PaymentChoice';
import { SessionSummary } from './SessionSummary';
import { Terms } from './Terms';
import { peopleInWords, priceInWords } from './wording';

interface ReviewProps {
  profile: ClientProfile;
  service: Service;
  start: string;
  onBack: () => void;
  onSlotLost: (message: string) => void;
}

export function Review({ profile, service, start, onBack, onSlotLost }: ReviewProps): ReactNode {
  const { cancellationHours, lateCancelRefundPct } = useIdentity().practice;
  const { priceMinor, depositMinor, currency } = service;
  const agreed = { priceMinor, depositMinor, currency, cancellationHours, lateCancelRefundPct };
  const choice = usePaymentChoice({ ...agreed, start, clientProfileId: profile.id });
  const kind = choice.way?.kind;
  const online = useOnline();
  const [id] = useState(newId);
  // The tick belongs to the terms that were on screen, so it clears if they change.
  const shown = JSON.stringify(agreed);
  const [ticked, setTicked] = useState<string>();

  const book = api.useMutation('post', '/bookings', {
    onSuccess: ({ status }) => {
      void refreshTopics('booking', 'payments');
      router.replace(
        status === 'pending_payment' ? `/pay?bookingId=${id}&kind=${kind}` : `/booking/${id}?booked=1`,
      );
    },
    onError: (error) => {
      if (error.status === 409) void refreshTopics('booking', 'payments', 'practices');
      if (error.code === 'slot_taken') onSlotLost(error.message);
    },
  });
  const submit = (): void =>
    book.mutate({
      body: {
        id,
        clientProfileId: profile.id,
        serviceId: service.id,
        start,
        termsAccepted: true,
        useCredit: kind === 'credit',
        agreed,
      },
    });

  return (
    <Screen
      title="Review and book"
      onBack={onBack}
      footer={
        <>
          <NeedsConnection doing="Booking" />
          {online && book.error && <Notice tone="danger" message={book.error.message} />}
          {online && ticked !== shown && (
            <Text variant="small" className="text-center">
              Tick the box under the terms to continue.
            </Text>
          )}
          <Button
            label={choice.way?.action ?? 'Book session'}
            disabled={ticked !== shown || !online}
            busy={book.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <SessionSummary
          start={start}
          end={shift(start, service.durationMin * MINUTE)}
          serviceName={service.name}
          people={peopleInWords(profile.practitionerName, profile.hasGuardian && profile.name)}
        />
        <Amount label="Price" value={priceInWords(service)} />
        {firstPaymentKind(service) === 'deposit' && (
          <Amount label="Deposit" value={formatMoney(depositMinor, currency)} />
        )}
      </Card>
      <PaymentChoice {...choice} />
      <Terms terms={agreed} start={start} paidWith={choice.way?.paidWith ?? 'nothing'}>
        <ListGroup>
          <CheckRow
            title="I accept the cancellation terms"
            value={ticked === shown}
            onChange={(on) => setTicked(on ? shown : undefined)}
          />
        </ListGroup>
      </Terms>
    </Screen>
  );
}
