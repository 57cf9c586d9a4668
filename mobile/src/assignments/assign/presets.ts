import { shiftDay } from '@hypno/contract/assignments/days';
import { EVERY_DAY, type Schedule } from '@hypno/contract/assignments/schedule';

export interface Preset {
  label: string;
  schedule: Schedule;
}

export const ANY_TIME: Schedule = { dueDate: null, repeat: null };

export function presetsFrom(today: string, forSleep: boolean): Preset[] {
  const everyDayFor = (days: number): Preset => ({
    label: forSleep ? `Nightly for ${days} days` : `Daily for ${days} days`,
    schedule: { dueDate: null, repeat: { weekdays: EVERY_DAY, endsOn: shiftDay(today, days - 1) } },
  });
  return [
    { label: 'Once', schedule: ANY_TIME },
    { label: 'Due in a week', schedule: { dueDate: shiftDay(today, 7), repeat: null } },
    everyDayFor(7),
    everyDayFor(21),
  ];
}
