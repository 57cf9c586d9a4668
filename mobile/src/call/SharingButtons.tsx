import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { VideoCameraSlashIcon } from 'phosphor-react-native/src/icons/VideoCameraSlash';
import { memo, type ReactNode } from 'react';
import { IconButton } from '@/ui/Button';
import { setCameraOff, setMuted, useOwnDevices } from './engine/own-devices';

export const CONTROL_SIZE = 52;

export const SharingButtons = memo(function SharingButtons(): ReactNode {
  const { muted, cameraOff, problems } = useOwnDevices();
  return (
    <>
      <IconButton
        filled
        size={CONTROL_SIZE}
        label={muted ? 'Unmute' : 'Mute'}
        icon={muted || problems.microphone ? MicrophoneSlashIcon : MicrophoneIcon}
        variant={muted ? 'primary' : 'secondary'}
        disabled={Boolean(problems.microphone)}
        onPress={() => setMuted(!muted)}
      />
      <IconButton
        filled
        size={CONTROL_SIZE}
        label={cameraOff ? 'Turn camera on' : 'Turn camera off'}
        icon={cameraOff || problems.camera ? VideoCameraSlashIcon : VideoCameraIcon}
        variant={cameraOff ? 'primary' : 'secondary'}
        disabled={Boolean(problems.camera)}
        onPress={() => void setCameraOff(!cameraOff)}
      />
    </>
  );
});
