import { useDebouncedCallback } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { confirmFirst } from './dialogs';

export interface Autosave<Value> {
  state: 'untouched' | 'saving' | 'saved' | 'invalid' | 'failed';
  /** Null stands for input that cannot be saved as it is. */
  change: (value: Value | null) => void;
  retry: () => void;
}

/** Saves a moment after the last change, in order, and at once when the page is left. */
export function useAutosave<Value>(save: (value: Value) => Promise<unknown>): Autosave<Value> {
  const [unsent, setUnsent] = useState<'saving' | 'invalid' | null>(null);
  const request = useMutation({ mutationFn: save, scope: { id: useId() }, ...ANNOUNCE_ERROR });
  const send = useDebouncedCallback(
    (value: Value) => {
      setUnsent((current) => (current === 'invalid' ? current : null));
      request.mutate(value);
    },
    { delay: 600, flushOnUnmount: true },
  );

  const sent = { idle: 'untouched', pending: 'saving', success: 'saved', error: 'failed' } as const;
  const state = unsent ?? sent[request.status];
  const isStuck = state === 'invalid' || state === 'failed';
  useBeforeUnload((event) => (isStuck || state === 'saving') && event.preventDefault());

  const { proceed } = useBlocker(isStuck);
  useEffect(() => {
    if (!proceed) return;
    const text = 'Your last changes are not saved, and will be lost.';
    confirmFirst({
      title: 'Leave this page?',
      text,
      action: 'Leave',
      wayOut: 'Stay',
      danger: true,
      run: proceed,
    });
  }, [proceed]);

  return {
    state,
    change: (value) => {
      setUnsent(value === null ? 'invalid' : 'saving');
      if (value === null) send.cancel();
      else send(value);
    },
    retry: () => request.variables !== undefined && request.mutate(request.variables),
  };
}
