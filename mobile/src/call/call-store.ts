import type { CheckIn, RoomDetails } from '@hypno/contract/call/schemas';
import { create } from 'zustand';
import type { CallSnapshot } from './engine/call-runner';

interface CallStore {
  /** The call in hand. It stays, with its outcome, until the user has seen that. */
  current: CallSnapshot | null;
  /** Copied from the server's answers, so that neither an outage nor a switch of practice takes them away. */
  details: RoomDetails | null;
  checkIn: CheckIn | null;
}

export const useCallStore = create<CallStore>(() => ({ current: null, details: null, checkIn: null }));

/** True from entering a room until leaving it. Nothing else may make a sound meanwhile. */
export function callIsLive({ current }: CallStore = useCallStore.getState()): boolean {
  return current !== null && current.call.outcome === null;
}

export function useCallIsLive(): boolean {
  return useCallStore((store) => callIsLive(store));
}
