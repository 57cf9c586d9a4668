import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCallStore } from '../call-store';
import { stageOf } from '../rules/machine';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { CallNotices } from './CallNotices';
import { CallOutcome } from './CallOutcome';
import { OwnTile, TheirTile } from './Tiles';
import { WaitingRoom } from './WaitingRoom';

export function CallScreen(): ReactNode {
  const { bookingId } = useLocalSearchParams<{ bookingId?: string }>();
  const call = useCallStore(({ current }) => current?.call);
  const [openedEmpty] = useState(!call);
  const { top, bottom } = useSafeAreaInsets();

  // Reached by a reload. Otherwise the call has just been closed, and whoever closed it is navigating away.
  if (!call) return openedEmpty && <Redirect href={bookingId ? `/join/${bookingId}` : '/'} />;
  if (call.outcome) return <CallOutcome call={call} outcome={call.outcome} />;

  const stage = stageOf(call);
  const waiting = stage === 'entering' || stage === 'waiting';
  return (
    <View className="flex-1 gap-2 bg-background px-3" style={{ paddingTop: top + 8, paddingBottom: Math.max(bottom, 16) }}>
      <CallHeader call={call} waiting={waiting} />
      <CallNotices call={call} waiting={waiting} />
      <View className="flex-1">
        {/* Already in place under the waiting room, so that the first frame waits for nothing. */}
        <TheirTile stage={stage} hidden={waiting} />
        {waiting ? <WaitingRoom call={call} /> : <OwnTile className="absolute bottom-3 right-3 h-39 w-29 border border-border" />}
      </View>
      <CallControls call={call} waiting={waiting} />
    </View>
  );
}
