import type { ContentItem } from '@hypno/contract/library/schemas';
import { invalid } from '../platform/refusal';

/** It is played to any client who is cut off in trance, so it must wake them and be nobody's own. */
export function checkReturnToAlertness(
  item: Pick<ContentItem, 'returnToAlertness' | 'ending'> & { clientProfileId?: string | null },
): void {
  if (!item.returnToAlertness) return;
  if (item.clientProfileId) {
    throw invalid('A personal recording cannot be the return-to-alertness recording.', 'returnToAlertness');
  }
  if (item.ending !== 'awake') {
    throw invalid('The return-to-alertness recording must be one that ends awake.', 'returnToAlertness');
  }
}
