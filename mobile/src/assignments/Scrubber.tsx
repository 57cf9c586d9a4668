import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/ui/Text';
import { formatSeconds } from '@/ui/time';
import { SKIP_SEC } from './player/player-store';

const TIME = { fontVariant: ['tabular-nums' as const] };

interface ScrubberProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function Scrubber({ positionSec, durationSec, onSeek }: ScrubberProps): ReactNode {
  const [width, setWidth] = useState(1);
  const [draggedTo, setDraggedTo] = useState<number>();
  const shownSec = Math.min(draggedTo ?? positionSec, durationSec);
  const left = `${(shownSec * 100) / durationSec}%` as const;

  const secondAt = ({ x }: { x: number }): number => Math.round(Math.min(Math.max(x / width, 0), 1) * durationSec);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onUpdate((touch) => setDraggedTo(secondAt(touch)))
    .onEnd((touch) => onSeek(secondAt(touch)))
    .onFinalize(() => setDraggedTo(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((touch) => onSeek(secondAt(touch)));

  return (
    <View className="px-2">
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={shownSec}
          aria-valuetext={`${formatSeconds(shownSec)} of ${formatSeconds(durationSec)}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(positionSec + (nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-11 justify-center"
        >
          <View className="h-1 overflow-hidden rounded-full bg-default">
            <View className="h-full bg-accent" style={{ width: left }} />
          </View>
          <View
            className={`absolute rounded-full bg-accent ${draggedTo === undefined ? '-ml-1.5 size-3' : '-ml-2.5 size-5'}`}
            style={{ left }}
          />
        </View>
      </GestureDetector>
      <View aria-hidden pointerEvents="none" className="-mt-2 flex-row justify-between">
        <Text variant="small" style={TIME}>
          {formatSeconds(shownSec)}
        </Text>
        <Text variant="small" style={TIME}>
          −{formatSeconds(durationSec - shownSec)}
        </Text>
      </View>
    </View>
  );
}
