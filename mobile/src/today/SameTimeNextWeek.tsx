import type { Booking } from '@hypno/contract/booking/schemas';
import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useSlots, useSuggestion } from '@/booking/queries';
import { Button } from '@/ui/Button';
import { useTimeLabels } from '@/ui/use-time-labels';

/** The usual suggestion in one tap, while that time is free. */
export function SameTimeNextWeek({ booking }: { booking: Booking }): ReactNode {
  const { serviceId, clientProfileId } = booking;
  const { dayAndTime } = useTimeLabels();
  const suggestion = useSuggestion(clientProfileId).data;
  const weekLater = addDays(booking.start, 7).getTime();
  const slot = useSlots(serviceId, clientProfileId).data?.slots.find(
    ({ start }) => Date.parse(start) === weekLater,
  );
  const suggest = api.useMutation('put', '/clients/{id}/suggested-session', {
    meta: { topics: ['booking'] },
  });
  if (!slot || suggestion !== null) return null;
  return (
    <Button
      small
      variant="secondary"
      label={`Suggest ${dayAndTime(slot.start)}`}
      busy={suggest.isPending}
      onPress={() =>
        suggest.mutate({ params: { path: { id: clientProfileId } }, body: { serviceId, start: slot.start } })
      }
    />
  );
}
