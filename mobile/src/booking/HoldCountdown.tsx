import { msBetween, SECOND } from '@hypno/contract/time';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { refreshTopics } from '@/api/query-client';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { formatSeconds } from '@/ui/time';

export function HoldCountdown({ until }: { until: string }): ReactNode {
  const seconds = msBetween(useNow(), until) / SECOND;
  const isOver = seconds <= 0;
  useEffect(() => {
    if (isOver) void refreshTopics('booking');
  }, [isOver]);

  const tone = seconds < 60 ? 'warning' : 'muted';
  return (
    <View role="timer" className="flex-row items-center gap-2">
      <TimerIcon size={18} color={colors[tone]} />
      <Text variant="detail" tone={tone} className="shrink" style={{ fontVariant: ['tabular-nums'] }}>
        {isOver ? 'This time is no longer held' : `This time is held for ${formatSeconds(seconds)}`}
      </Text>
    </View>
  );
}
