import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SwatchesIcon } from 'phosphor-react-native/src/icons/Swatches';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { askToSignOut } from '@/signin/leave';
import { ListGroup, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function SettingsScreen(): ReactNode {
  const { mutate: leave } = useMutation({
    mutationFn: (everywhere: boolean) => askToSignOut({ everywhere }),
  });
  return (
    <Screen title="Settings">
      <ListGroup>
        <Row icon={BellIcon} title="Notifications" onPress={() => router.push('/settings/notifications')} />
        <Row
          icon={VideoCameraIcon}
          title="Default devices"
          detail="Camera, microphone and speaker"
          onPress={() => router.push('/settings/devices')}
        />
        <Row
          icon={ShieldCheckIcon}
          title="Your data"
          detail="Download it, or ask for it to be deleted"
          onPress={() => router.push('/settings/data')}
        />
        {__DEV__ && <Row icon={SwatchesIcon} title="Catalogue" onPress={() => router.push('/catalogue')} />}
      </ListGroup>
      <ListGroup>
        <Row icon={SignOutIcon} tone="danger" title="Sign out" trailing={null} onPress={() => leave(false)} />
        <Row
          icon={DevicesIcon}
          tone="danger"
          title="Sign out everywhere"
          trailing={null}
          onPress={() => leave(true)}
        />
      </ListGroup>
      <Text variant="small" className="text-center">
        Version {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
