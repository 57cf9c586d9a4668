import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useEffect, type ReactNode } from 'react';
import { useAccount, useMember } from '@/api/identity';
import { rememberDestination } from '@/signin/destination';

const openToAll = ['index', 'signin', 'invite/[code]', '+not-found', 'catalogue'];
/** Someone who belongs to no practice can still take their data and close their account. */
const openToAccounts = ['settings/data', 'settings/deletion'];

/** Draws a route only for those who may see it, and afresh for each person and practice. */
export function Gate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const member = useMember();
  const signedIn = useAccount(({ account }) => account !== null);
  if (openToAll.includes(route) || (signedIn && openToAccounts.includes(route))) return children;
  if (!member) return signedIn ? <Redirect href="/" /> : <SignInFirst />;
  return <Fragment key={`${member.user.id}/${member.practice.id}`}>{children}</Fragment>;
}

function SignInFirst(): ReactNode {
  const href = useUnstableGlobalHref();
  useEffect(() => rememberDestination(href), [href]);
  return <Redirect href="/signin" />;
}
