import type { ReactNode } from 'react';
import { DeviceSettings } from '@/call/DeviceSettings';
import { Screen } from '@/ui/Screen';

export function DevicesScreen(): ReactNode {
  return (
    <Screen title="Devices">
      <DeviceSettings />
    </Screen>
  );
}
