import type { paths } from '@hypno/contract/api';
import createFetchClient from 'openapi-fetch';
import createQueryClient from 'openapi-react-query';
import { setToken, useSignIn } from './signin-store';

export const UNREACHABLE = 'The server cannot be reached. Check your connection and try again.';

export const http = createFetchClient<paths>();

http.use({
  onRequest({ request }) {
    const { token } = useSignIn.getState();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
  },
  async onResponse({ request, response }) {
    if (response.ok) return;
    const usedCurrentToken = request.headers.get('Authorization') === `Bearer ${useSignIn.getState().token}`;
    if (response.status === 401 && usedCurrentToken) setToken(null);
    // A proxy's error page is not JSON.
    const refusal: { message?: string } = await response.json().catch(() => ({}));
    throw new Error(refusal.message ?? UNREACHABLE);
  },
  onError: () => new Error(UNREACHABLE),
});

export const api = createQueryClient(http);

/** The body of a reply. A refusal has already been thrown. */
export async function bodyOf<Data>(reply: Promise<{ data?: Data }>): Promise<Data> {
  return (await reply).data as Data;
}
