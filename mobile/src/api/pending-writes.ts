import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '@/device/ids';
import { clientWith, type ApiClient } from './client';
import { unreachable } from './errors';
import { currentIdentity } from './identity';
import { tokenFor } from './practice-tokens';
import { WriteQueue, type PendingWrite } from './write-queue';

export type { PendingWrite };

interface Delivery {
  /** Carries the token of the practice that the write was made in. */
  client: ApiClient;
  /** False once the user has moved to another practice, to which the cache and the socket then belong. */
  inOpenPractice: boolean;
}

/** Sending twice must change nothing. A refusal parks the write; any other failure leaves it waiting. */
type Sender<Payload> = (payload: Payload, delivery: Delivery) => Promise<unknown>;

export interface WriteKind<Payload> {
  enqueue(payload: Payload, options?: { key?: string; practiceId?: string }): Promise<void>;
  /** The open practice's waiting and refused writes, oldest first. */
  usePending(): PendingWrite<Payload>[];
  pending(): PendingWrite<Payload>[];
  retry(key: string): Promise<void>;
  discard(key: string): Promise<void>;
}

const senders = new Map<string, Sender<never>>();

export const writeQueue = new WriteQueue(async ({ kind, payload, practiceId }) => {
  const send = senders.get(kind);
  if (!send) throw unreachable();
  const client = clientWith(await tokenFor(practiceId));
  return send(payload as never, { client, inOpenPractice: currentIdentity()?.practice.id === practiceId });
});

/** Declares a kind of write that may be made offline. */
export function defineWrite<Payload>(kind: string, send: Sender<Payload>): WriteKind<Payload> {
  senders.set(kind, send);
  const ofKind = (writes: PendingWrite[]): PendingWrite<Payload>[] => {
    const practiceId = currentIdentity()?.practice.id;
    return writes.filter(
      (write) => write.kind === kind && write.practiceId === practiceId,
    ) as PendingWrite<Payload>[];
  };
  return {
    enqueue: async (payload, { key = newId(), practiceId = currentIdentity()?.practice.id } = {}) => {
      if (practiceId) await writeQueue.add({ kind, key, practiceId, payload });
    },
    usePending: () => useStore(writeQueue.writes, useShallow(ofKind)),
    pending: () => ofKind(writeQueue.writes.getState()),
    retry: (key) => writeQueue.retry({ kind, key }),
    discard: (key) => writeQueue.discard({ kind, key }),
  };
}
