import { notifications } from '@mantine/notifications';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { announce } from '../ui/dialogs';
import { useSignIn } from './signin-store';

/** Options for a write made from a menu or button, which has no form to show its error in. */
export const ANNOUNCE_ERROR = { meta: { announceError: true } };

export const queryClient: QueryClient = new QueryClient({
  // Offline, a request should fail and say so, not wait in silence.
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  mutationCache: new MutationCache({
    onMutate: () => notifications.clean(),
    // A page shows a few small lists, so every write refreshes whatever is on screen.
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error, _variables, _result, mutation) => {
      if (mutation.meta?.announceError) announce(error.message, 'danger');
    },
  }),
});

// Nothing of one person or practice is shown to the next.
useSignIn.subscribe(() => queryClient.getQueryCache().clear());
