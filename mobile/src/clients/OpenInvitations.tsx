import type { Invitation } from '@hypno/contract/clients/invitations';
import { MINUTE, msBetween } from '@hypno/contract/time';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { useNow } from '@/api/clock';
import { useIdentity } from '@/api/identity';
import { choose } from '@/ui/confirm';
import { ListGroup, Row } from '@/ui/List';
import { formatDay } from '@/ui/time';
import { toast } from '@/ui/toast';
import { shareInvitation } from './share-invitation';

const SHOWN_AT_FIRST = 2;

export function OpenInvitations(): ReactNode {
  const { user } = useIdentity();
  const now = useNow(MINUTE);
  const [showAll, setShowAll] = useState(false);
  const meta = { topics: ['clients' as const] };
  const { data } = api.useQuery('get', '/invitations', undefined, { meta });
  const resend = api.useMutation('post', '/invitations/{code}/resend', {
    meta,
    onSuccess: ({ email }) => toast(`Invitation sent again to ${email}`, { tone: 'success' }),
  });
  const revoke = api.useMutation('delete', '/invitations/{code}', {
    meta,
    onSuccess: () => toast('Invitation revoked'),
  });

  // An admin is also given her colleagues' and the staff's, which belong on the website.
  const own =
    data?.invitations.filter((each) => each.role === 'client' && each.practitionerId === user.id) ?? [];
  if (own.length === 0) return null;
  const shown = showAll || own.length <= SHOWN_AT_FIRST + 1 ? own : own.slice(0, SHOWN_AT_FIRST);
  const hasExpired = ({ expiresAt }: Invitation): boolean => msBetween(now, expiresAt) <= 0;

  async function manage(invitation: Invitation): Promise<void> {
    const expired = hasExpired(invitation);
    const choice = await choose({
      title: invitation.email,
      message: expired
        ? 'This invitation has expired. Resending renews it.'
        : `Invitation code ${invitation.code}`,
      options: [
        { value: 'resend', label: 'Resend by email', variant: 'primary' },
        ...(expired ? [] : [{ value: 'share', label: 'Share the link', variant: 'secondary' } as const]),
        { value: 'revoke', label: 'Revoke', variant: 'dangerSoft' },
      ],
    });
    const params = { path: { code: invitation.code } };
    if (choice === 'resend') resend.mutate({ params });
    if (choice === 'revoke') revoke.mutate({ params });
    if (choice === 'share') await shareInvitation(invitation);
  }

  return (
    <View className="pb-5 pt-1">
      <ListGroup title="Invited">
        {shown.map((invitation) => (
          <Row
            key={invitation.id}
            icon={EnvelopeSimpleIcon}
            title={invitation.email}
            detail={
              hasExpired(invitation)
                ? 'Expired'
                : `Not accepted yet · until ${formatDay(invitation.expiresAt, now)}`
            }
            onPress={() => void manage(invitation)}
          />
        ))}
        {shown.length < own.length && (
          <Row
            title={`Show all ${own.length}`}
            tone="accent"
            trailing={null}
            onPress={() => setShowAll(true)}
          />
        )}
      </ListGroup>
    </View>
  );
}
