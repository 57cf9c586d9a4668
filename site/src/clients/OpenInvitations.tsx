import type { Invitation } from '@hypno/contract/clients/invitations';
import { Badge } from '@mantine/core';
import { EnvelopeSimpleIcon } from '@phosphor-icons/react/dist/csr/EnvelopeSimple';
import type { ReactElement } from 'react';
import { api } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { useStaff } from '../api/use-staff';
import { announce, confirmFirst } from '../ui/dialogs';
import { Problem } from '../ui/Problem';
import { Row } from '../ui/Row';
import { RowMenu } from '../ui/RowMenu';
import { RowSection } from '../ui/RowSection';
import { dayIn, dayInWords } from '../ui/wording';
import { staffRoles } from './staff-roles';

function InvitationRow({
  invitation,
}: {
  invitation: Invitation & { practitionerName: string };
}): ReactElement {
  const { code, email, role, expiresAt, practitionerName } = invitation;
  const params = { path: { code } };
  const lastDay = dayInWords(dayIn(useStaff().practice.timezone, expiresAt));
  const resend = api.useMutation('post', '/invitations/{code}/resend', {
    ...ANNOUNCE_ERROR,
    onSuccess: () => announce(`Invitation sent again to ${email}.`),
  });
  const revocation = api.useMutation('delete', '/invitations/{code}', ANNOUNCE_ERROR);
  const revoke = (): void =>
    confirmFirst({
      title: 'Revoke this invitation?',
      text: `The link and code sent to ${email} stop working.`,
      action: 'Revoke',
      danger: true,
      run: () => revocation.mutate({ params }),
    });

  return (
    <Row
      icon={EnvelopeSimpleIcon}
      title={email}
      detail={`${role === 'client' ? `With ${practitionerName}` : staffRoles[role].label} · Code ${code} · Until ${lastDay}`}
      badges={Date.parse(expiresAt) < Date.now() && <Badge color="caution">Expired</Badge>}
    >
      <RowMenu
        name={email}
        actions={[
          { label: 'Send again', run: () => resend.mutate({ params }) },
          { label: 'Revoke', run: revoke, danger: true },
        ]}
      />
    </Row>
  );
}

export function OpenInvitations({ of }: { of: 'clients' | 'staff' }): ReactElement {
  const { data, error } = api.useQuery('get', '/invitations');
  if (!data) return <Problem error={error} />;
  return (
    <RowSection
      caption="Invited"
      rows={data.invitations
        .filter(({ role }) => (role === 'client') === (of === 'clients'))
        .map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
    />
  );
}
