import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useEffect, type ReactNode } from 'react';
import { useSignIn, useMember } from '@/api/identity';
import { rememberDestination } from '@/signin/destination';
import { SignInSteps } from '@/signin/SignInSteps';

const openToAll = ['index', 'signin', '+not-found', 'catalogue'];
/** Someone who belongs to no practice can join one, take their data and close their account. */
const openToAccounts = ['invite/[code]', 'settings/data', 'settings/deletion'];

/** Draws a route only for those who may see it, and afresh for each person and practice. */
export function Gate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const member = useMember();
  const signedIn = useSignIn(({ account }) => account !== null);
  if (openToAll.includes(route) || (signedIn && openToAccounts.includes(route))) return children;
  // Signing in on the invitation's own address keeps its code, even through a reload.
  if (route === 'invite/[code]') return <SignInSteps invited />;
  if (!member) return signedIn ? <Redirect href="/" /> : <SignInFirst />;
  return <Fragment key={`${member.user.id}/${member.practice.id}`}>{children}</Fragment>;
}

function SignInFirst(): ReactNode {
  const href = useUnstableGlobalHref();
  useEffect(() => rememberDestination(href), [href]);
  return <Redirect href="/signin" />;
}
