import { canJoin, joinState } from '@hypno/contract/booking/join-window';
import type { Booking } from '@hypno/contract/booking/schemas';
import { nextStatus } from '@hypno/contract/booking/status';
import { paidWith } from '@hypno/contract/payments/refunds';
import { router, useLocalSearchParams } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { chooseProfile, useIdentity } from '@/api/identity';
import { JoinButton } from '@/call/JoinButton';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListGroup, Row } from '@/ui/List';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { Bill } from './Bill';
import { ChangeButtons } from './ChangeButtons';
import { FinishPaying } from './FinishPaying';
import { Flags } from './Flags';
import { HoldCountdown } from './HoldCountdown';
import { NeedsConnection } from './NeedsConnection';
import { useBooking } from './queries';
import { SessionSummary } from './SessionSummary';
import { Terms } from './Terms';
import { cancelledInWords, peopleInWords } from './wording';

/** One session, for its client or its practitioner. With `booked` it is also the confirmation. */
export function BookingScreen(): ReactNode {
  const { id, booked } = useLocalSearchParams<{ id: string; booked?: string }>();
  const query = useBooking(id);
  const justBooked = booked !== undefined && query.data?.status === 'confirmed';
  return (
    <Screen
      title={justBooked ? undefined : 'Session'}
      onBack={justBooked ? false : undefined}
      onRefresh={query.refetch}
      footer={justBooked && <Button label="Done" onPress={() => goBack('/sessions')} />}
    >
      {justBooked && <Confirmation />}
      <QueryState query={query}>
        {(booking) => <Details booking={booking} justBooked={justBooked} />}
      </QueryState>
    </Screen>
  );
}

function Confirmation(): ReactNode {
  return (
    <View className="items-center gap-2 pt-8">
      <CheckCircleIcon size={64} color={colors.success} weight="fill" />
      <Text variant="title">You’re booked</Text>
      <Text tone="muted" className="text-center">
        We have emailed you the details, with a file for your calendar.
      </Text>
    </View>
  );
}

function Details({ booking, justBooked }: { booking: Booking; justBooked: boolean }): ReactNode {
  const { role, profiles } = useIdentity();
  const now = useNow(60_000);
  const isClient = role === 'client';
  const child = profiles.find(({ id, hasGuardian }) => id === booking.clientProfileId && hasGuardian);
  const isHeld = booking.status === 'pending_payment';
  const isAhead = nextStatus(booking.status, 'cancel') !== null && joinState(booking, now) !== 'over';

  /** A link can open one child's session while another's profile is chosen. */
  const openFor = (path: string): void => {
    chooseProfile(booking.clientProfileId);
    router.push(path);
  };

  return (
    <>
      <NeedsConnection doing="Paying or changing a session" />
      <Card>
        <SessionSummary
          {...booking}
          quiet={booking.status === 'cancelled'}
          people={peopleInWords(isClient ? booking.practitionerName : booking.clientName, child?.name)}
        />
        <Flags booking={booking} />
        {isHeld && <HoldCountdown until={booking.holdExpiresAt ?? now} />}
        {canJoin(booking, now) && <JoinButton booking={booking} />}
        {!justBooked && <ChangeButtons booking={booking} />}
      </Card>

      {booking.cancelReason !== null && (
        <Notice message={cancelledInWords(booking.cancelReason, isClient)}>
          {isClient && (
            <Button
              small
              label="Book another time"
              onPress={() => openFor(`/book?serviceId=${booking.serviceId}`)}
            />
          )}
        </Notice>
      )}
      {isHeld && isClient && <FinishPaying booking={booking} />}

      {isAhead && !isHeld && booking.formsDue.length > 0 && (
        <ListGroup title="Forms due before the session">
          {booking.formsDue.map((form) => (
            <Row
              key={form.id}
              icon={NotePencilIcon}
              title={form.title}
              onPress={isClient ? () => openFor(`/forms/${form.id}?bookingId=${booking.id}`) : undefined}
            />
          ))}
        </ListGroup>
      )}
      {!isHeld && <Bill booking={booking} />}
      {isAhead && isClient && !justBooked && (
        <Terms terms={booking} start={booking.start} paidWith={paidWith(booking)} />
      )}
    </>
  );
}
