import type { ContentItem } from '@hypno/contract/library/schemas';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { Button } from '@/ui/Button';
import { ChoiceChip } from '@/ui/Chip';
import { goBack } from '@/ui/navigation';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { live } from '../queries';
import { describeSchedule } from '../wording';
import { NoteField } from './NoteField';
import { ANY_TIME, presetsFrom, type Preset } from './presets';
import { editorProblem, ScheduleEditor } from './ScheduleEditor';

interface AssignBarProps {
  clientProfileId: string;
  today: string;
  chosen: ContentItem[];
  /** Held by the screen, which asks before leaving with one unsent. */
  note: string;
  onNoteChange: (note: string) => void;
}

/** When, a note, and Assign: all within reach of the thumb, so that the usual case takes two more taps. */
export function AssignBar({ clientProfileId, today, chosen, note, onNoteChange }: AssignBarProps): ReactNode {
  const [schedule, setSchedule] = useState(ANY_TIME);
  const [sheet, setSheet] = useState<'schedule' | 'note'>();
  const assign = api.useMutation('post', '/assignments', {
    ...live,
    onSuccess({ assignments }) {
      toast(assignments.length === 1 ? 'Assigned' : `${assignments.length} items assigned`, {
        tone: 'success',
      });
      goBack(`/client/${clientProfileId}`);
    },
  });
  if (chosen.length === 0) {
    return (
      <Text variant="detail" className="py-2 text-center">
        Choose one or more to assign.
      </Text>
    );
  }

  const presets = presetsFrom(
    today,
    chosen.every(({ ending }) => ending === 'asleep'),
  );
  const preset = presets.find((each) => JSON.stringify(each.schedule) === JSON.stringify(schedule));
  const problem = editorProblem(schedule, today);
  const close = (): void => setSheet(undefined);
  const submit = (): void => {
    if (problem) return setSheet('schedule');
    assign.mutate({
      body: { clientProfileId, contentItemIds: chosen.map(({ id }) => id), note, ...schedule },
    });
  };

  const chipFor = (each: Preset): ReactNode => (
    <ChoiceChip
      key={each.label}
      label={each.label}
      selected={each === preset}
      className="grow"
      onPress={() => setSchedule(each.schedule)}
    />
  );

  return (
    <View className="-mx-4 -mt-3 gap-3 border-t border-border px-4 pt-3">
      <View role="radiogroup" aria-label="When" className="gap-2">
        <View className="flex-row flex-wrap gap-2">
          {presets.filter((each) => !each.schedule.repeat).map(chipFor)}
          <ChoiceChip
            label={preset || problem ? 'Other…' : describeSchedule(schedule, today)}
            selected={!preset}
            className="grow"
            onPress={() => setSheet('schedule')}
          />
        </View>
        <View className="flex-row flex-wrap gap-2">
          {presets.filter((each) => each.schedule.repeat).map(chipFor)}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={NotePencilIcon}
          label={note.trim() ? 'Edit note' : 'Add note'}
          onPress={() => setSheet('note')}
        />
        <Button
          className="grow"
          label={chosen.length === 1 ? 'Assign 1 item' : `Assign ${chosen.length} items`}
          busy={assign.isPending}
          onPress={submit}
        />
      </View>
      <Sheet open={sheet === 'schedule'} onClose={close} title="When">
        <ScheduleEditor value={schedule} onChange={setSchedule} today={today} />
        <Button label="Done" disabled={problem !== null} onPress={close} />
      </Sheet>
      <Sheet open={sheet === 'note'} onClose={close} title="Add a note">
        <NoteField value={note} onChange={onNoteChange} />
        <Button label="Done" onPress={close} />
      </Sheet>
    </View>
  );
}
