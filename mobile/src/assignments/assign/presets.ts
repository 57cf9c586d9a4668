import { shiftDay } from '@hypno/contract/assignments/days';
import { EVERY_DAY, type Schedule } from '@hypno/contract/assignments/schedule';

export interface Preset {
  label: string;
  schedule: Schedule;
}

export function presetsFrom(today: string): Preset[] {
  const repeating = (weekdays: number[], days: number): Schedule => ({
    dueDate: null,
    repeat: { weekdays, endsOn: shiftDay(today, days - 1) },
  });
  return [
    { label: 'Once', schedule: { dueDate: null, repeat: null } },
    { label: 'Within a week', schedule: { dueDate: shiftDay(today, 7), repeat: null } },
    { label: 'Daily for 7 days', schedule: repeating(EVERY_DAY, 7) },
    { label: 'Daily for 21 days', schedule: repeating(EVERY_DAY, 21) },
  ];
}
