import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { DoorIcon } from 'phosphor-react-native/src/icons/Door';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goHome } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { stopAlertness, useAlertness } from '../alertness';
import { closeCall, enterRoom } from '../call-actions';
import { useCallStore } from '../call-store';
import type { CallState, Outcome } from '../rules/machine';
import { ClientContacts, ring } from './ClientContacts';
import { useOtherName } from './use-other-name';

interface Ending extends ComponentProps<typeof EmptyState> {
  /** The way back in, where there is one. */
  back?: { label: string; mode: 'enter' | 'takeOver' };
}

function describeEnding({ side, room }: CallState, outcome: Outcome, reopened: boolean): Ending {
  const code = outcome.kind === 'refused' ? outcome.refusal.code : outcome.kind;
  const message = outcome.kind === 'refused' ? outcome.refusal.message : undefined;
  const takeOver = { label: 'Continue on this device', mode: 'takeOver' } as const;
  const rejoin = { label: 'Rejoin', mode: 'enter' } as const;

  if (code === 'lost') {
    const advice = side === 'client' ? 'Take your time. You can rejoin' : 'You can rejoin';
    return { icon: WifiSlashIcon, title: 'Connection lost', message: `${advice} once you are connected.`, back: rejoin };
  }
  if (code === 'seat_taken') {
    return { icon: DevicesIcon, title: 'Continue here?', message: `${message} That device will leave.`, back: takeOver };
  }
  if (code === 'replaced') return { icon: DevicesIcon, title: 'You joined on another device', back: takeOver };
  if (outcome.kind === 'refused') return { icon: DoorIcon, title: 'The room is not open', message };
  if (reopened) return { icon: DoorIcon, title: 'Your session has been reopened', back: rejoin };
  if (room?.status !== 'completed') return { icon: DoorIcon, title: 'This session is not going ahead' };
  return {
    icon: CheckIcon,
    title: 'Your session has ended',
    message: side === 'client' ? 'Take a few moments before you get up, and be fully alert before you drive.' : undefined,
  };
}

function done(): void {
  closeCall();
  goHome();
}

export function CallOutcome({ call, outcome }: { call: CallState; outcome: Outcome }): ReactNode {
  const phone = useCallStore(({ checkIn }) => checkIn?.phone);
  // The answer from before the end also says "in progress", so only a later sitting counts.
  const reopened = useCallStore(
    ({ details }) => details?.status === 'in_progress' && details.sitting >= (call.room?.sitting ?? 0),
  );
  const alerting = useAlertness(({ stage }) => stage === 'playing');
  const name = useOtherName();
  const { back, ...ending } = describeEnding(call, outcome, reopened);
  const mayRing = outcome.kind === 'lost' && call.side === 'practitioner' && phone !== undefined;

  return (
    <Screen
      onBack={false}
      footer={
        <>
          {back && <Button label={back.label} onPress={() => enterRoom(call.bookingId, { mode: back.mode })} />}
          {mayRing && <Button label={`Ring ${name}`} icon={PhoneIcon} variant="secondary" onPress={() => ring(phone)} />}
          <Button label={back ? 'Leave' : 'Done'} variant={back ? 'ghost' : 'primary'} onPress={done} />
        </>
      }
    >
      <View aria-live="assertive" className="grow justify-center">
        <EmptyState {...ending} />
        {alerting && (
          <Notice icon={WaveformIcon} tone="accent" message="Playing your return-to-alertness recording.">
            <Button small label="Stop" variant="secondary" onPress={stopAlertness} />
          </Notice>
        )}
        {mayRing && <ClientContacts />}
      </View>
    </Screen>
  );
}
