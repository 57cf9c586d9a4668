import type { Colleague, MoveOutcome } from '@hypno/contract/practices/administration';
import { Button, List, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStaff } from '../api/use-staff';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog } from '../ui/dialogs';
import { counted, timeIn } from '../ui/wording';
import { PractitionerField } from './PractitionerField';

function Outcome({ movedClients, movedSessions, keptSessions }: MoveOutcome): ReactElement {
  const { timezone } = useStaff().practice;
  return (
    <Stack>
      <Text role="status">
        Moved {counted(movedClients, 'client')} and {counted(movedSessions, 'booked session')}.
        {keptSessions.length > 0 &&
          ' The new practitioner is not free for these, so they stay as they were. You can cancel them under Bookings.'}
      </Text>
      {keptSessions.length > 0 && (
        <List>
          {keptSessions.map(({ clientName, start }) => (
            <List.Item key={clientName + start}>
              {clientName}, {timeIn(timezone, start)}
            </List.Item>
          ))}
        </List>
      )}
      <Button autoFocus ml="auto" onClick={closeDialog}>
        Done
      </Button>
    </Stack>
  );
}

interface Props {
  among: Colleague[];
  move: (body: { practitionerId: string }) => Promise<MoveOutcome>;
}

export function MoveClientsForm({ among, move }: Props): ReactElement {
  const form = useForm({ initialValues: { practitionerId: among[0]?.id ?? '' } });
  const request = useMutation({ mutationFn: move });
  if (request.data) return <Outcome {...request.data} />;

  return (
    <DialogForm action="Move" request={request} onSubmit={form.onSubmit((body) => request.mutate(body))}>
      <PractitionerField
        label="New practitioner"
        among={among}
        data-autofocus
        {...form.getInputProps('practitionerId')}
      />
      <Text c="dimmed">
        Future sessions move too, where the new practitioner is free. Earlier forms, assignments and shared
        reflections follow only if the client agrees in the app. Notes and messages never do.
      </Text>
    </DialogForm>
  );
}
