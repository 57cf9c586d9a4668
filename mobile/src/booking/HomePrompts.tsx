import { formatMoney } from '@hypno/contract/payments/money';
import { router } from 'expo-router';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useChosenProfile } from '@/api/identity';
import { GuardianNotice } from '@/guardians/GuardianNotice';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useTimeLabels } from '@/ui/use-time-labels';
import { useSuggestion } from './queries';

/** What waits for the client: a hold to pay for, balances that are due, and a suggested session. */
export function HomePrompts(): ReactNode {
  const profile = useChosenProfile();
  const labels = useTimeLabels();
  const unpaid = api.useQuery(
    'get',
    '/bookings',
    { params: { query: { when: 'unpaid', clientProfileId: profile.id, limit: 3 } } },
    { meta: { topics: ['booking', 'payments'] } },
  );
  const suggestion = useSuggestion(profile.id).data;
  const dismiss = api.useMutation('delete', '/clients/{id}/suggested-session', {
    meta: { topics: ['booking'] },
  });

  return (
    <>
      {unpaid.data?.bookings.map(({ id, status, start, balanceMinor, currency }) =>
        status === 'pending_payment' ? (
          <Notice
            key={id}
            tone="warning"
            icon={TimerIcon}
            title="Finish booking"
            message={`${labels.dayAndTime(start)} is held for you for a few minutes.`}
          >
            <Button small label="Finish paying" onPress={() => router.push(`/booking/${id}`)} />
          </Notice>
        ) : (
          <Notice
            key={id}
            tone="warning"
            title={`${formatMoney(balanceMinor, currency)} is due`}
            message={`The balance for this session: ${labels.dayAndTime(start)}.`}
          >
            <Button
              small
              label="Pay balance"
              onPress={() => router.push(`/pay?bookingId=${id}&kind=balance`)}
            />
          </Notice>
        ),
      )}
      {suggestion && (
        <Notice
          tone="accent"
          icon={CalendarPlusIcon}
          title={`${profile.practitionerName} suggests a next session`}
          message={`${labels.dayAndTime(suggestion.start)}. It is not held until you book it.`}
        >
          <Button
            small
            label="Review"
            onPress={() =>
              router.push({
                pathname: '/book',
                params: { serviceId: suggestion.serviceId, start: suggestion.start },
              })
            }
          />
          <Button
            small
            variant="secondary"
            label="Not now"
            busy={dismiss.isPending}
            onPress={() => dismiss.mutate({ params: { path: { id: profile.id } } })}
          />
        </Notice>
      )}
      <GuardianNotice profile={profile} />
    </>
  );
}
