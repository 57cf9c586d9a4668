import { useQuery } from '@tanstack/react-query';
import { refreshIdentity } from '@/api/account';
import { useSignIn } from '@/api/identity';

/** Follows changes to the user's practices, roles and children. */
export function useFreshIdentity(): void {
  const token = useSignIn(({ account }) => account?.token);
  useQuery({
    queryKey: ['identity', token],
    queryFn: () => refreshIdentity().then(() => null),
    enabled: token !== undefined,
    meta: { topics: ['practices', 'clients'], persist: false },
  });
}
