import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { Button, IconButton } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { commandRoom } from '../call-actions';
import { openConversation } from '../call-navigation';
import { useCallStore } from '../call-store';
import { describeSessionTime } from '../rules/durations';
import type { CallState } from '../rules/machine';
import { ClientContacts } from './ClientContacts';
import { useOtherName } from './use-other-name';

export function CallHeader({ call, waiting }: { call: CallState; waiting: boolean }): ReactNode {
  const [showingContacts, setShowingContacts] = useState(false);
  const end = useCallStore(({ details }) => details?.end);
  const name = useOtherName();
  const admittedAt = call.room?.admittedAt;
  const isPractitioner = call.side === 'practitioner';

  function message(): void {
    setShowingContacts(false);
    openConversation();
  }

  function sendBack(): void {
    setShowingContacts(false);
    void commandRoom('room:send-back');
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={CaretDownIcon}
        label="Minimise the call"
        variant="secondary"
        onPress={() => goBack()}
      />
      <View className="flex-1 items-center">
        <Text variant="label" role="heading" maxFontSizeMultiplier={1.5}>
          {waiting ? 'Waiting Room' : 'In session'}
        </Text>
        {isPractitioner && !waiting && admittedAt && end && <SessionTime admittedAt={admittedAt} end={end} />}
      </View>
      {isPractitioner ? (
        <IconButton
          icon={AddressBookIcon}
          label="Client details"
          variant="secondary"
          onPress={() => setShowingContacts(true)}
        />
      ) : (
        <View className="w-11" />
      )}
      <Sheet open={showingContacts} title={name} onClose={() => setShowingContacts(false)}>
        <ClientContacts />
        <Button label="Message" variant="secondary" onPress={message} />
        {!waiting && <Button label="Send back to the waiting room" variant="secondary" onPress={sendBack} />}
      </Sheet>
    </View>
  );
}

function SessionTime({ admittedAt, end }: { admittedAt: string; end: string }): ReactNode {
  const { text, over } = describeSessionTime(admittedAt, end, useNow(5000));
  return (
    <Text variant="small" tone={over ? 'warning' : 'muted'} maxFontSizeMultiplier={1.5}>
      {text}
    </Text>
  );
}
