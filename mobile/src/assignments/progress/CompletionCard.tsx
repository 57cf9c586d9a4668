import { completionPercent, describeCompletion } from '@hypno/contract/assignments/completion';
import type { Progress } from '@hypno/contract/assignments/schemas';
import { DAY, MINUTE, msBetween } from '@hypno/contract/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { formatSpan } from '@/ui/time';
import { ProgressRing } from '../ProgressRing';

const OUT_OF_TOUCH_MS = 2 * DAY;

function LastSync({ syncedAt }: { syncedAt: string | null }): ReactNode {
  const now = useNow(MINUTE);
  if (!syncedAt) return <Text variant="small">Their device has not synced yet</Text>;
  const agoMs = msBetween(syncedAt, now);
  const stale = agoMs > OUT_OF_TOUCH_MS;
  return (
    <Text variant="small" tone={stale ? 'warning' : 'muted'}>
      Device synced {agoMs < MINUTE ? 'just now' : `${formatSpan(agoMs)} ago`}
      {stale && '. Newer listening may not have arrived.'}
    </Text>
  );
}

export function CompletionCard({ progress, period, children }: { progress: Progress; period: string; children?: ReactNode }): ReactNode {
  const percent = completionPercent(progress.completion);
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <ProgressRing size={80} thickness={7} percent={percent ?? 0} color={colors.accent} trackColor={colors.border}>
          <Text variant="label" tone={percent === null ? 'muted' : 'foreground'} maxFontSizeMultiplier={1.2}>
            {percent === null ? '–' : `${percent}%`}
          </Text>
        </ProgressRing>
        <View className="flex-1 gap-0.5">
          <Text className="text-xl font-semibold">
            {describeCompletion(progress.completion)}
            {percent !== null && ' done'}
          </Text>
          <Text variant="detail">{period}</Text>
          <LastSync syncedAt={progress.syncedAt} />
        </View>
      </View>
      {children}
    </Card>
  );
}
