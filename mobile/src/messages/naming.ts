import type { Conversation } from '@hypno/contract/messages/schemas';
import type { AppRole } from '@/api/identity';

/** Says who else a child's conversation concerns. */
export function pairCaption({ aside }: Conversation, role: AppRole): string | undefined {
  if (aside === null) return undefined;
  return role === 'client' ? `About ${aside}` : `Guardian: ${aside}`;
}

/** An open conversation goes by its profile, so that every way to it shares one cached copy. */
export function routeId({ id, clientProfileId, open }: Conversation): string {
  return open ? clientProfileId : id;
}
