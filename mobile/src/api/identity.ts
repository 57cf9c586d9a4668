import type { ClientProfile } from '@hypno/contract/clients/profile';
import type { Practice } from '@hypno/contract/practices/schemas';
import type { Identity } from '@hypno/contract/signin/schemas';
import { useMemo } from 'react';
import { create } from 'zustand';
import type { PersonStorage } from '@/device/storage';

/** Whoever is signed in on this device. They may belong to no practice yet. */
export interface Account {
  token: string;
  identity: Identity;
  chosenProfileId: string | null;
  storage: PersonStorage;
  /** What each `personStore` last saved, by name. */
  savedStates: Record<string, object | null>;
}

export const useSignIn = create<{ started: boolean; account: Account | null }>(() => ({
  started: false,
  account: null,
}));

export type AppRole = 'client' | 'practitioner';

export interface Member extends Identity {
  practice: Practice;
  role: AppRole;
  /** The client's own profile, or the child whom a guardian has chosen. Null for a practitioner. */
  profile: ClientProfile | null;
}

/** Null for someone who has nothing to do in the app: in no practice yet, or only its admin. */
export function memberOf(account: Account | null): Member | null {
  if (!account?.identity.practice) return null;
  const { identity, chosenProfileId } = account;
  const { practice } = account.identity;
  if (identity.roles.includes('practitioner'))
    return { ...identity, practice, role: 'practitioner', profile: null };
  const profile = identity.profiles.find(({ id }) => id === chosenProfileId) ?? identity.profiles[0];
  return profile ? { ...identity, practice, role: 'client', profile } : null;
}

export function useMember(): Member | null {
  const account = useSignIn((state) => state.account);
  return useMemo(() => memberOf(account), [account]);
}

/** For screens past sign-in, which are only ever drawn for a member. */
export function useIdentity(): Member {
  const member = useMember();
  if (!member) throw new Error('This screen needs a signed-in member.');
  return member;
}

/** For a client's screens. */
export function useChosenProfile(): ClientProfile {
  const { profile } = useIdentity();
  if (!profile) throw new Error('This screen needs a client profile.');
  return profile;
}

export function currentIdentity(): Member | null {
  return memberOf(useSignIn.getState().account);
}

export function currentToken(): string | null {
  return useSignIn.getState().account?.token ?? null;
}

export function updateAccount(change: Partial<Pick<Account, 'identity' | 'chosenProfileId'>>): void {
  const { account } = useSignIn.getState();
  if (!account) return;
  const updated = { ...account, ...change };
  useSignIn.setState({ account: updated });
  const { token, identity, chosenProfileId } = updated;
  void account.storage.set('account', { token, identity, chosenProfileId });
}

export function chooseProfile(profileId: string): void {
  updateAccount({ chosenProfileId: profileId });
}
