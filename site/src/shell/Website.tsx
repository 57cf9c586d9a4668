import type { Identity } from '@hypno/contract/signin/schemas';
import { Button } from '@mantine/core';
import { type ReactElement, useEffect } from 'react';
import { Link, Route, Routes } from 'react-router';
import { api } from '../api/client';
import { useSignIn } from '../api/signin-store';
import { JoinTeamPage } from '../practices/JoinTeamPage';
import { NewPracticePage } from '../practices/NewPracticePage';
import { OutsidePage } from '../signin/OutsidePage';
import { SignInPage } from '../signin/SignInPage';
import { closeDialog } from '../ui/dialogs';
import { Doorway } from '../ui/Doorway';
import { Loaded } from '../ui/Loaded';
import { Workspace } from './Workspace';

function PagesFor({ identity }: { identity: Identity }): ReactElement {
  const isStaff = identity.roles.some((role) => role !== 'client');
  const back = (
    <Button component={Link} to="/" variant="subtle" color="quiet">
      Go back
    </Button>
  );
  return (
    <Routes>
      <Route path="/invite/:code" element={<JoinTeamPage identity={identity} />} />
      <Route path="/new" element={<NewPracticePage identity={identity} wayOut={back} />} />
      <Route path="*" element={isStaff ? <Workspace /> : <OutsidePage identity={identity} />} />
    </Routes>
  );
}

function SignedIn(): ReactElement | null {
  const me = api.useQuery('get', '/me', {});
  useEffect(() => closeDialog, []);
  if (me.data) return <PagesFor identity={me.data} />;
  if (!me.error) return null;
  return (
    <Doorway title="Manage your practice">
      <Loaded query={me}>{() => null}</Loaded>
    </Doorway>
  );
}

export function Website(): ReactElement {
  const { token } = useSignIn();
  return token ? <SignedIn key={token} /> : <SignInPage />;
}
