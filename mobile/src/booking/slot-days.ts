import type { Slot } from '@hypno/contract/booking/schemas';
import type { Day } from '@hypno/contract/time';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { localDate } from '@/ui/time';

function groupSlots(slots: Slot[], keyOf: (start: string) => string): Map<string, Slot[]> {
  const groups = new Map<string, Slot[]>();
  for (const slot of slots) {
    const key = keyOf(slot.start);
    groups.set(key, [...(groups.get(key) ?? []), slot]);
  }
  return groups;
}

/** By the device's calendar, on which a practice's evening may be the next morning. */
export const slotsByDay = (slots: Slot[]): Map<Day, Slot[]> => groupSlots(slots, localDate);

export const slotsByPartOfDay = (slots: Slot[]): Map<string, Slot[]> =>
  groupSlots(slots, (start) => {
    const hour = parseISO(start).getHours();
    if (hour < 12) return 'Morning';
    return hour < 17 ? 'Afternoon' : 'Evening';
  });

export interface Week {
  days: Day[];
  /** The nearest days with a free time before and after this week. */
  earlier: Day | undefined;
  later: Day | undefined;
}

export function weekAround(day: Day, freeDays: Day[]): Week {
  const monday = startOfISOWeek(parseISO(day));
  const dayAt = (offset: number): Day => localDate(addDays(monday, offset).toISOString());
  return {
    days: [0, 1, 2, 3, 4, 5, 6].map(dayAt),
    earlier: freeDays.filter((free) => free < dayAt(0)).at(-1),
    later: freeDays.find((free) => free > dayAt(6)),
  };
}
