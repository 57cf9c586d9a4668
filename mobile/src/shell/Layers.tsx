import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PlayerLayer } from '@/assignments/PlayerLayer';
import { CallLayer } from '@/call/CallLayer';
import { useNotifications } from '@/settings/use-notifications';
import { useDock } from '@/ui/frame';

/** What outlives any one screen. Its bars rest above the tab bar or the screen's footer. */
export function Layers(): ReactNode {
  const floor = useDock((dock) => dock.floor);
  useNotifications();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom: floor + 8 }}
    >
      <View
        pointerEvents="box-none"
        className="w-full max-w-120 gap-2"
        onLayout={({ nativeEvent }) => useDock.setState({ height: nativeEvent.layout.height })}
      >
        <CallLayer />
        <PlayerLayer />
      </View>
    </View>
  );
}
