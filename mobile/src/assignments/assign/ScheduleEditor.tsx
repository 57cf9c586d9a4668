import { shiftDay } from '@hypno/contract/assignments/days';
import { EVERY_DAY, LONGEST_REPEAT_DAYS, repeatDays, scheduleProblem, type Schedule } from '@hypno/contract/assignments/schedule';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceChip } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { FieldFrame } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { WEEKDAY_NAMES } from '../wording';

interface ScheduleEditorProps {
  value: Schedule;
  onChange: (schedule: Schedule) => void;
  today: string;
  /** Set for a repeat with days behind it, which can no longer become a one-off. */
  begunOn?: string;
}

/** `scheduleProblem`, and a date that is still being typed. */
export function editorProblem(schedule: Schedule, today: string, begunOn?: string): string | null {
  if (schedule.dueDate === '' || schedule.repeat?.endsOn === '') return 'Choose a date.';
  return scheduleProblem(schedule, today, begunOn);
}

export function ScheduleEditor({ value, onChange, today, begunOn }: ScheduleEditorProps): ReactNode {
  const { dueDate, repeat } = value;
  const problem = editorProblem(value, today, begunOn);
  const kinds = [
    { label: 'Any time', selected: dueDate === null && !repeat, schedule: { dueDate: null, repeat: null } },
    { label: 'By a date', selected: dueDate !== null, schedule: { dueDate: dueDate ?? shiftDay(today, 7), repeat: null } },
    {
      label: 'Repeat',
      selected: repeat !== null,
      schedule: { dueDate: null, repeat: repeat ?? { weekdays: EVERY_DAY, endsOn: shiftDay(today, 20) } },
    },
  ];
  const times = repeat && !problem ? repeatDays(repeat, today).length : 0;

  return (
    <View className="gap-4">
      {!begunOn && (
        <View role="radiogroup" aria-label="When" className="flex-row flex-wrap gap-2">
          {kinds.map(({ label, selected, schedule }) => (
            <ChoiceChip key={label} label={label} selected={selected} onPress={() => onChange(schedule)} />
          ))}
        </View>
      )}
      {dueDate !== null && (
        <DateField label="Due date" value={dueDate} min={today} onChange={(day) => onChange({ dueDate: day, repeat: null })} />
      )}
      {repeat && (
        <>
          <FieldFrame label="On these days">
            <View className="flex-row flex-wrap justify-between">
              {WEEKDAY_NAMES.map((name, index) => {
                const others = repeat.weekdays.filter((weekday) => weekday !== index + 1);
                const selected = others.length < repeat.weekdays.length;
                const weekdays = selected ? others : [...others, index + 1];
                return (
                  <ChoiceChip
                    multiple
                    key={name}
                    label={name.slice(0, 2)}
                    accessibilityLabel={name}
                    selected={selected}
                    className="px-0"
                    onPress={() => onChange({ dueDate: null, repeat: { ...repeat, weekdays } })}
                  />
                );
              })}
            </View>
          </FieldFrame>
          <DateField
            label="Last day"
            value={repeat.endsOn}
            min={today}
            max={shiftDay(begunOn ?? today, LONGEST_REPEAT_DAYS - 1)}
            hint={problem ? undefined : `${times === 1 ? 'Once' : `${times} times`}, counting from today`}
            onChange={(endsOn) => onChange({ dueDate: null, repeat: { ...repeat, endsOn } })}
          />
        </>
      )}
      {problem && (
        <Text variant="detail" tone="danger" role="alert" className="px-1">
          {problem}
        </Text>
      )}
    </View>
  );
}
