import type { Slot } from '@hypno/contract/booking/schemas';
import type { Day } from '@hypno/contract/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { formatTime, localDate } from '@/ui/time';
import { useTimeLabels } from '@/ui/use-time-labels';
import { slotsByDay, slotsByPartOfDay, weekAround } from './slot-days';

export interface SlotPickerProps {
  slots: Slot[];
  onPick: (slot: Slot) => void;
  /** Opens on the first day with a free time at or after this moment. */
  near?: string;
  /** What to do when nothing is free. */
  advice: string;
}

export function SlotPicker({ slots, onPick, near, advice }: SlotPickerProps): ReactNode {
  const labels = useTimeLabels();
  const byDay = useMemo(() => slotsByDay(slots), [slots]);
  const [wanted, setDay] = useState(near ? localDate(near) : '');
  const freeDays = [...byDay.keys()];
  const day = freeDays.find((free) => free >= wanted) ?? freeDays.at(-1);
  if (!day)
    return <EmptyState icon={CalendarXIcon} title="No free times in the next 60 days" message={advice} />;

  const { days, earlier, later } = weekAround(day, freeDays);
  const times = byDay.get(day) ?? [];
  const first = times[0]?.start;
  const there = first && labels.practiceTime(first);
  return (
    <View className="gap-5">
      <View className="gap-2">
        <View className="flex-row items-center gap-2">
          <Text variant="label" className="flex-1 px-1" aria-live="polite">
            {format(parseISO(day), 'EEEE d MMMM')}
          </Text>
          <IconButton
            icon={CaretLeftIcon}
            label="Earlier week"
            variant="secondary"
            disabled={!earlier}
            onPress={() => setDay(earlier ?? day)}
          />
          <IconButton
            icon={CaretRightIcon}
            label="Later week"
            variant="secondary"
            disabled={!later}
            onPress={() => setDay(later ?? day)}
          />
        </View>
        <View role="radiogroup" aria-label="Day" className="flex-row gap-0.5">
          {days.map((each) => (
            <DayCell
              key={each}
              day={each}
              chosen={each === day}
              free={byDay.has(each)}
              onPress={() => setDay(each)}
            />
          ))}
        </View>
      </View>

      {[...slotsByPartOfDay(times)].map(([part, partSlots]) => (
        <Section key={part} title={part}>
          <View className="-m-1 flex-row flex-wrap">
            {partSlots.map((slot) => (
              <View key={slot.start} className="min-w-1/3 p-1">
                <Pressable
                  role="button"
                  testID="slot"
                  aria-label={labels.dayAndTime(slot.start)}
                  onPress={() => onPick(slot)}
                  className="min-h-12 items-center justify-center rounded-full border border-border bg-surface px-3 active:bg-default"
                >
                  <Text className="font-medium">{formatTime(slot.start)}</Text>
                </Pressable>
              </View>
            ))}
          </View>
        </Section>
      ))}
      {there ? (
        <Text variant="small" className="px-1">
          Times are in your own time zone: {formatTime(first)} is {there}.
        </Text>
      ) : null}
    </View>
  );
}

interface DayCellProps {
  day: Day;
  chosen: boolean;
  free: boolean;
  onPress: () => void;
}

function DayCell({ day, chosen, free, onPress }: DayCellProps): ReactNode {
  const date = parseISO(day);
  const ink = chosen ? 'text-accent-foreground' : undefined;
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={`${format(date, 'EEEE d MMMM')}${free ? '' : ', no free times'}`}
      disabled={!free}
      onPress={onPress}
      className={cn(
        'flex-1 items-center gap-0.5 rounded-xl py-2.5 active:opacity-70',
        free ? 'bg-surface' : 'opacity-40',
        chosen && 'bg-accent',
      )}
    >
      <Text variant="small" maxFontSizeMultiplier={1.2} className={ink}>
        {format(date, 'EEE')}
      </Text>
      <Text variant="label" maxFontSizeMultiplier={1.5} className={ink}>
        {date.getDate()}
      </Text>
    </Pressable>
  );
}
