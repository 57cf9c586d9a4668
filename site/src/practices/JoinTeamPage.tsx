import { acceptanceSchema } from '@hypno/contract/clients/invitations';
import type { Identity } from '@hypno/contract/signin/schemas';
import { Button, Stack, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { api } from '../api/client';
import { useAccountActions } from '../signin/use-account-actions';
import { Doorway } from '../ui/Doorway';
import { Loaded } from '../ui/Loaded';
import { Problem } from '../ui/Problem';

/** An admin's invitation opens here, since admins have no use for the app. */
export function JoinTeamPage({ identity }: { identity: Identity }): ReactElement {
  const params = { path: { code: useParams().code ?? '' } };
  const account = useAccountActions();
  const invitation = api.useQuery('get', '/invitations/{code}', { params });
  const accept = api.useMutation('post', '/invitations/{code}/accept', { onSuccess: account.enter });
  const form = useForm({
    initialValues: { name: identity.user.displayName },
    validate: schemaResolver(acceptanceSchema, { sync: true }),
  });

  return (
    <Doorway title="Join the team">
      <Loaded query={invitation}>
        {({ practiceId, practiceName, practitionerName, role, alreadyMember }) =>
          alreadyMember ? (
            <Button onClick={() => account.switchTo(practiceId)}>Open {practiceName}</Button>
          ) : (
            <form noValidate onSubmit={form.onSubmit((body) => accept.mutate({ params, body }))}>
              <Stack>
                <Text>
                  {practitionerName} invited you to {practiceName}. Your role is {role}.
                </Text>
                <TextInput label="Your name" autoComplete="name" autoFocus {...form.getInputProps('name')} />
                <Problem error={accept.error} />
                <Button type="submit" loading={accept.isPending}>
                  Join
                </Button>
              </Stack>
            </form>
          )
        }
      </Loaded>
      <Button variant="subtle" color="quiet" onClick={account.signOut}>
        Sign in with another email
      </Button>
    </Doorway>
  );
}
