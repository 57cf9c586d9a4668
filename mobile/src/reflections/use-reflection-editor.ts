import { includesVersion, nextVersion, type VersionedText } from '@hypno/contract/edits';
import { useRef, useState } from 'react';
import { serverNow } from '@/api/clock';
import { useAutosave } from '@/api/use-autosave';
import { newId } from '@/device/ids';
import { entryInEditor, type JournalEntry } from './entries';
import { reflectionWrites } from './reflection-writes';

interface ReflectionEditor {
  /** Missing until something has been written. */
  entry: JournalEntry | undefined;
  body: string;
  saving: boolean;
  type(body: string): void;
  setShared(shared: boolean): void;
  remove(): void;
}

export function useReflectionEditor(
  entries: JournalEntry[],
  openedId: string,
  clientProfileId: string,
): ReflectionEditor {
  const [editorId] = useState(newId);
  const [typed, setTyped] = useState<VersionedText>();
  const autosave = useAutosave();
  const editKey = useRef(editorId);

  const entry = entryInEditor(entries, openedId, editorId);
  const saving = typed !== undefined && !includesVersion(entry?.version ?? {}, typed.version);
  const { body, version } = (saving ? typed : entry) ?? { body: '', version: {} };
  const target = { id: entry?.id ?? openedId, clientProfileId };

  return {
    entry,
    body,
    saving,
    type(text) {
      const edit = { body: text, version: nextVersion(version, editorId) };
      setTyped(edit);
      if (!entry && !text.trim()) return autosave.cancel();
      autosave.soon(() =>
        reflectionWrites.enqueue(
          { action: 'edit', ...target, ...edit, writtenAt: serverNow() },
          { key: editKey.current },
        ),
      );
    },
    setShared(shared) {
      autosave.now();
      void reflectionWrites.enqueue({ action: 'share', ...target, shared, version, chosenAt: serverNow() });
      // What is typed after an unsharing must not take an earlier edit's place ahead of it in the queue.
      editKey.current = newId();
    },
    remove() {
      autosave.cancel();
      const unsent = reflectionWrites.pending().filter(({ payload }) => payload.id === target.id);
      for (const { key } of unsent) void reflectionWrites.discard(key);
      void reflectionWrites.enqueue({ action: 'delete', ...target });
    },
  };
}
