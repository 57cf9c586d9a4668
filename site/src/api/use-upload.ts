import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useBeforeUnload } from 'react-router';
import { UNREACHABLE } from './client';
import { useSignIn } from './signin-store';

type Parts = Record<string, string | File>;

interface Upload {
  start: (parts: Parts) => void;
  percent: number;
  isPending: boolean;
  error: Error | null;
}

/** Posts a multipart form with XMLHttpRequest, since fetch reports no progress. Leaving cancels it. */
export function useUpload(path: string, onStored: (stored: { id: string }) => void): Upload {
  const [request] = useState(() => new XMLHttpRequest());
  const [percent, setPercent] = useState(0);
  useEffect(() => () => request.abort(), [request]);

  const { mutate, isPending, error } = useMutation({
    onSuccess: onStored,
    mutationFn: (parts: Parts) =>
      new Promise<{ id: string }>((resolve, reject) => {
        const body = new FormData();
        for (const [name, value] of Object.entries(parts)) body.append(name, value);
        setPercent(0);
        request.open('POST', path);
        request.setRequestHeader('Authorization', `Bearer ${useSignIn.getState().token}`);
        request.responseType = 'json';
        request.upload.onprogress = ({ loaded, total }) => setPercent(Math.floor((100 * loaded) / total));
        request.onloadend = () => {
          if (request.status >= 200 && request.status < 300) resolve(request.response);
          else reject(new Error(request.response?.message ?? UNREACHABLE));
        };
        request.send(body);
      }),
  });
  useBeforeUnload((event) => isPending && event.preventDefault());

  return { start: mutate, percent, isPending, error };
}
