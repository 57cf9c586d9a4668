import type { Practice } from '@hypno/contract/practices/schemas';
import type { Identity } from '@hypno/contract/signin/schemas';
import { api } from './client';

export type Staff = Identity & { practice: Practice; isAdmin: boolean };

/** For pages inside a practice, which are shown only once this has loaded. */
export function useStaff(): Staff {
  const { data } = api.useSuspenseQuery('get', '/me', {}, { refetchOnMount: false });
  return { ...data, practice: data.practice as Practice, isAdmin: data.roles.includes('admin') };
}
