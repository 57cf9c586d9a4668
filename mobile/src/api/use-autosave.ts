import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const GATHER_FOR = 600;

export interface Autosave {
  /** Runs this save shortly, in place of any that is waiting. */
  soon(save: () => unknown): void;
  now(): void;
  cancel(): void;
}

function createAutosave(): Autosave {
  let waiting: (() => unknown) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => {
    clearTimeout(timer);
    waiting = timer = undefined;
  };
  const now = (): void => {
    const save = waiting;
    cancel();
    save?.();
  };
  const soon = (save: () => unknown): void => {
    waiting = save;
    // Not restarted by each key, so that someone who never pauses is saved too.
    timer ??= setTimeout(now, GATHER_FOR);
  };
  return { soon, now, cancel };
}

/** Gathers keystrokes into saves, and saves at once when the screen closes or the app leaves the front. */
export function useAutosave(): Autosave {
  const [autosave] = useState(createAutosave);
  useEffect(() => {
    const leaving = AppState.addEventListener('change', autosave.now);
    return () => {
      leaving.remove();
      autosave.now();
    };
  }, [autosave]);
  return autosave;
}
