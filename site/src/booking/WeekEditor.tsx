import { type WeeklyHours, weeklyHoursSchema, workingHoursSchema } from '@hypno/contract/booking/hours';
import { ActionIcon, Button, Group, Input, Stack, Switch, Text, TextInput } from '@mantine/core';
import { PlusIcon } from '@phosphor-icons/react/dist/csr/Plus';
import { XIcon } from '@phosphor-icons/react/dist/csr/X';
import { type ReactElement, useState } from 'react';
import { http } from '../api/client';
import { SaveStatus } from '../ui/SaveStatus';
import { Section } from '../ui/Section';
import { useAutosave } from '../ui/use-autosave';
import { endAsShown, endAsStored, nextStretch, usualWeek, weekdayNames } from './week';

interface StretchProps {
  name: string;
  hours: WeeklyHours;
  onChange: (hours: WeeklyHours) => void;
  action: ReactElement;
}

function Stretch({ name, hours, onChange, action }: StretchProps): ReactElement {
  const error = weeklyHoursSchema.safeParse(hours).error?.issues[0]?.message;
  const input = { type: 'time', flex: 1, miw: 0, maw: 150, error: Boolean(error) };
  return (
    <Input.Wrapper size="md" error={error}>
      <Group gap={6} wrap="nowrap" mb={error ? 4 : 0}>
        <TextInput
          {...input}
          aria-label={`${name} from`}
          value={hours.from}
          onChange={({ target }) => onChange({ ...hours, from: target.value })}
        />
        <Text c="dimmed" flex="none">
          to
        </Text>
        <TextInput
          {...input}
          aria-label={`${name} to`}
          value={endAsShown(hours.to)}
          onChange={({ target }) => onChange({ ...hours, to: endAsStored(target.value) })}
        />
        {action}
      </Group>
    </Input.Wrapper>
  );
}

export function WeekEditor({
  practitionerId,
  saved,
}: {
  practitionerId: string;
  saved: WeeklyHours[];
}): ReactElement {
  const [week, setWeek] = useState(saved);
  const autosave = useAutosave((body: { weekly: WeeklyHours[] }) =>
    http.PUT('/working-hours', { params: { query: { practitionerId } }, body }),
  );
  function update(weekly: WeeklyHours[]): void {
    setWeek(weekly);
    autosave.change(workingHoursSchema.safeParse({ weekly }).data ?? null);
  }

  function dayRow(name: string, weekday: number): ReactElement {
    const stretches = week.filter((hours) => hours.weekday === weekday);
    const add = (): void => update([...week, nextStretch(week, weekday)]);
    const clear = (): void => update(week.filter((hours) => hours.weekday !== weekday));
    const actionFor = (hours: WeeklyHours): ReactElement =>
      hours === stretches[0] ? (
        <ActionIcon aria-label={`Add hours after a break on ${name}`} onClick={add}>
          <PlusIcon size={20} />
        </ActionIcon>
      ) : (
        <ActionIcon
          aria-label={`Remove ${name} from ${hours.from}`}
          onClick={() => update(week.filter((other) => other !== hours))}
        >
          <XIcon size={20} />
        </ActionIcon>
      );

    return (
      <div key={name} className="row" style={{ alignItems: 'flex-start' }}>
        <Switch
          label={name}
          w={170}
          py={10}
          checked={stretches.length > 0}
          onChange={stretches.length > 0 ? clear : add}
        />
        {stretches.length === 0 ? (
          <Text c="dimmed" py={10}>
            Not working
          </Text>
        ) : (
          <Stack gap="xs" flex="1 1 300px" miw={0}>
            {stretches.map((hours, index) => (
              <Stretch
                key={index}
                name={index ? `${name}, stretch ${index + 1},` : name}
                hours={hours}
                onChange={(changed) => update(week.with(week.indexOf(hours), changed))}
                action={actionFor(hours)}
              />
            ))}
          </Stack>
        )}
      </div>
    );
  }

  return (
    <Stack gap={4}>
      <Section caption="Each week">
        {week.length === 0 && (
          <div className="row">
            <Text flex="1 1 240px">
              No one can book until there are hours. Turn days on, or start from the usual week.
            </Text>
            <Button onClick={() => update(usualWeek)}>Use weekdays, 9 to 5</Button>
          </div>
        )}
        {weekdayNames.map((name, index) => dayRow(name, index + 1))}
      </Section>
      <Group px="md">
        <SaveStatus {...autosave} />
      </Group>
    </Stack>
  );
}
