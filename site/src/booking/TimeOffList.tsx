import { newTimeOffSchema, type TimeOff } from '@hypno/contract/booking/hours';
import { Badge, Button, Checkbox, SimpleGrid, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { CalendarXIcon } from '@phosphor-icons/react/dist/csr/CalendarX';
import { type ReactElement, useState } from 'react';
import { api } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { useStaff } from '../api/use-staff';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog, openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { counted, dayIn, dayInWords } from '../ui/wording';

const WHOLE_DAYS = { from: '00:00', to: '24:00' };

function TimeOffForm({ practitionerId }: { practitionerId: string }): ReactElement {
  const today = dayIn(useStaff().practice.timezone);
  const [wholeDays, setWholeDays] = useState(true);
  const form = useForm({
    initialValues: { firstDate: today, lastDate: today, ...WHOLE_DAYS },
    validate: schemaResolver(newTimeOffSchema, { sync: true }),
  });
  const save = api.useMutation('post', '/time-off', { onSuccess: closeDialog });

  return (
    <DialogForm
      action="Save"
      request={save}
      onSubmit={form.onSubmit((body) => save.mutate({ params: { query: { practitionerId } }, body }))}
    >
      <SimpleGrid cols={2}>
        <TextInput type="date" label="First day" data-autofocus {...form.getInputProps('firstDate')} />
        <TextInput type="date" label="Last day" {...form.getInputProps('lastDate')} />
        {!wholeDays && <TextInput type="time" label="From" {...form.getInputProps('from')} />}
        {!wholeDays && <TextInput type="time" label="Until" {...form.getInputProps('to')} />}
      </SimpleGrid>
      <Checkbox
        label="Whole days"
        checked={wholeDays}
        onChange={({ target }) => {
          setWholeDays(target.checked);
          form.setValues(target.checked ? WHOLE_DAYS : { from: '09:00', to: '13:00' });
        }}
      />
    </DialogForm>
  );
}

function spanInWords({ firstDate, lastDate, from, to }: TimeOff): string {
  const [first, last] = [dayInWords(firstDate), dayInWords(lastDate)];
  if (from === WHOLE_DAYS.from && to === WHOLE_DAYS.to) return first === last ? first : `${first} to ${last}`;
  return first === last ? `${first}, ${from} to ${to}` : `${first}, ${from} to ${last}, ${to}`;
}

export function TimeOffList({ practitionerId }: { practitionerId: string }): ReactElement {
  const list = api.useQuery('get', '/time-off', { params: { query: { practitionerId } } });
  const removal = api.useMutation('delete', '/time-off/{id}', ANNOUNCE_ERROR);
  return (
    <Loaded query={list}>
      {({ timeOff }) => (
        <Section
          caption="Time off"
          footnote="Changing hours or adding time off never cancels a booked session."
        >
          {timeOff.map((off) => (
            <Row
              key={off.id}
              icon={CalendarXIcon}
              title={spanInWords(off)}
              badges={
                off.bookedSessions > 0 && (
                  <Badge color="caution">{counted(off.bookedSessions, 'session')} still booked</Badge>
                )
              }
            >
              <Button
                variant="subtle"
                color="quiet"
                onClick={() => removal.mutate({ params: { path: { id: off.id } } })}
              >
                Remove
              </Button>
            </Row>
          ))}
          <div className="row">
            <Text c="dimmed" flex="1 1 120px">
              Holidays and other days away.
            </Text>
            <Button
              variant="light"
              onClick={() => openDialog('Add time off', <TimeOffForm practitionerId={practitionerId} />)}
            >
              Add time off
            </Button>
          </div>
        </Section>
      )}
    </Loaded>
  );
}
