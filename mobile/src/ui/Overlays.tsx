import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { QuestionDialog } from './QuestionDialog';
import { ToastView } from './ToastView';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Draws toasts and questions. The root and each open sheet mount one, and only the newest draws:
 * nothing shows above a modal from outside it, and iOS presents a second modal only from the first.
 */
export function Overlays(): ReactNode {
  const id = useId();
  const onTop = useHosts(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!onTop) return null;
  return (
    <>
      <ToastView />
      <QuestionDialog />
    </>
  );
}
