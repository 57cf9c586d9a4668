import { type Colleague, staffRolesSchema } from '@hypno/contract/practices/administration';
import { Badge, Button, Checkbox, Stack } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { UserCircleIcon } from '@phosphor-icons/react/dist/csr/UserCircle';
import type { ReactElement } from 'react';
import { api, bodyOf, http } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { InviteColleagueForm } from '../clients/InviteForms';
import { OpenInvitations } from '../clients/OpenInvitations';
import { staffRoles } from '../clients/staff-roles';
import { DialogForm } from '../ui/DialogForm';
import { closeDialog, confirmFirst, openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowMenu } from '../ui/RowMenu';
import { Section } from '../ui/Section';
import { counted } from '../ui/wording';
import { MoveClientsForm } from './MoveClientsForm';
import { usePractitioners } from './PractitionerField';

function RolesForm({ colleague: { id, roles } }: { colleague: Colleague }): ReactElement {
  const form = useForm({
    initialValues: { roles },
    validate: schemaResolver(staffRolesSchema, { sync: true }),
  });
  const save = api.useMutation('put', '/team/{id}/roles', { onSuccess: closeDialog });
  return (
    <DialogForm
      action="Save"
      request={save}
      onSubmit={form.onSubmit((body) => save.mutate({ params: { path: { id } }, body }))}
    >
      <Checkbox.Group label="Roles" {...form.getInputProps('roles')}>
        <Stack gap="sm" my={4}>
          {Object.entries(staffRoles).map(([role, wording]) => (
            <Checkbox key={role} value={role} {...wording} />
          ))}
        </Stack>
      </Checkbox.Group>
    </DialogForm>
  );
}

function ColleagueRow({ colleague }: { colleague: Colleague }): ReactElement {
  const { id, name, email, roles, clientCount } = colleague;
  const params = { path: { id } };
  const others = usePractitioners()?.filter((other) => other.id !== id) ?? [];
  const removal = api.useMutation('delete', '/team/{id}', ANNOUNCE_ERROR);

  const changeRoles = (): void => openDialog(name, <RolesForm colleague={colleague} />);
  const handOver = (): void =>
    openDialog(
      `Move all clients of ${name}`,
      <MoveClientsForm
        among={others}
        move={(body) => bodyOf(http.POST('/team/{id}/hand-over', { params, body }))}
      />,
    );
  const remove = (): void =>
    confirmFirst({
      title: `Remove ${name}?`,
      text: 'They lose access at once, and invitations that they sent to clients stop working. Their notes and conversations are kept.',
      action: 'Remove',
      danger: true,
      run: () => removal.mutate({ params }),
    });

  return (
    <Row
      icon={UserCircleIcon}
      title={name}
      detail={roles.includes('practitioner') ? `${email} · ${counted(clientCount, 'client')}` : email}
      badges={roles.map((role) => (
        <Badge key={role} color={role === 'admin' ? 'info' : 'accent'}>
          {staffRoles[role].label}
        </Badge>
      ))}
    >
      <RowMenu
        name={name}
        actions={[
          { label: 'Change roles', run: changeRoles },
          clientCount > 0 && others.length > 0 && { label: 'Move all clients', run: handOver },
          { label: 'Remove', run: remove, danger: true },
        ]}
      />
    </Row>
  );
}

export function TeamPage(): ReactElement {
  const members = api.useQuery('get', '/team');
  return (
    <Page
      title="Team"
      lead="Practitioners see only their own clients. Admins never see clinical records."
      actions={
        <Button onClick={() => openDialog('Invite a colleague', <InviteColleagueForm />)}>
          Invite a colleague
        </Button>
      }
    >
      <Loaded query={members}>
        {({ team }) => (
          <Section caption="Members">
            {team.map((colleague) => (
              <ColleagueRow key={colleague.id} colleague={colleague} />
            ))}
          </Section>
        )}
      </Loaded>
      <OpenInvitations of="staff" />
    </Page>
  );
}
