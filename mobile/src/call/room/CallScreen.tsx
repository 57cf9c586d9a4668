import { Redirect, useLocalSearchParams } from 'expo-router';
import { memo, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { noteCallScreen } from '../call-navigation';
import { useCallStore } from '../call-store';
import { stageOf, type CallState } from '../rules/machine';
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
  useEffect(noteCallScreen, []);

  // Reached by a reload. Otherwise the call has just been closed, and whoever closed it is navigating away.
  if (!call) return openedEmpty && <Redirect href={bookingId ? `/join/${bookingId}` : '/'} />;
  return call.outcome ? <CallOutcome call={call} outcome={call.outcome} /> : <LiveCall call={call} />;
}

const Header = memo(CallHeader);
const Controls = memo(CallControls);

function isWaiting(call: CallState): boolean {
  return ['entering', 'waiting'].includes(stageOf(call));
}

function LiveCall({ call }: { call: CallState }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const waiting = isWaiting(call);
  // At Admit the buttons are redrawn at leisure, so that they do not hold up the first frame.
  const settled = useDeferredValue(call);
  return (
    <View
      className="flex-1 gap-2 bg-background px-3"
      style={{ paddingTop: top + 8, paddingBottom: Math.max(bottom, 16) }}
    >
      <Header call={settled} waiting={isWaiting(settled)} />
      <CallNotices call={call} waiting={waiting} />
      <View className="flex-1">
        {/* Already in place under the waiting room, so that the first frame waits for nothing. */}
        <TheirTile stage={stageOf(call)} hidden={waiting} />
        {waiting && <WaitingRoom call={call} />}
        {!waiting && !isWaiting(settled) && (
          <OwnTile className="absolute bottom-3 right-3 h-39 w-29 border border-border" />
        )}
      </View>
      <Controls call={settled} waiting={isWaiting(settled)} />
    </View>
  );
}
