import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ListGroup, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { toast } from '@/ui/toast';
import { useCallStore } from '../call-store';

export function ring(phone: string): void {
  // "+44 (0)20…" is dialled without its bracketed zero.
  const digits = phone.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  Linking.openURL(`tel:${digits}`).catch(() => toast('This device cannot make phone calls.', { tone: 'danger' }));
}

export function ClientContacts(): ReactNode {
  const checkIn = useCallStore((store) => store.checkIn);
  if (!checkIn) return <Notice message="Their phone number and emergency contact appear here once they check in." />;
  const { phone, emergencyName, emergencyPhone, location, playAlertnessRecording } = checkIn;
  return (
    <ListGroup
      footnote={
        playAlertnessRecording
          ? 'They agreed to the return-to-alertness recording if the call is lost.'
          : 'No return-to-alertness recording will play for them if the call is lost.'
      }
    >
      <Row icon={PhoneIcon} title={phone} detail="Their phone" onPress={() => ring(phone)} />
      <Row icon={FirstAidIcon} title={emergencyPhone} detail={`${emergencyName}, emergency contact`} onPress={() => ring(emergencyPhone)} />
      <Row icon={MapPinIcon} title={location} detail="Where they are" />
    </ListGroup>
  );
}
