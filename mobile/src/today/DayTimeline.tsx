import { isOpen } from '@hypno/contract/booking/status';
import { MINUTE, type Instant } from '@hypno/contract/time';
import type { DaySession } from '@hypno/contract/today/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { formatSpan, formatTime } from '@/ui/time';
import { useTimeLabels } from '@/ui/use-time-labels';
import { SessionFacts } from './SessionFacts';
import { standingOf } from './standing';
import { buildTimeline } from './timeline';

// In rem, so that the column grows with the text in it.
const timeColumn = 'w-[4.25rem] max-w-1/3 items-end';

interface DayTimelineProps {
  sessions: DaySession[];
  now: Instant;
  isToday: boolean;
}

export function DayTimeline({ sessions, now, isToday }: DayTimelineProps): ReactNode {
  return (
    <View role="group" aria-label="Timeline" className="gap-2">
      {buildTimeline(sessions, isToday ? now : null).map((item) => {
        if (item.kind === 'session') return <Entry key={item.key} session={item.session} now={now} />;
        return item.kind === 'now' ? (
          <NowLine key={item.key} now={now} />
        ) : (
          <Gap key={item.key} minutes={item.minutes} />
        );
      })}
    </View>
  );
}

function Entry({ session, now }: { session: DaySession; now: Instant }): ReactNode {
  const there = useTimeLabels().practiceTime(session.start);
  const standing = standingOf(session, now);
  const open = isOpen(session.status);
  return (
    <View className="flex-row gap-2.5">
      <View className={cn(timeColumn, 'pt-3.5')}>
        <Text
          variant="small"
          tone={open ? 'foreground' : 'muted'}
          className="text-right font-semibold tabular-nums"
        >
          {formatTime(session.start)}
        </Text>
        <Text variant="small" className="text-right tabular-nums">
          {formatTime(session.end)}
        </Text>
      </View>
      <Card
        onPress={() => router.push(`/session/${session.id}`)}
        className={cn('flex-1 gap-1.5 px-3.5 py-3', !open && 'bg-transparent')}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text
            variant="label"
            tone={open ? 'foreground' : 'muted'}
            className={cn('max-w-full', session.status === 'cancelled' && 'line-through')}
          >
            {session.clientName}
          </Text>
          <Chip {...standing} />
        </View>
        {session.guardianName && <Text variant="small">With {session.guardianName}, guardian</Text>}
        {there && <Text variant="small">{there}</Text>}
        <SessionFacts session={session} />
      </Card>
    </View>
  );
}

function NowLine({ now }: { now: Instant }): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className={timeColumn}>
        <Text variant="small" tone="accent" className="text-right font-bold tabular-nums">
          {formatTime(now)}
        </Text>
      </View>
      <View className="flex-1 flex-row items-center">
        <View className="size-2 rounded-full bg-accent" />
        <View className="h-0.5 flex-1 bg-accent" />
        <Text variant="caption" tone="accent" className="pl-2">
          Now
        </Text>
      </View>
    </View>
  );
}

function Gap({ minutes }: { minutes: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className={timeColumn} />
      <View className="ml-4 h-6 w-0.5 rounded-full bg-border" />
      <Text variant="small">{formatSpan(minutes * MINUTE)} free</Text>
    </View>
  );
}
