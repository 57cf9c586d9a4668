import type { Payment, PaymentIntent } from '@hypno/contract/payments/schemas';
import { SECOND } from '@hypno/contract/time';
import { useState } from 'react';
import { api } from '@/api/client';
import { newId } from '@/device/ids';
import { serverUrl } from '@/device/server-url';

interface Attempt {
  /** The address of the payment sheet, once the server has started the payment. */
  sheet: { data: string | undefined; error: unknown; refetch: () => unknown };
  payment: Payment | undefined;
  tryAgain: () => void;
}

/** Starts a payment and follows it. Starting twice is harmless, since each attempt has its own id. */
export function usePayment(intent: PaymentIntent): Attempt {
  const [id, setId] = useState(newId);
  const started = api.useQuery(
    'post',
    '/payments/intent',
    { body: { ...intent, id, waitForSheet: true } },
    { staleTime: Infinity, gcTime: 0, meta: { persist: false } },
  );
  const followed = api.useQuery(
    'get',
    '/payments/{id}',
    { params: { path: { id: started.data?.id ?? '' } } },
    {
      enabled: started.data !== undefined,
      gcTime: 0,
      // The socket usually tells first, but it can be asleep behind the phone's browser sheet.
      refetchInterval: ({ state }) => (state.data?.status ?? 'pending') === 'pending' && 2 * SECOND,
      meta: { topics: ['payments'], persist: false },
    },
  );
  return {
    sheet: {
      data: started.data && serverUrl + started.data.sheetUrl,
      error: started.error,
      refetch: started.refetch,
    },
    payment: followed.data,
    tryAgain: () => setId(newId()),
  };
}
