import { DELETION_UNDO_DAYS } from '@hypno/contract/settings/limits';
import { type DeletionRequest, keepRecordsSchema } from '@hypno/contract/settings/schemas';
import { Badge, Button, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { TrashIcon } from '@phosphor-icons/react/dist/csr/Trash';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { useStaff } from '../api/use-staff';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog, confirmFirst, openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import type { Tone } from '../ui/theme';
import { dayIn, dayInWords } from '../ui/wording';

function KeepForm({ request: { id, keepUntil } }: { request: DeletionRequest }): ReactElement {
  const form = useForm({
    initialValues: { keepUntil: keepUntil ?? '' },
    validate: schemaResolver(keepRecordsSchema, { sync: true }),
  });
  const save = api.useMutation('post', '/deletion-requests/{id}/keep', { onSuccess: closeDialog });
  return (
    <DialogForm
      action="Save"
      request={save}
      onSubmit={form.onSubmit((body) => save.mutate({ params: { path: { id } }, body }))}
    >
      <TextInput
        type="date"
        label="Keep until"
        description="The date until which the law where you practise makes you keep health records."
        data-autofocus
        {...form.getInputProps('keepUntil')}
      />
    </DialogForm>
  );
}

function RequestRow({ request }: { request: DeletionRequest }): ReactElement {
  const { id, clientNames, email, state, keepUntil } = request;
  const { timezone } = useStaff().practice;
  const on = (instant: string): string => dayInWords(dayIn(timezone, instant));
  const erasure = api.useMutation('post', '/deletion-requests/{id}/erase', ANNOUNCE_ERROR);
  const names = clientNames.join(', ') || 'A former client';
  const erase = (): void =>
    confirmFirst({
      title: `Erase the records of ${names}?`,
      text: 'Their forms, session notes, messages, assignments, bookings and payments are erased for good. Export what your accounts need first.',
      action: 'Erase for good',
      danger: true,
      run: () => erasure.mutate({ params: { path: { id } } }),
    });

  const standings: Record<typeof state, [string, Tone]> = {
    waiting: [`Can be undone until ${on(request.closesAt)}`, 'quiet'],
    closed: ['Needs your decision', 'caution'],
    kept: [`Kept until ${keepUntil && dayInWords(keepUntil)}`, 'info'],
    erased: ['Erased', 'quiet'],
  };
  const [label, tone] = standings[state];
  return (
    <Row
      title={names}
      detail={[email, `Asked on ${on(request.requestedAt)}`].filter(Boolean).join(' · ')}
      badges={<Badge color={tone}>{label}</Badge>}
    >
      {(state === 'closed' || state === 'kept') && (
        <>
          <Button
            variant="subtle"
            onClick={() => openDialog(`Keep the records of ${names}`, <KeepForm request={request} />)}
          >
            {state === 'kept' ? 'Change date' : 'Keep until…'}
          </Button>
          <Button variant="light" color="danger" onClick={erase}>
            Erase
          </Button>
        </>
      )}
    </Row>
  );
}

export function DeletionsPage(): ReactElement {
  const list = api.useQuery('get', '/deletion-requests');
  return (
    <Page
      title="Deletion requests"
      lead={`A client's account closes ${DELETION_UNDO_DAYS} days after they ask. You then erase their records, or say how long you must keep them.`}
    >
      <Loaded query={list}>
        {({ requests }) =>
          requests.length > 0 ? (
            <Section caption="Requests">
              {requests.map((request) => (
                <RequestRow key={request.id} request={request} />
              ))}
            </Section>
          ) : (
            <NothingYet
              icon={TrashIcon}
              title="No requests"
              text="Clients ask from Settings in the app. There is nothing for you to do until one does."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
