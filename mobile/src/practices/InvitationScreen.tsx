import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { EnvelopeOpenIcon } from 'phosphor-react-native/src/icons/EnvelopeOpen';
import { useEffect, useState, type ReactNode } from 'react';
import { switchPractice } from '@/api/account';
import { api } from '@/api/client';
import { isRefusal, type ApiError } from '@/api/errors';
import { useSignIn } from '@/api/identity';
import { askToSignOut } from '@/signin/leave';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goBack, goHome } from '@/ui/navigation';
import { ErrorState, Loading } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { AcceptanceForm } from './AcceptanceForm';

export function InvitationScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const user = useSignIn(({ account }) => account?.identity.user);
  return user && <Invitation key={user.id} code={code} email={user.email} />;
}

function Invitation({ code, email }: { code: string; email: string }): ReactNode {
  const {
    data: latest,
    error,
    refetch,
  } = api.useQuery(
    'get',
    '/invitations/{code}',
    { params: { path: { code } } },
    { meta: { persist: false }, gcTime: 0, staleTime: Infinity },
  );
  // Accepting empties the cache and changes the answer. Acting on the new one would send them Home twice.
  const [data, keep] = useState(latest);
  if (latest && !data) keep(latest);
  if (data && !data.alreadyMember) return <AcceptanceForm code={code} invitation={data} />;
  return (
    <Screen title="Invitation">
      {data && <OpenPractice practiceId={data.practiceId} />}
      {!data && !error && <Loading />}
      {isRefusal(error) ? (
        <Refused error={error} email={email} />
      ) : (
        error && <ErrorState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

function OpenPractice({ practiceId }: { practiceId: string }): ReactNode {
  const { mutate, error } = useMutation({
    mutationFn: switchPractice,
    onSuccess: goHome,
    meta: { inlineError: true },
  });
  useEffect(() => mutate(practiceId), [mutate, practiceId]);
  return error ? <ErrorState error={error} onRetry={() => mutate(practiceId)} /> : <Loading />;
}

function Refused({ error, email }: { error: ApiError; email: string }): ReactNode {
  return (
    <EmptyState icon={EnvelopeOpenIcon} title="This invitation can’t be used" message={error.message}>
      {error.code === 'wrong_address' ? (
        <>
          <Text variant="detail" className="pb-2 text-center">
            You are signed in as {email}.
          </Text>
          <Button label="Use another address" onPress={() => void askToSignOut()} />
        </>
      ) : (
        <Button label="Go back" variant="secondary" onPress={goBack} />
      )}
    </EmptyState>
  );
}
