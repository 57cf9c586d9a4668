import type { Progress } from '@hypno/contract/assignments/schemas';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Card } from '@/ui/Card';
import { ListGroup, Row } from '@/ui/List';
import { Text } from '@/ui/Text';
import { formatDay } from '@/ui/time';
import { WEEKDAY_NAMES } from '../wording';
import { calendarWeeks, tallyOf, type CalendarDay } from './calendar';
import { ListenRow } from './ListenRow';

type Mark = Exclude<CalendarDay['mark'], 'outside'>;

// Filled, ringed, dashed or tinted, so that colour is not the only signal.
const MARKS: Record<Mark, { label: string; shape: string; ink: string }> = {
  done: { label: 'Done', shape: 'bg-accent', ink: 'font-semibold text-accent-foreground' },
  partly: { label: 'Partly', shape: 'border-2 border-accent', ink: 'text-foreground' },
  missed: { label: 'Missed', shape: 'border border-dashed border-muted', ink: 'text-muted' },
  extra: { label: 'Listened', shape: 'bg-accent/25', ink: 'text-foreground' },
  empty: { label: 'Nothing recorded', shape: '', ink: 'text-muted' },
};

export function ListeningCalendar({ progress }: { progress: Progress }): ReactNode {
  const { today, listens } = progress;
  const [picked, setPicked] = useState<string>();
  const shown = picked ?? listens[0]?.day;
  const listensThen = listens.filter(({ day }) => day === shown);
  const due = shown === undefined ? undefined : tallyOf(shown, progress);

  return (
    <>
      <Card className="gap-0 px-2 py-3">
        <View aria-hidden className="flex-row pb-1">
          {WEEKDAY_NAMES.map((name) => (
            <Text key={name} variant="small" className="flex-1 text-center">
              {name.charAt(0)}
            </Text>
          ))}
        </View>
        {calendarWeeks(progress).map((week) => (
          <View key={week[0]?.day} className="flex-row">
            {week.map(({ day, mark }) =>
              mark === 'outside' ? (
                <View key={day} className="flex-1" />
              ) : (
                <Pressable
                  key={day}
                  role="button"
                  aria-label={`${formatDay(day, today)}: ${MARKS[mark].label}`}
                  onPress={() => setPicked(day)}
                  className="flex-1 items-center active:opacity-70"
                >
                  <View className={cn('size-11 items-center justify-center rounded-full border', day === shown ? 'border-foreground' : 'border-transparent')}>
                    <View className={cn('size-9 items-center justify-center rounded-full', MARKS[mark].shape)}>
                      <Text variant="detail" maxFontSizeMultiplier={1.3} className={MARKS[mark].ink}>
                        {Number(day.slice(8))}
                      </Text>
                    </View>
                  </View>
                </Pressable>
              ),
            )}
          </View>
        ))}
        <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 pt-3">
          {(['done', 'partly', 'missed', 'extra'] as const).map((mark) => (
            <View key={mark} className="flex-row items-center gap-1.5">
              <View className={cn('size-3 rounded-full', MARKS[mark].shape)} />
              <Text variant="small">{MARKS[mark].label}</Text>
            </View>
          ))}
        </View>
      </Card>
      {shown && (
        <ListGroup>
          <Row title={formatDay(shown, today)} tone="muted" value={due?.asked ? `${due.completed} of ${due.asked} done` : listensThen.length > 0 ? undefined : 'No listening'} />
          {listensThen.map((listen) => (
            <ListenRow key={listen.id} listen={listen} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
