import { useFocusEffect } from 'expo-router';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIdentity } from '@/api/identity';
import { playTestSound } from '@/device/call-audio';
import { CameraPreview } from '@/device/CameraPreview';
import type { DeviceKind } from '@/device/capture-types';
import { TrackView } from '@/device/TrackView';
import { useMicrophoneLevel } from '@/device/use-microphone-level';
import { Face } from '@/ui/Face';
import { ListGroup, Row } from '@/ui/List';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { toast } from '@/ui/toast';
import { deviceKinds, deviceLooks, DevicePicker, noneFound, SoftVoiceSwitch } from '../DevicePickers';
import { DeviceProblems, FallbackNotice } from '../DeviceProblems';
import { holdDevices, reportBusyCamera, useOwnDevices } from '../engine/own-devices';
import { SharingButtons } from '../SharingButtons';
import { ConnectionRow } from './ConnectionRow';

export function DeviceCheck(): ReactNode {
  const { purpose, microphone, inUse, ready, muted } = useOwnDevices();
  const [picking, setPicking] = useState<DeviceKind | null>(null);
  useFocusEffect(
    useCallback(() => {
      const release = holdDevices('check');
      return () => void release();
    }, []),
  );

  return (
    <View className="gap-4">
      <Preview />
      <DeviceProblems />
      <FallbackNotice />
      <ListGroup>
        {deviceKinds.map((kind) => (
          <Row
            key={kind}
            {...deviceLooks[kind]}
            value={inUse[kind]?.label ?? (ready ? noneFound(kind) : '')}
            onPress={() => setPicking(kind)}
          >
            {kind === 'microphone' && microphone && purpose === 'check' && !muted && <Meter track={microphone} />}
          </Row>
        ))}
        {purpose === 'check' && (
          <Row
            icon={PlayIcon}
            title="Play a test sound"
            trailing={null}
            onPress={() => void playTestSound().catch(() => toast('That speaker could not play. Choose another.'))}
          />
        )}
        <ConnectionRow />
      </ListGroup>
      <SoftVoiceSwitch />
      <Sheet open={picking !== null} title={picking ? deviceLooks[picking].title : ''} onClose={() => setPicking(null)}>
        {picking && <DevicePicker kind={picking} titled={false} />}
      </Sheet>
    </View>
  );
}

function Preview(): ReactNode {
  const { purpose, camera, inUse, ready, cameraOff, problems } = useOwnDevices();
  const { user, profile } = useIdentity();
  const showing = ready && !cameraOff && !problems.camera;
  return (
    <View className="aspect-[4/3] max-h-72 w-full items-center justify-center overflow-hidden rounded-2xl bg-surface">
      {!showing && (
        <View className="pb-12">
          <Face name={profile?.name ?? user.displayName} size={96} />
        </View>
      )}
      {showing && purpose === 'check' && (
        <CameraPreview cameraId={inUse.camera?.id} track={camera} onBusy={reportBusyCamera} />
      )}
      {showing && purpose === 'call' && <TrackView own track={camera} label="Your camera" />}
      <View className="absolute bottom-3 flex-row gap-3">
        <SharingButtons />
      </View>
    </View>
  );
}

function Meter({ track }: { track: MediaStreamTrack }): ReactNode {
  const level = useMicrophoneLevel(track);
  return (
    <View className="pt-1">
      <ProgressBar value={level} label="Microphone level" tone="success" />
    </View>
  );
}
