import { create } from 'zustand';

interface Connection {
  /** The last attempt to reach the server succeeded. */
  reachable: boolean;
  /** Reads that have been waiting for too long. */
  slowReads: number;
}

export const useReachability = create<Connection>(() => ({ reachable: true, slowReads: 0 }));

const online = ({ reachable, slowReads }: Connection): boolean => reachable && slowReads === 0;

/** False while the server is out of reach or slow: what is on screen then comes from the cache. */
export function useOnline(): boolean {
  return useReachability(online);
}

export function isOnline(): boolean {
  return online(useReachability.getState());
}

export function setReachable(reachable: boolean): void {
  if (useReachability.getState().reachable !== reachable) useReachability.setState({ reachable });
}

export function countSlowRead(change: 1 | -1): void {
  useReachability.setState(({ slowReads }) => ({ slowReads: slowReads + change }));
}

/** Calls back each time the server can be reached again. */
export function onReachable(listener: () => void): () => void {
  return useReachability.subscribe((now, before) => {
    if (now.reachable && !before.reachable) listener();
  });
}
