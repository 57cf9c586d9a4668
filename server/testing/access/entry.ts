import type { Caller } from '../caller';
import type { Role } from './roles';
import type { World } from './world';

export interface Call {
  /** The route's parameters, in order. */
  params?: string[];
  query?: Record<string, string>;
  /** A request's body, or an event's payload. */
  body?: unknown;
  /** What differs by role. A `standIn` makes a call that would end the role's token or change who they are. */
  byRole?(role: Role): Promise<Call & { standIn?: Caller }>;
}

export interface Entry {
  may: Role[];
  /** Not refused, but shown nothing of the client and changing nothing, as with an empty list. */
  blank?: Role[];
  /** A status that counts as a refusal here. Elsewhere only 401, 403 and 404 do. */
  refusesWith?: number;
  /** Makes what the call needs. It runs again after each call that may have used that up. */
  arrange?(world: World): Call | Promise<Call>;
}

/** By "METHOD /url" as the server lists it, or "EVENT name". */
export type Table = Record<string, Entry>;

export const allow = (may: Role[], arrange?: Entry['arrange'], more: Partial<Entry> = {}): Entry => ({
  may,
  arrange,
  ...more,
});

/** A call about the client's profile. */
export const ofClient = ({ client }: World): Call => ({ params: [client.profileId] });
