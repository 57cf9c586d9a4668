import type { ClientSummary } from '@hypno/contract/clients/directory';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { serverNow } from '@/api/clock';
import { counted } from '@/booking/wording';
import { useCheckIn } from '@/call/queries';
import { ListGroup, Row } from '@/ui/List';
import { toast } from '@/ui/toast';

function reach(scheme: 'tel' | 'mailto', address: string): void {
  const target =
    scheme === 'tel' ? address.replace(/[^\d+]/g, '') : encodeURIComponent(address).replace('%40', '@');
  Linking.openURL(`${scheme}:${target}`).catch(() =>
    toast('This device has no app for that.', { tone: 'danger' }),
  );
}

export function ClientContacts({
  client,
  bookingId,
}: {
  client: ClientSummary;
  bookingId: string;
}): ReactNode {
  const checkIn = useCheckIn(bookingId).data?.answers;
  const age = differenceInYears(serverNow(), parseISO(client.dateOfBirth));
  return (
    <ListGroup title="Client">
      <Row
        icon={UserIcon}
        title="Profile and progress"
        detail={`Age ${age} · ${counted(client.completedSessions, 'session')} completed`}
        onPress={() => router.push(`/client/${client.id}`)}
      />
      {client.isOwnClient && (
        <Row
          icon={ChatCircleIcon}
          title="Message"
          onPress={() => router.push(`/conversation/${client.id}`)}
        />
      )}
      <Row
        icon={EnvelopeSimpleIcon}
        title={client.email}
        detail={client.guardianName ? `${client.guardianName}, guardian` : undefined}
        onPress={() => reach('mailto', client.email)}
      />
      {checkIn && <Row icon={PhoneIcon} title={checkIn.phone} onPress={() => reach('tel', checkIn.phone)} />}
      {checkIn?.emergencyPhone ? (
        <Row
          icon={FirstAidIcon}
          title={checkIn.emergencyPhone}
          detail={`${checkIn.emergencyName}, emergency contact`}
          onPress={() => reach('tel', checkIn.emergencyPhone)}
        />
      ) : null}
    </ListGroup>
  );
}
