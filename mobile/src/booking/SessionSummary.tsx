import { MINUTE, msBetween } from '@hypno/contract/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { tint } from '@/ui/theme';
import { formatTime } from '@/ui/time';
import { useTimeLabels } from '@/ui/use-time-labels';

interface SessionSummaryProps {
  start: string;
  end: string;
  serviceName: string;
  /** Whom it is with or for. */
  people?: string;
  /** For a session that is over or cancelled. */
  quiet?: boolean;
}

/** When a session is, beside a calendar leaf. */
export function SessionSummary({
  start,
  end,
  serviceName,
  people,
  quiet = false,
}: SessionSummaryProps): ReactNode {
  const labels = useTimeLabels();
  const date = parseISO(start);
  const tone = quiet ? 'muted' : 'accent';
  const there = labels.practiceTime(start);
  return (
    <View className="flex-row items-start gap-3">
      <View aria-hidden className="w-14 items-center rounded-xl py-2" style={{ backgroundColor: tint(tone) }}>
        <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.2}>
          {format(date, 'MMM')}
        </Text>
        <Text tone={tone} maxFontSizeMultiplier={1.2} className="text-lg font-bold">
          {date.getDate()}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="label">
          {labels.day(start)}, {formatTime(start)}
        </Text>
        {there !== null && <Text variant="detail">{there}</Text>}
        <Text variant="detail">
          {serviceName} · {msBetween(start, end) / MINUTE} min
        </Text>
        {people !== undefined && <Text variant="detail">{people}</Text>}
      </View>
    </View>
  );
}
