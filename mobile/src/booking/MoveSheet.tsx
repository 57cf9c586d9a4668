import type { Booking, Slot } from '@hypno/contract/booking/schemas';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { serverNow } from '@/api/clock';
import { useIdentity } from '@/api/identity';
import { refreshTopics } from '@/api/query-client';
import { confirm } from '@/ui/confirm';
import { Notice } from '@/ui/Notice';
import { QueryState } from '@/ui/QueryState';
import { Sheet } from '@/ui/Sheet';
import { toast } from '@/ui/toast';
import { useTimeLabels } from '@/ui/use-time-labels';
import { FRESH_SLOTS } from './queries';
import { SlotPicker } from './SlotPicker';
import { ADD_HOURS, moveInWords } from './wording';

/** Mount it to open it. */
export function MoveSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const forClient = useIdentity().role === 'client';
  const labels = useTimeLabels();
  const params = { path: { id: booking.id } };
  const slots = api.useQuery('get', '/bookings/{id}/slots', { params }, FRESH_SLOTS);
  const move = api.useMutation('post', '/bookings/{id}/move', {
    meta: { topics: ['booking'] },
    onSuccess: ({ start }) => {
      onClose();
      toast(`Moved to ${labels.dayAndTime(start)}.`, { tone: 'success' });
    },
    onError: () => void refreshTopics('booking'),
  });

  const pick = async ({ start }: Slot): Promise<void> => {
    const sure = await confirm({
      title: `Move to ${labels.dayAndTime(start)}?`,
      message: moveInWords({ ...booking, start }, forClient, serverNow()),
      confirmLabel: 'Move session',
      cancelLabel: 'Go back',
    });
    if (sure) move.mutate({ params, body: { start } });
  };

  return (
    <Sheet open onClose={onClose} title="Choose a new time">
      {move.error && <Notice tone="danger" message={move.error.message} />}
      <QueryState query={slots}>
        {(free) => (
          <SlotPicker
            slots={free.slots}
            near={booking.start}
            onPick={(slot) => void pick(slot)}
            advice={forClient ? `Send ${booking.practitionerName} a message to find a time.` : ADD_HOURS}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
