import { createHmac } from 'node:crypto';
import type { IceServer } from '@hypno/contract/call/schemas';
import { HOUR, SECOND } from '@hypno/contract/time';
import type { Scope } from '../platform/scope';

// coturn checks the expiry at each refresh of a relay, so it has to outlast the longest session.
const CREDENTIAL_LIFE_MS = 12 * HOUR;

/** Credentials in the form of coturn's `use-auth-secret`. Without a relay, calls go direct or not at all. */
export function iceServersFor({ config: { turn }, userId, now }: Scope): IceServer[] {
  if (!turn) return [];
  const username = `${Math.floor((Date.parse(now) + CREDENTIAL_LIFE_MS) / SECOND)}:${userId}`;
  return [
    {
      urls: turn.urls,
      username,
      credential: createHmac('sha1', turn.secret).update(username).digest('base64'),
    },
  ];
}
