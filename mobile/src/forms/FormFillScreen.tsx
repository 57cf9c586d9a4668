import type { FormToFill } from '@hypno/contract/forms/submissions';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { useIdentity, useChosenProfile } from '@/api/identity';
import { ErrorState, Loading } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { useFormDraft } from './drafts';
import { FormPages } from './FormPages';

function LoadedForm({ form, clientProfileId }: { form: FormToFill; clientProfileId: string }): ReactNode {
  const draft = useFormDraft({ id: clientProfileId, templateId: form.templateId }, form.draft);
  const [firstShown] = useState(form.version);
  return (
    <FormPages
      key={form.version}
      form={form}
      clientProfileId={clientProfileId}
      draft={draft}
      changed={form.version !== firstShown}
    />
  );
}

export function FormFillScreen(): ReactNode {
  const { templateId, bookingId = '' } = useLocalSearchParams<{ templateId: string; bookingId?: string }>();
  const [chosen] = useState(useChosenProfile());
  // A guardian can reach a child's session while another profile is chosen. The form is for the session's.
  const needsBooking = useIdentity().profiles.length > 1 && bookingId !== '';
  const booking = api.useQuery(
    'get',
    '/bookings/{id}',
    { params: { path: { id: bookingId } } },
    { enabled: needsBooking, meta: { topics: ['booking'] } },
  );
  const id = needsBooking ? booking.data?.clientProfileId : chosen.id;
  const form = api.useQuery(
    'get',
    '/clients/{id}/forms/{templateId}',
    { params: { path: { id: id ?? '', templateId } } },
    { enabled: id !== undefined, meta: { topics: ['forms'] } },
  );

  if (id && form.data && !isRefusal(form.error))
    return <LoadedForm key={templateId} form={form.data} clientProfileId={id} />;
  const { error, refetch } = id ? form : booking;
  return (
    <Screen title="Form">
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <Loading />}
    </Screen>
  );
}
