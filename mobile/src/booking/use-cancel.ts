import type { Booking } from '@hypno/contract/booking/schemas';
import { useMutation } from '@tanstack/react-query';
import { client, dataOf } from '@/api/client';
import { ApiError } from '@/api/errors';
import { useIdentity } from '@/api/identity';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { cancellationInWords } from './wording';

async function askAndCancel(booking: Booking, forClient: boolean, title: string): Promise<void> {
  const params = { path: { id: booking.id } };
  const preview = await dataOf(client.GET('/bookings/{id}/cancellation', { params }));
  const isHold = booking.status === 'pending_payment';
  const sure = await confirm({
    title,
    message: cancellationInWords(booking, preview, forClient),
    confirmLabel: isHold ? 'Let it go' : 'Cancel session',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  if (!sure) return;
  try {
    await client.POST('/bookings/{id}/cancel', { params, body: preview });
    toast(isHold ? 'That time is no longer held.' : 'Session cancelled.');
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'refund_changed')) throw error;
    await askAndCancel(
      await dataOf(client.GET('/bookings/{id}', { params })),
      forClient,
      'The refund has changed. Still cancel?',
    );
  }
}

/** Shows the refund before cancelling, and again if it changed while the question was open. */
export function useCancel(booking: Booking): { cancel: () => void; busy: boolean } {
  const { role } = useIdentity();
  const title = booking.status === 'pending_payment' ? 'Let this time go?' : 'Cancel this session?';
  const { mutate, isPending } = useMutation({
    mutationFn: () => askAndCancel(booking, role === 'client', title),
    meta: { topics: ['booking', 'payments'] },
  });
  return { cancel: () => mutate(), busy: isPending };
}
