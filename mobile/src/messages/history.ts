import type { SentMessage } from '@hypno/contract/messages/schemas';

/**
 * Adds a page to the messages that are held, all oldest first. The result never has a hole: when a
 * newer page does not reach back to what is held, it stands alone, and scrolling up fetches the rest.
 */
export function withPage(held: SentMessage[], page: SentMessage[]): SentMessage[] {
  const [from, to] = [page[0]?.position, page.at(-1)?.position];
  if (from === undefined || to === undefined) return held;
  const before = held.filter(({ position }) => position < from);
  const after = held.filter(({ position }) => position > to);
  if (after[0] && after[0].position !== to + 1) return held;
  return [...(before.at(-1)?.position === from - 1 ? before : []), ...page, ...after];
}
