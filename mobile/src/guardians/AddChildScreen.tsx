import { zodResolver } from '@hookform/resolvers/zod';
import { childSchema } from '@hypno/contract/clients/profile';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { refreshIdentity } from '@/api/account';
import { api } from '@/api/client';
import { serverNow } from '@/api/clock';
import { chooseProfile } from '@/api/identity';
import { Button } from '@/ui/Button';
import { DateField } from '@/ui/DateField';
import { Field } from '@/ui/Field';
import { goHome } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { localDate } from '@/ui/time';
import { toast } from '@/ui/toast';

export function AddChildScreen(): ReactNode {
  const today = localDate(serverNow());
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(childSchema),
    defaultValues: { name: '', dateOfBirth: '' },
  });
  const add = api.useMutation('post', '/children', {
    onSuccess: async ({ id, name }) => {
      await refreshIdentity();
      chooseProfile(id);
      goHome();
      toast(`You are now viewing ${name}’s profile.`, { tone: 'success' });
    },
    onError: ({ field, message }) => setError(field === 'dateOfBirth' ? field : 'root', { message }),
  });
  const { errors } = formState;

  return (
    <Screen
      title="Add a child"
      footer={
        <Button
          label="Add child"
          busy={add.isPending}
          onPress={() => void handleSubmit((body) => add.mutate({ body }))()}
        />
      }
    >
      <Text tone="muted">
        You will book, pay, sign forms and join sessions for them. They do not get a sign-in of their own.
      </Text>
      <Controller
        control={control}
        name="name"
        render={({ field: { value, onChange } }) => (
          <Field
            label="Child’s name"
            value={value}
            onChangeText={onChange}
            error={errors.name?.message}
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      />
      <Controller
        control={control}
        name="dateOfBirth"
        render={({ field: { value, onChange } }) => (
          <DateField
            label="Child’s date of birth"
            value={value}
            onChange={onChange}
            error={errors.dateOfBirth?.message}
            max={today}
            startAt={`${Number(today.slice(0, 4)) - 10}-01-01`}
          />
        )}
      />
      {errors.root?.message !== undefined && <Notice tone="danger" message={errors.root.message} />}
    </Screen>
  );
}
