import {
  canJoin,
  canReopen,
  joinOpensAt,
  joinState,
  REOPEN_MINUTES,
  type TimedBooking,
} from '@hypno/contract/booking/join-window';
import { minutesLate } from '@hypno/contract/call/lateness';
import { HOUR, msBetween } from '@hypno/contract/time';
import { router } from 'expo-router';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { useNow } from '@/api/clock';
import { useOnline } from '@/api/connection';
import { useIdentity } from '@/api/identity';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { formatDay, formatTime } from '@/ui/time';
import { goToRoom } from './call-navigation';
import { callIsLive, useCallStore } from './call-store';
import { useRoomDetails } from './queries';
import { usePreloadedCallScreen } from './use-preloaded-call-screen';

type JoinableBooking = TimedBooking & { id: string };

/** Turns on by the server's clock, and says when it will. Draws nothing for a session that is past joining. */
export function JoinButton({ booking }: { booking: JoinableBooking }): ReactNode {
  const now = useNow();
  const online = useOnline();
  const { role } = useIdentity();
  const inThisCall = useCallStore(
    (store) => callIsLive(store) && store.current?.call.bookingId === booking.id,
  );
  const state = joinState(booking, now);
  const soon = ['early', 'open'].includes(state) && msBetween(now, booking.start) < HOUR;
  const { data: details } = useRoomDetails(booking.id, role === 'client' && soon);
  usePreloadedCallScreen(booking.status === 'in_progress');

  if (role === 'practitioner' && booking.status === 'completed') {
    return msBetween(booking.end, now) < 3 * HOUR && <ReopenButton bookingId={booking.id} now={now} />;
  }
  if (state === 'over' || state === 'unavailable') return null;

  const admits = role === 'practitioner' && booking.status === 'in_waiting';
  const rejoins = booking.status === 'in_progress';
  const late =
    role === 'client' && details && !rejoins ? minutesLate(details.practitioner, booking.start, now) : 0;
  const opensAt = joinOpensAt(booking);
  const opensOn = formatDay(opensAt, now);

  let note: string | undefined;
  if (!online && !inThisCall) note = 'Joining needs a connection.';
  else if (late > 0) note = `${details?.practitionerName} is running about ${late} minutes late.`;
  else if (state === 'early') {
    note = `Join opens ${opensOn === 'Today' ? '' : `${opensOn.replace('Tomorrow', 'tomorrow')} `}at ${formatTime(opensAt)}.`;
  }

  function join(): void {
    if (admits || rejoins || inThisCall) void goToRoom(booking.id, { admit: admits });
    else router.push(`/join/${booking.id}`);
  }

  return (
    <View className="gap-2">
      <Button
        label={admits ? 'Admit' : inThisCall ? 'Return to session' : rejoins ? 'Rejoin' : 'Join'}
        icon={VideoCameraIcon}
        disabled={!inThisCall && !(online && canJoin(booking, now))}
        onPress={join}
      />
      {note !== undefined && (
        <Text variant="detail" tone={late > 0 ? 'warning' : 'muted'} className="text-center">
          {note}
        </Text>
      )}
    </View>
  );
}

function ReopenButton({ bookingId, now }: { bookingId: string; now: string }): ReactNode {
  const { data: details } = useRoomDetails(bookingId);
  const reopen = api.useMutation('post', '/bookings/{id}/reopen', {
    onSuccess: () => void goToRoom(bookingId),
  });
  if (!details || !canReopen(details, now)) return null;
  return (
    <Button
      label="Reopen session"
      accessibilityLabel={`Reopen session, for ${REOPEN_MINUTES} minutes after it ends`}
      variant="secondary"
      busy={reopen.isPending}
      onPress={() => reopen.mutate({ params: { path: { id: bookingId } } })}
    />
  );
}
