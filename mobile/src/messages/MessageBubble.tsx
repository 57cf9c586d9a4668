import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { serverNow } from '@/api/clock';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { colors } from '@/ui/theme';
import { formatDay, formatTime } from '@/ui/time';
import type { Bubble } from './bubbles';
import { messageQueue } from './message-queue';

const receipts = {
  queued: { label: 'Queued', Glyph: ClockIcon, tone: 'muted' },
  sent: { label: 'Sent', Glyph: CheckIcon, tone: 'muted' },
  read: { label: 'Read', Glyph: ChecksIcon, tone: 'accent' },
} as const;

function Footnote({ id, at, mine, state, refusal }: Bubble): ReactNode {
  if (state === 'refused') {
    return (
      <View className="items-end gap-2 pt-1">
        <Text variant="small" tone="danger" role="alert" className="text-right">
          {refusal}
        </Text>
        <View className="flex-row gap-2">
          <Button small variant="secondary" label="Try again" onPress={() => void messageQueue.retry(id)} />
          <Button small variant="dangerSoft" label="Remove" onPress={() => void messageQueue.discard(id)} />
        </View>
      </View>
    );
  }
  const { label, Glyph, tone } = receipts[state];
  return (
    <View className="flex-row items-center gap-1 px-1 pt-1">
      <Text variant="small">{mine ? `${formatTime(at)} · ${label}` : formatTime(at)}</Text>
      {mine && <Glyph size={14} color={colors[tone]} weight="bold" />}
    </View>
  );
}

export const MessageBubble = memo(function MessageBubble({
  partnerName,
  ...bubble
}: Bubble & { partnerName: string }): ReactNode {
  const { body, at, mine, state, startsDay, endsRun } = bubble;
  const delivered = mine && (state === 'sent' || state === 'read');
  return (
    <View className={cn('px-4', endsRun ? 'pb-3' : 'pb-1', mine ? 'items-end' : 'items-start')}>
      {startsDay && (
        <Text variant="caption" className="self-center py-3">
          {formatDay(at, serverNow())}
        </Text>
      )}
      <View
        accessible
        role="group"
        aria-label={`${mine ? 'You' : partnerName}: ${body}`}
        className={cn(
          'max-w-5/6 rounded-card border px-4 py-2.5',
          delivered ? 'border-accent bg-accent' : 'border-border bg-surface',
          mine && !delivered && 'border-accent',
          endsRun && (mine ? 'rounded-br-md' : 'rounded-bl-md'),
        )}
      >
        <Text selectable className={cn(delivered && 'text-accent-foreground')}>
          {body}
        </Text>
      </View>
      {endsRun && <Footnote {...bubble} />}
    </View>
  );
});
