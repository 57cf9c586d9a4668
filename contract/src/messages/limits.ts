export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGES_PER_PAGE = 40;

/** Counts code points, so that an emoji costs one character as it does to the person typing it. */
export function messageLength(body: string): number {
  return Array.from(body).length;
}
