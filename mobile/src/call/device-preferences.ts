import { personStore } from '@/api/person-store';
import type { DeviceKind } from '@/device/capture-types';

type DevicePreferences = Partial<Record<DeviceKind, string>> & { softVoice: boolean };

export const useDevicePreferences = personStore<DevicePreferences>('call-devices', { softVoice: false });
