import { usePathname } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { ArrivalRow } from './ArrivalRow';
import { showCall } from './call-navigation';
import { useCallStore } from './call-store';
import { useOwnDevices } from './engine/own-devices';
import { useArrivals, useCheckIn, useRoomDetails } from './queries';
import { stageOf, type CallState } from './rules/machine';
import { usePreloadedCallScreen } from './use-preloaded-call-screen';

/** Sits above every screen but the call's own: who has arrived, and the way back to a call. */
export function CallLayer(): ReactNode {
  const call = useCallStore(({ current }) => current?.call);
  const arrivals = useArrivals();
  const pathname = usePathname();
  const onCallScreen = pathname === '/call';
  usePreloadedCallScreen(arrivals.length > 0 || pathname.startsWith('/join/'));
  return (
    <>
      {call && <CopyDetails bookingId={call.bookingId} />}
      {!onCallScreen &&
        arrivals
          .filter(({ state }) => state === 'waiting')
          .slice(0, 2)
          .map((arrival) => <ArrivalRow key={arrival.bookingId} arrival={arrival} />)}
      {!onCallScreen && call && <ReturnBar call={call} />}
    </>
  );
}

function CopyDetails({ bookingId }: { bookingId: string }): ReactNode {
  const details = useRoomDetails(bookingId).data;
  const checkIn = useCheckIn(bookingId).data?.answers;
  useEffect(() => void (details && useCallStore.setState({ details })), [details]);
  useEffect(() => void (checkIn && useCallStore.setState({ checkIn })), [checkIn]);
  return null;
}

function headline(call: CallState): string {
  if (call.outcome) return call.outcome.kind === 'lost' ? 'Connection lost' : 'The call has ended';
  const stage = stageOf(call);
  if (stage === 'reconnecting') return 'Reconnecting…';
  return stage === 'entering' || stage === 'waiting' ? 'In the waiting room' : 'In session';
}

function ReturnBar({ call }: { call: CallState }): ReactNode {
  const { muted, camera } = useOwnDevices();
  const sharing = `${muted ? 'Muted' : 'Microphone on'} · ${camera ? 'Camera on' : 'Camera off'}`;
  return (
    <Pressable
      role="button"
      aria-label={`${headline(call)}. Return to the call`}
      onPress={() => showCall(call.bookingId)}
      className="min-h-14 flex-row items-center gap-3 rounded-card bg-accent px-4 py-2 active:opacity-80"
    >
      <VideoCameraIcon size={22} weight="fill" color={colors.onAccent} />
      <View className="flex-1">
        <Text variant="label" className="text-accent-foreground">
          {headline(call)}
        </Text>
        {call.room?.status === 'in_progress' && !call.outcome && (
          <Text variant="small" className="text-accent-foreground">
            {sharing}
          </Text>
        )}
      </View>
      <CaretRightIcon size={16} weight="bold" color={colors.onAccent} />
    </Pressable>
  );
}
