import { percentHeard, type Range } from '@hypno/contract/assignments/ranges';
import type { PastListen } from '@hypno/contract/assignments/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/ui/List';
import { Text } from '@/ui/Text';
import { HeardStrip } from './HeardStrip';
import { describeHeard } from './standing';

export function HeardParts({ ranges, durationSec }: { ranges: Range[]; durationSec: number }): ReactNode {
  return (
    <View className="gap-1.5 pt-1.5">
      <HeardStrip ranges={ranges} durationSec={durationSec} />
      <View className="flex-row gap-2">
        <Text variant="small" className="flex-1">
          {describeHeard(ranges, durationSec)}
        </Text>
        <Text variant="small">{percentHeard(ranges, durationSec)}%</Text>
      </View>
    </View>
  );
}

function describeRatings({ ratingBefore, ratingAfter }: PastListen): string | undefined {
  const given = [ratingBefore !== null && `${ratingBefore} before`, ratingAfter !== null && `${ratingAfter} after`];
  return given.some(Boolean) ? `Calm ${given.filter(Boolean).join(', ')}` : undefined;
}

export function ListenRow({ listen, when }: { listen: PastListen; when?: string }): ReactNode {
  return (
    <Row title={listen.title} detail={[when, describeRatings(listen)].filter(Boolean).join(' · ') || undefined}>
      <HeardParts ranges={listen.ranges} durationSec={listen.durationSec} />
    </Row>
  );
}
