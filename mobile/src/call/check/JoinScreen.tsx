import { joinOpensAt, joinState } from '@hypno/contract/booking/join-window';
import type { RoomDetails } from '@hypno/contract/call/schemas';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { useEffect, type ReactNode } from 'react';
import { client } from '@/api/client';
import { useNow } from '@/api/clock';
import { useOnline } from '@/api/connection';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goHome } from '@/ui/navigation';
import { Loading, QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useTimeLabels } from '@/ui/use-time-labels';
import { goToRoom } from '../call-navigation';
import { useRoomDetails } from '../queries';
import { CheckInFooter } from './CheckInFooter';
import { DeviceCheck } from './DeviceCheck';

const TITLE = 'Device Check';

export function JoinScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoomDetails(id);
  const details = query.data;

  if (!details) {
    return (
      <Screen title={TITLE}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const [formId] = details.side === 'client' ? details.missingFormIds : [];
  if (!formId) return <BeforeEntering details={details} />;
  // A cached answer may predate the form that was just sent.
  if (query.isFetchedAfterMount && !query.isFetching) return <ToForm bookingId={id} formId={formId} />;
  return (
    <Screen>
      <Loading />
    </Screen>
  );
}

function ToForm({ bookingId, formId }: { bookingId: string; formId: string }): ReactNode {
  useEffect(() => {
    // Only a courtesy to the practitioner, so its failure holds nobody up.
    client.POST('/bookings/{id}/filling-forms', { params: { path: { id: bookingId } } }).catch(() => undefined);
  }, [bookingId]);
  return <Redirect href={`/forms/${formId}?bookingId=${bookingId}&then=join`} />;
}

function BeforeEntering({ details }: { details: RoomDetails }): ReactNode {
  const state = joinState(details, useNow());
  const online = useOnline();
  const labels = useTimeLabels();

  if (state === 'over' || state === 'unavailable') {
    return (
      <Screen>
        <EmptyState icon={CalendarXIcon} title="This session cannot be joined" message={whyClosed(details)}>
          <Button label="Done" onPress={goHome} />
        </EmptyState>
      </Screen>
    );
  }

  const isClient = details.side === 'client';
  const button = {
    label: details.status === 'in_progress' ? 'Rejoin' : 'Enter waiting room',
    disabled: !online || state === 'early',
    onPress: () => void goToRoom(details.bookingId, {}, 'replace'),
  };
  const obstacle = online ? `You can enter from ${labels.dayAndTime(joinOpensAt(details))}.` : 'Joining needs a connection.';

  return (
    <Screen
      title={TITLE}
      subtitle={`${labels.time(details.start)} with ${isClient ? details.practitionerName : details.clientName}`}
      footer={
        <>
          {isClient ? <CheckInFooter details={details} {...button} /> : <Button {...button} />}
          {button.disabled && (
            <Text variant="detail" className="text-center">
              {obstacle}
            </Text>
          )}
        </>
      }
    >
      <DeviceCheck />
    </Screen>
  );
}

function whyClosed({ status }: RoomDetails): string {
  if (status === 'pending_payment') return 'It has not been paid for yet.';
  if (status === 'cancelled') return 'It was cancelled.';
  return status === 'completed' ? 'It has ended.' : 'Its time has passed.';
}
