import { Redirect } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useAccount, useMember } from '@/api/identity';

const openToAll = ['index', 'signin', 'invite/[code]', '+not-found', 'catalogue'];
/** Someone who belongs to no practice can still take their data and close their account. */
const openToAccounts = ['settings/deletion'];

/** Draws a route only for those who may see it, and afresh for each person and practice. */
export function Gate({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const member = useMember();
  const signedIn = useAccount(({ account }) => account !== null);
  if (openToAll.includes(route) || (signedIn && openToAccounts.includes(route))) return children;
  if (!member) return <Redirect href={signedIn ? '/' : '/signin'} />;
  return <Fragment key={`${member.user.id}/${member.practice.id}`}>{children}</Fragment>;
}
