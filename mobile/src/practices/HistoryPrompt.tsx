import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Asks a client who has been moved whether their new practitioner may see what came before. */
export function HistoryPrompt(): ReactNode {
  const { data } = api.useQuery('get', '/history-requests', {}, { meta: { topics: ['clients'] } });
  const reply = api.useMutation('post', '/clients/{id}/history-consent', { meta: { topics: ['clients'] } });

  return data?.requests.map(({ clientProfileId: id, clientName, practitionerId, practitionerName }) => {
    const answer = (agree: boolean): void =>
      reply.mutate({ params: { path: { id } }, body: { agree, practitionerId } });
    return (
      <Notice
        key={id}
        title={`${practitionerName} is the new practitioner for ${clientName}`}
        message="May they see the forms, assignments and shared reflections from before? Earlier messages stay private either way."
      >
        <Button small label="Share earlier records" disabled={reply.isPending} onPress={() => answer(true)} />
        <Button
          small
          variant="secondary"
          label="Start afresh"
          disabled={reply.isPending}
          onPress={() => answer(false)}
        />
      </Notice>
    );
  });
}
