import type { Assignment } from '@hypno/contract/assignments/schemas';
import { isOpen } from '@hypno/contract/assignments/status';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { currentToken } from '@/api/identity';
import { onSignOut, personStore } from '@/api/person-store';
import { findDownload, removeAllDownloads, removeDownload, saveDownload } from '@/device/downloads';
import { fetchMediaLink } from '../media-link';

export type Download = { state: 'downloading'; percent: number } | { state: 'ready' | 'failed' };

/** By media key. A recording that is not here has not been downloaded. */
export const useDownloads = create<Record<string, Download | undefined>>(() => ({}));

const useChoices = personStore('downloads', {
  /** Removed by hand, and so not fetched again unasked. */
  declined: [] as string[],
  /** The recordings that each profile last had. */
  assigned: {} as Record<string, string[]>,
});

const oneAtATime = new Mutex();

function show(mediaKey: string, download: Download | undefined): void {
  useDownloads.setState({ [mediaKey]: download });
}

async function fetchAndKeep(mediaKey: string, token: string | null): Promise<void> {
  if (token !== currentToken()) return show(mediaKey, undefined);
  try {
    const { uri } = await fetchMediaLink(mediaKey);
    await saveDownload(mediaKey, uri, (share) => show(mediaKey, { state: 'downloading', percent: Math.floor(share * 100) }));
    show(mediaKey, { state: 'ready' });
  } catch {
    show(mediaKey, { state: 'failed' });
  }
}

export async function download(mediaKey: string): Promise<void> {
  if (useDownloads.getState()[mediaKey]?.state === 'downloading') return;
  if (useChoices.getState().declined.includes(mediaKey))
    useChoices.setState(({ declined }) => ({ declined: declined.filter((key) => key !== mediaKey) }));
  show(mediaKey, { state: 'downloading', percent: 0 });
  const token = currentToken();
  await oneAtATime.runExclusive(() => fetchAndKeep(mediaKey, token));
}

async function erase(mediaKey: string): Promise<void> {
  await oneAtATime.runExclusive(() => removeDownload(mediaKey));
  show(mediaKey, undefined);
}

export function declineDownload(mediaKey: string): Promise<void> {
  useChoices.setState(({ declined }) => ({ declined: [...declined, mediaKey] }));
  return erase(mediaKey);
}

export function mediaKeysOf(assignments: Assignment[]): string[] {
  return [...new Set(assignments.flatMap(({ mediaKey, status }) => (status === 'withdrawn' ? [] : (mediaKey ?? []))))];
}

export function keysToFetchAhead(assignments: Assignment[]): string[] {
  return mediaKeysOf(assignments.filter(isOpen));
}

/** Looks at what is on the device, fetches what is wanted ahead, and frees what no profile has any more. */
export async function reconcileDownloads(profileId: string, keys: string[], fetchAhead: string[]): Promise<void> {
  const before = useChoices.getState().assigned;
  const assigned = { ...before, [profileId]: keys };
  useChoices.setState({ assigned });
  const stillUsed = Object.values(assigned).flat();
  for (const key of before[profileId] ?? []) if (!stillUsed.includes(key)) void erase(key);

  for (const key of keys) {
    if (await findDownload(key)) show(key, { state: 'ready' });
    else if (fetchAhead.includes(key) && !useChoices.getState().declined.includes(key)) void download(key);
  }
}

// It waits its turn, so that a download under way cannot land after the rest are gone.
onSignOut(() => {
  void oneAtATime.runExclusive(async () => {
    await removeAllDownloads();
    useDownloads.setState({}, true);
  });
});
