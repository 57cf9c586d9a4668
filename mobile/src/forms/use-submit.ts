import type { FormToFill } from '@hypno/contract/forms/submissions';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { client, dataOf } from '@/api/client';
import { refreshTopics } from '@/api/query-client';
import { newId } from '@/device/ids';
import { goBack } from '@/ui/navigation';
import { toast } from '@/ui/toast';
import type { Draft } from './drafts';

/** Sends the form, then goes on to the session's next form, into the session, or back to where it was opened. */
export function useSubmit(
  { templateId, version }: FormToFill,
  clientProfileId: string,
  draft: Draft,
): { submit: () => void; busy: boolean } {
  const { bookingId, then } = useLocalSearchParams<{ bookingId?: string; then?: string }>();
  const [id] = useState(newId);

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () =>
      dataOf(
        client.POST('/form-submissions', {
          body: {
            id,
            templateId,
            version,
            clientProfileId,
            bookingId: bookingId ?? null,
            answers: draft.answers,
          },
        }),
      ),
    meta: { topics: ['forms', 'booking', 'call'] },
    onSuccess({ nextTemplateId }) {
      draft.forget();
      toast(nextTemplateId ? 'Sent. There is another form for this session.' : 'Your form has been sent.', {
        tone: 'success',
      });
      if (nextTemplateId)
        router.replace({
          pathname: '/forms/[templateId]',
          params: { templateId: nextTemplateId, bookingId, then },
        });
      else if (then === 'join') router.replace(`/join/${bookingId}`);
      else goBack('/forms');
    },
    // It may have been refused because the form has changed.
    onSettled: (_sent, error) => error && void refreshTopics('forms'),
  });
  return { submit: () => mutate(), busy: isPending || isSuccess };
}
