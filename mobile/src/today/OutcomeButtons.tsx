import { canMarkCompleted, canMarkNoShow } from '@hypno/contract/booking/join-window';
import { formatMoney } from '@hypno/contract/payments/money';
import type { DaySession } from '@hypno/contract/today/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { api, client, dataOf } from '@/api/client';
import { useOnline } from '@/api/connection';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

const meta = { topics: ['booking' as const] };

function useUndoNoShow(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    meta,
    mutationFn: (id: string) => dataOf(client.DELETE('/bookings/{id}/no-show', { params: { path: { id } } })),
    onSuccess: () => toast('No-show undone'),
  });
}

export function NoShowButton({ session }: { session: DaySession }): ReactNode {
  const online = useOnline();
  const undo = useUndoNoShow();
  const mark = useMutation({
    meta,
    async mutationFn() {
      const { id, clientName, currency } = session;
      const params = { path: { id } };
      const { refundMinor } = await dataOf(client.GET('/bookings/{id}/no-show', { params }));
      const outcome =
        refundMinor > 0
          ? `${formatMoney(refundMinor, currency)} is refunded. You can undo it until the refund is sent.`
          : 'nothing is refunded, and no credit goes back. You can undo it.';
      const agreed = await confirm({
        title: `Mark ${clientName} as a no-show?`,
        message: `It counts as a late cancellation: ${outcome}`,
        confirmLabel: 'Mark no-show',
        destructive: true,
      });
      if (!agreed) return;
      await client.POST('/bookings/{id}/no-show', { params });
      toast('Marked as a no-show', { action: { label: 'Undo', onPress: () => undo.mutate(id) } });
    },
  });
  return (
    <Button
      small
      variant="secondary"
      label="Did not come"
      disabled={!online}
      busy={mark.isPending}
      onPress={mark.mutate}
    />
  );
}

/** Each outcome that she can give the session just now. */
export function OutcomeButtons({ session, now }: { session: DaySession; now: string }): ReactNode {
  const look = { small: true, variant: 'secondary', disabled: !useOnline() } as const;
  const undo = useUndoNoShow();
  const complete = api.useMutation('post', '/bookings/{id}/complete', {
    meta,
    onSuccess: () => router.push(`/wrap-up/${session.id}`),
  });

  async function markCompleted(): Promise<void> {
    const agreed = await confirm({
      title: 'Mark this session as completed?',
      message: 'It counts as held, and can no longer be cancelled or refunded.',
      confirmLabel: 'Mark completed',
    });
    if (agreed) complete.mutate({ params: { path: { id: session.id } } });
  }

  return (
    <>
      {canMarkCompleted(session, now) && (
        <Button {...look} label="It took place" busy={complete.isPending} onPress={markCompleted} />
      )}
      {canMarkNoShow(session, now) && <NoShowButton session={session} />}
      {session.status === 'no_show' && (
        <Button
          {...look}
          label="Undo no-show"
          busy={undo.isPending}
          onPress={() => undo.mutate(session.id)}
        />
      )}
    </>
  );
}
