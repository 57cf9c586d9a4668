import type { Icon } from 'phosphor-react-native';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sharesAudioRoute } from '@/device/call-audio';
import { canSoftenVoice } from '@/device/capture';
import type { DeviceKind } from '@/device/capture-types';
import { ChoiceRow, ListGroup, Row, SwitchRow } from '@/ui/List';
import { useDevicePreferences } from './device-preferences';
import { chooseDevice, setSoftVoice, useOwnDevices } from './engine/own-devices';

export const deviceLooks: Record<DeviceKind, { title: string; icon: Icon }> = {
  microphone: { title: 'Microphone', icon: MicrophoneIcon },
  speaker: { title: 'Speaker', icon: SpeakerHighIcon },
  camera: { title: 'Camera', icon: VideoCameraIcon },
};

export const deviceKinds = ['microphone', 'speaker', 'camera'] as const;

/** A browser that cannot choose a speaker lists none, and uses the system's. */
export const noneFound = (kind: DeviceKind): string => (kind === 'speaker' ? 'System default' : 'Not available');

export function DevicePicker({ kind, titled = true }: { kind: DeviceKind; titled?: boolean }): ReactNode {
  const options = useOwnDevices((devices) => devices.options[kind]);
  const inUse = useOwnDevices((devices) => devices.inUse[kind]);
  const { title } = deviceLooks[kind];
  return (
    <ListGroup
      title={titled ? title : undefined}
      footnote={sharesAudioRoute && kind !== 'camera' ? 'The microphone and speaker move together.' : undefined}
    >
      {options.length === 0 ? (
        <Row title={noneFound(kind)} tone="muted" />
      ) : (
        <View role="radiogroup" aria-label={title}>
          {options.map(({ id, label }) => (
            <ChoiceRow key={id} title={label} selected={id === inUse?.id} onPress={() => void chooseDevice(kind, id)} />
          ))}
        </View>
      )}
    </ListGroup>
  );
}

export function SoftVoiceSwitch(): ReactNode {
  const softVoice = useDevicePreferences((preferences) => preferences.softVoice);
  if (!canSoftenVoice) return null;
  return (
    <ListGroup>
      <SwitchRow
        title="Soft voice"
        detail="Turns off noise suppression, which can clip a quiet voice."
        value={softVoice}
        onChange={(on) => void setSoftVoice(on)}
      />
    </ListGroup>
  );
}
