import { includesVersion } from '@hypno/contract/edits';
import type { Reflection, ReflectionEdit, ReflectionSharing } from '@hypno/contract/reflections/schemas';

export type ReflectionWrite = { id: string; clientProfileId: string } & (
  ({ action: 'edit' } & ReflectionEdit) | ({ action: 'share' } & ReflectionSharing) | { action: 'delete' }
);

export interface JournalEntry extends Pick<
  Reflection,
  'id' | 'body' | 'version' | 'shared' | 'copyOfId' | 'createdAt'
> {
  /** Something about it has not reached the server. */
  waiting?: boolean;
  /** The practitioner can still read it, because its unsharing has not reached the server. */
  stillVisible?: boolean;
  refused?: { key: string; reason: string };
}

interface Queued {
  key: string;
  payload: ReflectionWrite;
  refusal: string | null;
}

function afterWrite(
  entry: JournalEntry | undefined,
  { key, payload, refusal }: Queued,
): JournalEntry | undefined {
  const state = refusal ? { refused: { key, reason: refusal } } : { waiting: true };
  if (payload.action === 'edit') {
    const { id, body, version, writtenAt } = payload;
    const base = entry ?? { id, body, version, shared: false, copyOfId: null, createdAt: writtenAt };
    return { ...base, ...state, ...(!includesVersion(base.version, version) && { body, version }) };
  }
  if (!entry || refusal) return entry && { ...entry, ...state };
  if (payload.action === 'delete') return undefined;
  return { ...entry, ...state, shared: payload.shared, stillVisible: !payload.shared };
}

/** The journal as its author left it: what the server has, with this device's unsent writes on top. Newest first. */
export function journalEntries(saved: JournalEntry[], queued: Queued[]): JournalEntry[] {
  const entries = new Map(saved.map((entry) => [entry.id, entry]));
  for (const write of queued) {
    const entry = afterWrite(entries.get(write.payload.id), write);
    if (entry) entries.set(entry.id, entry);
    else entries.delete(write.payload.id);
  }
  return [...entries.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** An editor whose latest save was kept as a copy, after a clash with another device, carries on in that copy. */
export function entryInEditor(
  entries: JournalEntry[],
  id: string,
  editorId: string,
): JournalEntry | undefined {
  const saves = (entry?: JournalEntry): number => entry?.version[editorId] ?? 0;
  const original = entries.find((entry) => entry.id === id);
  return entries.find((entry) => entry.copyOfId === id && saves(entry) > saves(original)) ?? original;
}
