import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import { BabyIcon } from 'phosphor-react-native/src/icons/Baby';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { EnvelopeOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeOpen';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIdentity } from '@/api/identity';
import { serverUrl } from '@/device/server-url';
import { InvitationCodeForm } from '@/practices/InvitationCodeForm';
import { describeRoles } from '@/practices/roles';
import { Face, PracticeMark } from '@/ui/Face';
import { ListGroup, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export function ProfileScreen(): ReactNode {
  const { user, practice, roles, profile } = useIdentity();
  const [joining, setJoining] = useState(false);
  const name = profile?.name ?? user.displayName;

  return (
    <Screen title="Profile">
      <View className="flex-row items-center gap-4 px-1">
        <Face name={name} size={64} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="detail">{profile?.hasGuardian ? `Managed by ${user.displayName}` : user.email}</Text>
        </View>
      </View>
      {profile && (
        <ListGroup>
          <Row icon={NotebookIcon} title="Reflections" onPress={() => router.push('/reflections')} />
          <Row icon={ClipboardTextIcon} title="Forms" onPress={() => router.push('/forms')} />
          <Row icon={TicketIcon} title="Packages" onPress={() => router.push('/packages')} />
          <Row icon={BabyIcon} title="Children" onPress={() => router.push('/children')} />
        </ListGroup>
      )}
      <ListGroup title="Practice">
        <Row
          leading={<PracticeMark name={practice.name} />}
          title={practice.name}
          detail={profile ? `With ${profile.practitionerName}` : describeRoles(roles)}
        />
        {!profile && (
          <Row
            icon={GlobeIcon}
            title="Practice website"
            detail="Working hours, recordings and activities"
            onPress={() => void openBrowserAsync(`${serverUrl}/manage`)}
          />
        )}
        <Row icon={EnvelopeOpenIcon} title="Join another practice" onPress={() => setJoining(true)} />
      </ListGroup>
      <ListGroup>
        <Row icon={GearSixIcon} title="Settings" onPress={() => router.push('/settings')} />
      </ListGroup>
      <Sheet open={joining} onClose={() => setJoining(false)} title="Join another practice">
        <InvitationCodeForm onOpened={() => setJoining(false)} />
      </Sheet>
    </Screen>
  );
}
