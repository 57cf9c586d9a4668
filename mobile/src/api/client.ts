import type { paths } from '@hypno/contract/api';
import type { Problem } from '@hypno/contract/reply';
import { SECOND } from '@hypno/contract/time';
import createFetchClient, { type Client } from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';
import { create } from 'zustand';
import { serverUrl } from '@/device/server-url';
import { setClockBy } from './clock';
import { countSlowRead, setReachable } from './connection';
import { ApiError, GENERAL_FAILURE, unreachable } from './errors';
import { currentToken } from './identity';

type Failure = { responses: { default: { content: { 'application/json': ApiError } } } };

/** The server's routes, each with the failure that `send` throws. */
type Routes = {
  [Path in keyof paths]: {
    [Method in keyof paths[Path]]: paths[Path][Method] extends { responses: object }
      ? paths[Path][Method] & Failure
      : paths[Path][Method];
  };
};

export type ApiClient = Client<Routes>;

const SLOW_AFTER = 6 * SECOND;
const GIVE_UP_AFTER = 30 * SECOND;
/** What a proxy answers while the server behind it is down. */
const GATEWAY_FAILURES = [502, 504];

/** The last token that the server no longer accepted. */
export const useRejectedToken = create<{ token: string | null }>(() => ({ token: null }));

/** The timers only report and abandon a wait: a request needs none of them to go out or to finish. */
async function fetchPatiently(request: Request): Promise<Response> {
  const attempt = new AbortController();
  const abandon = (): void => attempt.abort();
  request.signal?.addEventListener('abort', abandon);

  let slow = false;
  const markSlow = (): void => {
    slow = true;
    countSlowRead(1);
  };
  const isUpload = request.headers.get('content-type')?.startsWith('multipart/');
  const slowTimer = request.method === 'GET' ? setTimeout(markSlow, SLOW_AFTER) : undefined;
  const lastTimer = isUpload ? undefined : setTimeout(abandon, GIVE_UP_AFTER);
  try {
    const response = await fetch(request, { signal: attempt.signal });
    if (GATEWAY_FAILURES.includes(response.status)) throw unreachable();
    setReachable(true);
    return response;
  } catch (error) {
    if (request.signal?.aborted) throw error;
    setReachable(false);
    throw unreachable();
  } finally {
    clearTimeout(slowTimer);
    clearTimeout(lastTimer);
    if (slow) countSlowRead(-1);
  }
}

async function send(request: Request, token: string | null): Promise<Response> {
  if (token) request.headers.set('authorization', `Bearer ${token}`);
  const sentAt = Date.now();
  const response = await fetchPatiently(request);

  const serverTime = Date.parse(response.headers.get('x-server-time') ?? '');
  if (serverTime) setClockBy({ sentAt, receivedAt: Date.now(), serverTime });
  if (response.ok) return response;

  if (response.status === 401 && token) useRejectedToken.setState({ token });
  const problem: Partial<Problem> = await response.json().catch(() => ({}));
  throw new ApiError(response.status, { code: 'failed', message: GENERAL_FAILURE, ...problem });
}

/** A client that sends this token, whoever is signed in. */
export function clientWith(token: string | null): ApiClient {
  return createFetchClient<Routes>({ baseUrl: serverUrl, fetch: (request) => send(request, token) });
}

/** For requests outside React. Every failure throws an `ApiError`. */
export const client: ApiClient = createFetchClient<Routes>({
  baseUrl: serverUrl,
  fetch: (request) => send(request, currentToken()),
});

/** The same routes as query and mutation hooks. */
export const api = createQueryHooks(client);

/** The body of a reply. Failures throw, so there always is one. */
export async function dataOf<Data>(reply: Promise<{ data?: Data }>): Promise<Data> {
  return (await reply).data as Data;
}
