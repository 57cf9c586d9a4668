import { INVITATION_DAYS, newInvitationSchema } from '@hypno/contract/clients/invitations';
import type { Colleague, StaffRole } from '@hypno/contract/practices/administration';
import { Radio, Stack, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { api } from '../api/client';
import { useStaff } from '../api/use-staff';
import { PractitionerField } from '../practices/PractitionerField';
import { DialogForm } from '../ui/DialogForm';
import { announce, closeDialog } from '../ui/dialogs';
import { staffRoles } from './staff-roles';

interface Props {
  hint: string;
  choice: Omit<z.input<typeof newInvitationSchema>, 'email'>;
  children: ReactNode;
}

function InviteForm({ hint, choice, children }: Props): ReactElement {
  const form = useForm({
    initialValues: { email: '' },
    validate: schemaResolver(newInvitationSchema, { sync: true }),
  });
  const invite = api.useMutation('post', '/invitations', {
    onSuccess: ({ email }) => {
      closeDialog();
      announce(`Invitation sent to ${email}.`);
    },
  });
  return (
    <DialogForm
      action="Send invitation"
      request={invite}
      onSubmit={form.onSubmit(({ email }) => invite.mutate({ body: { email, ...choice } }))}
    >
      <TextInput
        label="Email"
        type="email"
        description={hint}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('email')}
      />
      {children}
    </DialogForm>
  );
}

export function InviteClientForm({ among }: { among: Colleague[] }): ReactElement {
  const { user } = useStaff();
  const [practitionerId, setPractitionerId] = useState(
    (among.find(({ id }) => id === user.id) ?? among[0])?.id,
  );
  return (
    <InviteForm hint="For a child, use the parent's address." choice={{ practitionerId }}>
      {among.length > 1 && (
        <PractitionerField
          among={among}
          value={practitionerId}
          onChange={({ target }) => setPractitionerId(target.value)}
        />
      )}
    </InviteForm>
  );
}

export function InviteColleagueForm(): ReactElement {
  const [role, setRole] = useState<StaffRole>('practitioner');
  return (
    <InviteForm hint={`The invitation lasts ${INVITATION_DAYS} days.`} choice={{ role }}>
      <Radio.Group label="Role" value={role} onChange={setRole}>
        <Stack gap="sm" mt={4}>
          {Object.entries(staffRoles).map(([value, wording]) => (
            <Radio key={value} value={value} {...wording} />
          ))}
        </Stack>
      </Radio.Group>
    </InviteForm>
  );
}
