import type { ReactNode } from 'react';

export interface HostedPageProps {
  url: string;
  title: string;
  /** Drawn where the page opens over the app rather than inside it, with a way to open it again. */
  behind: (open: () => void) => ReactNode;
}
