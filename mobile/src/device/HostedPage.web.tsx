import type { ReactNode } from 'react';
import type { HostedPageProps } from './hosted-page-props';

export function HostedPage({ url, title }: HostedPageProps): ReactNode {
  return <iframe key={url} src={url} title={title} style={{ flex: 1, border: 0, colorScheme: 'dark' }} />;
}
