import type { Day, Instant } from '@hypno/contract/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { counted } from '@/booking/wording';
import { Text } from '@/ui/Text';
import { localDate } from '@/ui/time';
import { weekOf } from './calendar-days';

const MOST_DOTS = 4;

interface WeekStripProps {
  day: Day;
  today: Day;
  starts: Instant[];
  onChoose: (day: Day) => void;
}

export function WeekStrip({ day, today, starts, onChoose }: WeekStripProps): ReactNode {
  const busyDays = starts.map(localDate);
  return (
    <View role="radiogroup" aria-label="Day" className="flex-row">
      {weekOf(day).map((each) => {
        const [date, chosen] = [parseISO(each), each === day];
        const count = busyDays.filter((busy) => busy === each).length;
        const ink = chosen ? 'text-accent-foreground' : each === today && 'text-accent';
        return (
          <Pressable
            key={each}
            role="radio"
            aria-checked={chosen}
            aria-label={`${format(date, 'EEEE d MMMM')}${each === today ? ', today' : ''}, ${counted(count, 'session')}`}
            onPress={() => onChoose(each)}
            className={cn(
              'flex-1 items-center rounded-2xl border border-transparent py-1.5',
              chosen ? 'bg-accent' : 'active:bg-default',
              each === today && 'border-accent',
            )}
          >
            <Text variant="small" compact className={cn('font-medium', ink)}>
              {format(date, 'EEE')}
            </Text>
            <Text variant="label" compact className={cn(ink)}>
              {date.getDate()}
            </Text>
            <View className="h-2 flex-row items-center gap-0.5">
              {Array.from({ length: Math.min(count, MOST_DOTS) }, (_, dot) => (
                <View
                  key={dot}
                  className={cn('size-1 rounded-full', chosen ? 'bg-accent-foreground' : 'bg-accent')}
                />
              ))}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
