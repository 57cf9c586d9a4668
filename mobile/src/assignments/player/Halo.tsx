import { useEffect, useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '@/ui/theme';
import { lookOf, type Marked } from '../AssignmentMark';

// Six breaths a minute, the out-breath longer: a pace that slows the body down.
const easing = Easing.inOut(Easing.sin);
const IN_BREATH = { duration: 4000, easing };
const OUT_BREATH = { duration: 6000, easing };

const RINGS = [
  { r: 20, fillOpacity: 0.1, strokeOpacity: 0.3 },
  { r: 29, fillOpacity: 0.03, strokeOpacity: 0.16 },
  { r: 38, fillOpacity: 0.015, strokeOpacity: 0.09 },
  { r: 47, fillOpacity: 0, strokeOpacity: 0.04 },
];

// Across, down and brightness, in hundredths of the halo.
const STARS = [
  [6, 22, 50],
  [17, 7, 30],
  [33, 3, 45],
  [71, 6, 30],
  [88, 14, 60],
  [97, 39, 30],
  [93, 76, 45],
  [79, 92, 25],
  [21, 90, 35],
  [3, 64, 30],
] as const;

const LARGEST = 320;

interface HaloProps {
  item: Marked;
  breathing: boolean;
}

/** A dim glow that breathes while the recording plays. It takes only the room that the words leave. */
export function Halo(props: HaloProps): ReactNode {
  const [size, setSize] = useState(0);
  return (
    <View
      aria-hidden
      className="w-full grow items-center justify-center"
      style={{ maxHeight: LARGEST }}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.floor(Math.min(layout.width, layout.height)))}
    >
      {size >= LARGEST / 4 && <Glow {...props} size={size} />}
    </View>
  );
}

function Glow({ item, breathing, size }: HaloProps & { size: number }): ReactNode {
  const { Glyph, tone } = lookOf(item);
  const glowId = `glow${useId().replace(/\W/g, '')}`;
  const moving = !useReducedMotion() && breathing;
  const breath = useSharedValue(0);

  useEffect(() => {
    breath.set(
      moving
        ? withRepeat(withSequence(withTiming(1, IN_BREATH), withTiming(0, OUT_BREATH)), -1)
        : withTiming(0, { duration: 1200, easing }),
    );
  }, [breath, moving]);
  const swell = useAnimatedStyle(() => ({
    opacity: 0.75 + breath.get() * 0.25,
    transform: [{ scale: 0.92 + breath.get() * 0.12 }],
  }));

  return (
    <View className="absolute items-center justify-center" style={{ width: size, height: size }}>
      {item.endsAsleep && (
        <View className="absolute">
          <Svg width={size} height={size} viewBox="0 0 100 100">
            {STARS.map(([x, y, brightness]) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={0.2 + brightness / 200}
                fill={colors[tone]}
                fillOpacity={brightness / 100}
              />
            ))}
          </Svg>
        </View>
      )}
      <Animated.View style={[{ position: 'absolute' }, swell]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={colors[tone]} stopOpacity={0.3} />
              <Stop offset={0.55} stopColor={colors[tone]} stopOpacity={0.09} />
              <Stop offset={1} stopColor={colors[tone]} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill={`url(#${glowId})`} />
          {RINGS.map((ring) => (
            <Circle
              key={ring.r}
              cx={50}
              cy={50}
              fill={colors[tone]}
              stroke={colors[tone]}
              strokeWidth={0.3}
              {...ring}
            />
          ))}
        </Svg>
      </Animated.View>
      <View>
        <Glyph size={size * 0.18} color={colors[tone]} weight="light" />
      </View>
    </View>
  );
}
