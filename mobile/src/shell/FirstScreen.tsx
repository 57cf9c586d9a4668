import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSignIn, useMember } from '@/api/identity';
import { NoPracticeScreen } from '@/practices/NoPracticeScreen';
import { tabsByRole } from './tabs';

export function FirstScreen(): ReactNode {
  const account = useSignIn((state) => state.account);
  const member = useMember();
  if (member) return <Redirect href={`/${tabsByRole[member.role][0]}`} />;
  return account ? <NoPracticeScreen identity={account.identity} /> : <Redirect href="/signin" />;
}
