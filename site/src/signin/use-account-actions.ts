import type { Identity } from '@hypno/contract/signin/schemas';
import { useNavigate } from 'react-router';
import { api } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { setToken } from '../api/signin-store';

interface AccountActions {
  /** Takes the token for another practice, and opens its first page. */
  enter: (reply: { token: string }) => void;
  switchTo: (practiceId: string) => void;
  signOut: () => void;
}

export function useAccountActions(): AccountActions {
  const navigate = useNavigate();
  function enter({ token }: { token: string }): void {
    void navigate('/');
    setToken(token);
  }
  const change = api.useMutation('post', '/auth/switch', { ...ANNOUNCE_ERROR, onSuccess: enter });
  const leave = api.useMutation('post', '/auth/signout', { onSettled: () => setToken(null) });
  return {
    enter,
    switchTo: (practiceId) => change.mutate({ body: { practiceId } }),
    signOut: () => leave.mutate({ body: {} }),
  };
}

export function workplacesOf({ practices }: Identity): Identity['practices'] {
  return practices.filter(({ roles }) => roles.some((role) => role !== 'client'));
}
