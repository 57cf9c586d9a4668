import type { VersionedText } from '@hypno/contract/edits';
import { type Instant, MINUTE, msBetween } from '@hypno/contract/time';

const REVISION_EVERY = 5 * MINUTE;
const SLIP_CHARACTERS = 20;

/** How much of the earlier text lies between what the two share at their starts and at their ends. */
function charactersLost(before: string, after: string): number {
  const shortest = Math.min(before.length, after.length);
  let head = 0;
  while (head < shortest && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shortest && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return before.length - head - tail;
}

/**
 * A note saves every second, and most saves only carry on from the last. The earlier text is kept
 * when the editor was opened anew, every few minutes, and before more than a slip of it is lost.
 */
export function keepsRevision(
  stored: VersionedText & { createdAt: Instant },
  edit: VersionedText,
  now: Instant,
): boolean {
  if (stored.body.trim() === '' || stored.body === edit.body) return false;
  return (
    Object.keys(edit.version).some((editorId) => !(editorId in stored.version)) ||
    msBetween(stored.createdAt, now) >= REVISION_EVERY ||
    edit.body.trim() === '' ||
    charactersLost(stored.body, edit.body) > SLIP_CHARACTERS
  );
}
