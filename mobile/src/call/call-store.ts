import { create } from 'zustand';
import type { CallSnapshot } from './engine/call-runner';

interface CallStore {
  /** The call in hand. It stays, with its outcome, until the user has seen that. */
  current: CallSnapshot | null;
  /** Whether the return-to-alertness recording is playing. */
  alerting: boolean;
}

export const useCallStore = create<CallStore>(() => ({ current: null, alerting: false }));

/** True from entering a room until leaving it. Nothing else may make a sound meanwhile. */
export function callIsLive({ current }: CallStore = useCallStore.getState()): boolean {
  return current !== null && current.call.outcome === null;
}

export function useCallIsLive(): boolean {
  return useCallStore((store) => callIsLive(store));
}
