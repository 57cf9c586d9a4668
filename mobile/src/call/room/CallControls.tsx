import { router } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NotesSheet } from '@/notes/NotesSheet';
import { IconButton } from '@/ui/Button';
import { choose } from '@/ui/confirm';
import { goBack } from '@/ui/navigation';
import { Sheet } from '@/ui/Sheet';
import { closeCall, commandRoom } from '../call-actions';
import { openConversation } from '../call-navigation';
import { deviceKinds, DevicePicker, SoftVoiceSwitch } from '../DevicePickers';
import { DeviceProblems } from '../DeviceProblems';
import { useOwnDevices } from '../engine/own-devices';
import { isAdmitted, type CallState } from '../rules/machine';
import { CONTROL_SIZE, SharingButtons } from '../SharingButtons';
import { RestView } from './RestView';

const round = { filled: true, size: CONTROL_SIZE, variant: 'secondary' } as const;

async function leave(call: CallState): Promise<void> {
  if (call.side === 'practitioner' && isAdmitted(call)) {
    const choice = await choose({
      title: 'End the session?',
      message: 'If you step out instead, it stays open and you can rejoin.',
      options: [
        { value: 'end', label: 'End session', variant: 'danger' },
        { value: 'stepOut', label: 'Step out', variant: 'secondary' },
      ],
      cancelLabel: 'Stay',
    });
    if (choice === null) return;
    if (choice === 'end') {
      if (!(await commandRoom('call:end'))) return;
      closeCall();
      return router.replace(`/wrap-up/${call.bookingId}`);
    }
  }
  closeCall();
  goBack();
}

export function CallControls({ call, waiting }: { call: CallState; waiting: boolean }): ReactNode {
  const [open, setOpen] = useState<'devices' | 'notes' | 'rest' | null>(null);
  const onHeadset = useOwnDevices(({ inUse }) =>
    /head|bluetooth|pods|buds/i.test(inUse.speaker?.label ?? ''),
  );
  const close = (): void => setOpen(null);
  return (
    <View className="flex-row justify-center gap-3 pt-2">
      <SharingButtons />
      <IconButton
        {...round}
        icon={onHeadset ? HeadphonesIcon : SpeakerHighIcon}
        label="Devices"
        onPress={() => setOpen('devices')}
      />
      {call.side === 'practitioner' && (
        <IconButton {...round} icon={NotePencilIcon} label="Private notes" onPress={() => setOpen('notes')} />
      )}
      {call.side === 'client' && waiting && (
        <IconButton
          {...round}
          icon={ChatCircleIcon}
          label="Message your practitioner"
          onPress={openConversation}
        />
      )}
      {call.side === 'client' && !waiting && (
        <IconButton {...round} icon={MoonIcon} label="Rest" onPress={() => setOpen('rest')} />
      )}
      <IconButton
        {...round}
        variant="danger"
        icon={PhoneDisconnectIcon}
        label="Leave"
        onPress={() => void leave(call)}
      />

      <Sheet open={open === 'devices'} title="Devices" onClose={close}>
        <DeviceProblems />
        {deviceKinds.map((kind) => (
          <DevicePicker key={kind} kind={kind} />
        ))}
        <SoftVoiceSwitch />
      </Sheet>
      {call.side === 'practitioner' && (
        <NotesSheet bookingId={call.bookingId} open={open === 'notes'} onClose={close} />
      )}
      {open === 'rest' && !waiting && <RestView call={call} onWake={close} />}
    </View>
  );
}
