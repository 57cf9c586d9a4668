import type { PastListen } from '@hypno/contract/assignments/schemas';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { formatDay } from '@/ui/time';
import { averageRatings, isRated } from './ratings';

const HEIGHT = 132;
const INSET = 8;
const MOST_SHOWN = 24;
const GRID = [10, 5, 0];

const yOf = (rating: number): number => HEIGHT - INSET - (rating / 10) * (HEIGHT - 2 * INSET);

function describeAverage(listens: PastListen[]): string | undefined {
  const average = averageRatings(listens);
  if (!average) return undefined;
  return `Calm went from ${average.before} to ${average.after}${average.count > 1 ? ' on average' : ''}`;
}

/** Each rated listen as a stalk from its hollow "before" to its solid "after". `listens` come newest first. */
export function RatingsChart({ listens, today }: { listens: PastListen[]; today: string }): ReactNode {
  const [width, setWidth] = useState(0);
  const rated = listens.filter(isRated).slice(0, MOST_SHOWN).reverse();
  const ends = [...new Set([rated[0], rated.at(-1)].flatMap((listen) => listen?.day ?? []))];
  const xOf = (index: number): number => ((index + 0.5) * width) / rated.length;
  const spoken = rated.map(
    ({ day, ratingBefore, ratingAfter }) => `${formatDay(day, today)}: ${ratingBefore ?? 'none'} before, ${ratingAfter ?? 'none'} after`,
  );

  return (
    <Card>
      <Text variant="label">{describeAverage(listens) ?? 'Calm, from 0 to 10'}</Text>
      <View accessible role="img" aria-label={`Ratings of calm. ${spoken.join('. ')}`} className="flex-row gap-2">
        <View className="items-end justify-between" style={{ height: HEIGHT }}>
          {GRID.map((rating) => (
            <Text key={rating} variant="small" allowFontScaling={false} className="leading-4">
              {rating}
            </Text>
          ))}
        </View>
        <View className="flex-1 gap-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            {GRID.map((rating) => (
              <Line key={rating} x1={0} x2={width} y1={yOf(rating)} y2={yOf(rating)} stroke={colors.border} />
            ))}
            {rated.map(({ id, ratingBefore: before, ratingAfter: after }, index) => (
              <G key={id}>
                {before !== null && after !== null && (
                  <Line x1={xOf(index)} x2={xOf(index)} y1={yOf(before)} y2={yOf(after)} stroke={colors.accent} strokeOpacity={0.4} strokeWidth={2} />
                )}
                {before !== null && <Circle cx={xOf(index)} cy={yOf(before)} r={3.75} fill={colors.surface} stroke={colors.muted} strokeWidth={1.5} />}
                {after !== null && <Circle cx={xOf(index)} cy={yOf(after)} r={4.5} fill={colors.accent} />}
              </G>
            ))}
          </Svg>
          <View className={`flex-row ${ends.length > 1 ? 'justify-between' : 'justify-center'}`}>
            {ends.map((day) => (
              <Text key={day} variant="small">
                {formatDay(day, today)}
              </Text>
            ))}
          </View>
        </View>
      </View>
      <View aria-hidden className="flex-row items-center justify-center gap-1.5">
        <View className="size-2.5 rounded-full border-[1.5px] border-muted" />
        <Text variant="small">Before</Text>
        <View className="ml-3 size-2.5 rounded-full bg-accent" />
        <Text variant="small">After</Text>
      </View>
    </Card>
  );
}
