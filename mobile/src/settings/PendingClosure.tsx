import type { Deletion } from '@hypno/contract/settings/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { formatDate } from '@/ui/time';
import { toast } from '@/ui/toast';

export function useDeletion(): UseQueryResult<Deletion, unknown> {
  return api.useQuery('get', '/me/deletion', {}, { meta: { topics: ['settings'] } });
}

/** Draws nothing unless the user has asked to close their account. */
export function PendingClosure(): ReactNode {
  const closesAt = useDeletion().data?.closesAt;
  const undo = api.useMutation('delete', '/me/deletion', {
    meta: { topics: ['settings'] },
    onSuccess: () => toast('Your account stays open.', { tone: 'success' }),
  });
  if (!closesAt) return null;
  return (
    <Notice
      tone="warning"
      title={`Your account closes on ${formatDate(closesAt)}`}
      message="Until then everything works as usual, and you can change your mind."
    >
      <Button small label="Keep my account" busy={undo.isPending} onPress={() => undo.mutate({})} />
    </Notice>
  );
}
