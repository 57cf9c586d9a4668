import { zodResolver } from '@hookform/resolvers/zod';
import { acceptanceSchema, type invitationPreviewSchema } from '@hypno/contract/clients/invitations';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { signIn } from '@/api/account';
import { client, dataOf } from '@/api/client';
import { serverNow } from '@/api/clock';
import { ApiError, errorMessage } from '@/api/errors';
import { useSignIn } from '@/api/identity';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { PracticeMark } from '@/ui/Face';
import { Field } from '@/ui/Field';
import { ListGroup, SwitchRow } from '@/ui/List';
import { goHome } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { localDate } from '@/ui/time';
import { describeRoles } from './roles';

type Preview = z.infer<typeof invitationPreviewSchema>;
type Acceptance = z.infer<typeof acceptanceSchema>;

const FIELDS = ['name', 'dateOfBirth', 'child.name', 'child.dateOfBirth'] as const;

export function AcceptanceForm({ code, invitation }: { code: string; invitation: Preview }): ReactNode {
  const knownName = useSignIn(({ account }) => account?.identity.user.displayName ?? '');
  const [forChild, setForChild] = useState(false);
  // Unregistering drops the child's fields from the request when they are switched off.
  const form = useForm<Acceptance>({ resolver: zodResolver(acceptanceSchema), shouldUnregister: true });
  const isClient = invitation.role === 'client';
  const today = localDate(serverNow());

  const accept = useMutation({
    mutationFn: async (body: Acceptance) => {
      const reply = client.POST('/invitations/{code}/accept', { params: { path: { code } }, body });
      const { token, clientProfile } = await dataOf(reply);
      await signIn(token, clientProfile?.id);
    },
    onSuccess: goHome,
    onError: (error) => {
      const field = FIELDS.find((name) => error instanceof ApiError && error.field === name);
      form.setError(field ?? 'root', { message: errorMessage(error) });
    },
  });

  const nameField = (name: 'name' | 'child.name', label: string, initial: string): ReactNode => (
    <Controller
      control={form.control}
      name={name}
      defaultValue={initial}
      render={({ field, fieldState }) => (
        <Field
          label={label}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          autoCapitalize="words"
          autoComplete={name === 'name' ? 'name' : 'off'}
        />
      )}
    />
  );
  const birthField = (
    name: 'dateOfBirth' | 'child.dateOfBirth',
    label: string,
    typicalAge: number,
  ): ReactNode => (
    <Controller
      control={form.control}
      name={name}
      defaultValue=""
      render={({ field, fieldState }) => (
        <DateField
          label={label}
          value={field.value ?? ''}
          onChange={field.onChange}
          error={fieldState.error?.message}
          max={today}
          startAt={`${Number(today.slice(0, 4)) - typicalAge}-01-01`}
        />
      )}
    />
  );

  const problem = form.formState.errors.root?.message;
  const submit = form.handleSubmit((details) => accept.mutate(details));
  return (
    <Screen
      title="Accept invitation"
      footer={
        <>
          {problem !== undefined && <Notice tone="danger" message={problem} />}
          <Button label="Accept invitation" busy={accept.isPending} onPress={() => void submit()} />
        </>
      }
    >
      <InvitationCard invitation={invitation} />
      <View className="gap-4">
        {nameField('name', 'Your name', knownName)}
        {isClient && birthField('dateOfBirth', 'Your date of birth', 35)}
      </View>
      {isClient && !invitation.takesOverProfile && (
        <ListGroup>
          <SwitchRow
            title="This is for my child"
            detail="You will book, sign forms and join for them."
            value={forChild}
            onChange={setForChild}
          />
        </ListGroup>
      )}
      {forChild && (
        <View className="gap-4">
          {nameField('child.name', 'Child’s name', '')}
          {birthField('child.dateOfBirth', 'Child’s date of birth', 10)}
        </View>
      )}
    </Screen>
  );
}

function InvitationCard({ invitation }: { invitation: Preview }): ReactNode {
  const { practiceName, practitionerName, role, takesOverProfile } = invitation;
  return (
    <Card className="items-center py-6">
      <PracticeMark name={practiceName} size={56} />
      <View className="max-w-full gap-1">
        <Text variant="heading" className="text-center">
          {practiceName}
        </Text>
        <Text tone="muted" className="text-center">
          {role === 'client' ? `Your practitioner is ${practitionerName}` : `Invited by ${practitionerName}`}
        </Text>
      </View>
      <Chip tone="accent" label={`Joining as ${describeRoles([role]).toLowerCase()}`} />
      {takesOverProfile && (
        <Text variant="detail" className="text-center">
          The profile that your parent or guardian managed becomes your own.
        </Text>
      )}
    </Card>
  );
}
