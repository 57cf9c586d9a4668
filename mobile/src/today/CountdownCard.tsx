import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/ui/Card';
import { Face } from '@/ui/Face';
import { Text } from '@/ui/Text';
import { colors, tint } from '@/ui/theme';
import { formatTime } from '@/ui/time';
import { useTimeLabels } from '@/ui/use-time-labels';
import type { Standing } from './standing';

interface CountdownCardProps {
  caption: string;
  headline: Standing;
  session: { start: string; end: string };
  /** The other person in the session. */
  name: string;
  detail: string;
  onOpen: () => void;
  children: ReactNode;
}

/** The large card of the next session, on Today and on Home. */
export function CountdownCard(props: CountdownCardProps): ReactNode {
  const { caption, headline, session, name, detail, onOpen, children } = props;
  const labels = useTimeLabels();
  const there = labels.practiceTime(session.start);
  return (
    <Card
      role="group"
      aria-label={caption}
      className="gap-0 overflow-hidden p-0"
      style={{ borderColor: `${colors[headline.tone]}55` }}
    >
      <View className="gap-0.5 px-4 pb-3 pt-3.5" style={{ backgroundColor: tint(headline.tone) }}>
        <Text variant="caption" tone={headline.tone}>
          {caption}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="title" className="tabular-nums">
            {headline.label}
          </Text>
          <Text variant="detail" tone="foreground">
            {labels.day(session.start) !== 'Today' && `${labels.day(session.start)}, `}
            {formatTime(session.start)} – {formatTime(session.end)}
          </Text>
        </View>
        {there && <Text variant="small">{there}</Text>}
      </View>
      <Pressable
        role="button"
        onPress={onOpen}
        className="flex-row items-center gap-3 px-4 py-3 active:bg-default"
      >
        <Face name={name} size={48} />
        <View className="flex-1">
          <Text className="text-lg font-semibold">{name}</Text>
          <Text variant="detail">{detail}</Text>
        </View>
        <CaretRightIcon size={16} color={colors.muted} weight="bold" />
      </Pressable>
      <View className="gap-3 px-4 pb-4">{children}</View>
    </Card>
  );
}
