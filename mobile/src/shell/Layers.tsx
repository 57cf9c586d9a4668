import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PlayerLayer } from '@/assignments/PlayerLayer';
import { CallLayer } from '@/call/CallLayer';
import { useDock } from '@/ui/frame';

/** What outlives any one screen. Its bars rest above the tab bar or the screen's footer. */
export function Layers(): ReactNode {
  const floor = useDock((dock) => dock.floor);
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

        {/* keep this line between the two */}

        <PlayerLayer />
      </View>
    </View>
  );
}
