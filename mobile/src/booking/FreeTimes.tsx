import type { ReactNode } from 'react';
import { QueryState } from '@/ui/QueryState';
import { useSlots } from './queries';
import { SlotPicker, type SlotPickerProps } from './SlotPicker';

type FreeTimesProps = Omit<SlotPickerProps, 'slots'> & { serviceId: string; clientProfileId: string };

export function FreeTimes({ serviceId, clientProfileId, ...picker }: FreeTimesProps): ReactNode {
  const query = useSlots(serviceId, clientProfileId);
  return <QueryState query={query}>{({ slots }) => <SlotPicker slots={slots} {...picker} />}</QueryState>;
}
