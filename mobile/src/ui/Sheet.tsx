import { SECOND } from '@hypno/contract/time';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { unreachable } from '@/api/errors';
import type { SheetPanelProps } from './SheetPanel';
import { toast } from './toast';

const usePanel = create<{ Panel?: ComponentType<SheetPanelProps> }>(() => ({}));

async function loadPanel(): Promise<void> {
  usePanel.setState({ Panel: (await import('./SheetPanel')).SheetPanel });
}

/**
 * As tall as its content, which scrolls when it must and is mounted only while the sheet is open.
 * Its libraries are a tenth of the app, so a browser fetches them once the screen is up.
 */
export function Sheet({ open, ...panel }: SheetPanelProps & { open: boolean }): ReactNode {
  const { Panel } = usePanel();

  useEffect(() => {
    if (Panel) return;
    const load = (): void =>
      void loadPanel().catch(() => open && toast(unreachable().message, { tone: 'danger' }));
    if (open) return load();
    const timer = setTimeout(load, 2 * SECOND);
    return () => clearTimeout(timer);
  }, [Panel, open]);

  return open && Panel ? <Panel {...panel} /> : null;
}
