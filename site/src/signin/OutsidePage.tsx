import type { Identity } from '@hypno/contract/signin/schemas';
import { Button, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { NewPracticePage } from '../practices/NewPracticePage';
import { Doorway } from '../ui/Doorway';
import { useAccountActions, workplacesOf } from './use-account-actions';

/** For someone who is signed in, but not as staff of a practice. */
export function OutsidePage({ identity }: { identity: Identity }): ReactElement {
  const account = useAccountActions();
  const workplaces = workplacesOf(identity);
  const signOut = (
    <Button variant="subtle" color="quiet" onClick={account.signOut}>
      Sign out
    </Button>
  );

  if (workplaces.length > 0) {
    return (
      <Doorway title="Choose a practice">
        <Stack gap="xs">
          {workplaces.map(({ id, name }) => (
            <Button key={id} variant="light" onClick={() => account.switchTo(id)}>
              {name}
            </Button>
          ))}
          {signOut}
        </Stack>
      </Doorway>
    );
  }
  if (identity.mayCreatePractice) return <NewPracticePage identity={identity} wayOut={signOut} />;
  return (
    <Doorway
      title="This site is for practice staff"
      lead={`${identity.user.email} is not on a practice's team. Clients use the app. To join a team, open your invitation. To start a practice, ask whoever runs this server to allow your address.`}
    >
      <Stack gap="xs">
        <Button component="a" href="/app">
          Open the app
        </Button>
        {signOut}
      </Stack>
    </Doorway>
  );
}
