import { includesVersion, nextVersion, type VersionedText } from '@hypno/contract/edits';
import type { SessionNote } from '@hypno/contract/notes/schemas';
import { useState } from 'react';
import { api } from '@/api/client';
import { useOnline } from '@/api/connection';
import { newId } from '@/device/ids';
import { noteWrite } from './note-write';

export interface EditableNote {
  body: string;
  /** As the server last gave it. Undefined offline, for a note that this device has not seen. */
  stored: SessionNote | undefined;
  state: 'loading' | 'empty' | 'saved' | 'saving' | 'onDevice';
  refusal: string | null;
  edit(body: string): void;
  /** Puts an earlier text back. The one that it replaces becomes a revision in its turn. */
  restore(body: string): void;
}

export function useNote(bookingId: string): EditableNote {
  const online = useOnline();
  const { data: stored, isPending } = api.useQuery(
    'get',
    '/bookings/{id}/note',
    { params: { path: { id: bookingId } } },
    { meta: { topics: ['notes'] } },
  );
  const write = noteWrite.usePending().find(({ key }) => key === bookingId);
  const [editorId] = useState(newId);
  const [typed, setTyped] = useState<VersionedText>();

  // What she typed stays on screen until the server's text is known to contain it.
  const local = write?.payload ?? typed;
  const unsent = local && !includesVersion(stored?.version ?? {}, local.version) ? local : undefined;
  const shown = unsent ?? stored;

  function state(): EditableNote['state'] {
    if (unsent) return online ? 'saving' : 'onDevice';
    if (isPending && online) return 'loading';
    return stored?.updatedAt ? 'saved' : 'empty';
  }

  function save(body: string, editor: string): void {
    const text = { body, version: nextVersion(shown?.version ?? {}, editor) };
    setTyped(text);
    void noteWrite.enqueue({ bookingId, ...text }, { key: bookingId });
  }

  return {
    body: shown?.body ?? '',
    stored,
    state: state(),
    refusal: write?.refusal ?? null,
    edit: (body) => save(body, editorId),
    restore: (body) => save(body, newId()),
  };
}
