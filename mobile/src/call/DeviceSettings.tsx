import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { useState, type ReactNode } from 'react';
import { ListGroup, Row } from '@/ui/List';
import { DeviceCheck } from './check/DeviceCheck';

/** The choice of devices, away from any session. Nothing is opened until the user asks. */
export function DeviceSettings(): ReactNode {
  const [checking, setChecking] = useState(false);
  if (checking) return <DeviceCheck />;
  return (
    <ListGroup title="Default devices" footnote="What you choose is remembered for every session on this device.">
      <Row
        icon={VideoCameraIcon}
        title="Camera, microphone and speaker"
        detail="Choose and try them"
        onPress={() => setChecking(true)}
      />
    </ListGroup>
  );
}
