import { dismissBrowser, openBrowserAsync, WebBrowserPresentationStyle } from 'expo-web-browser';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { HostedPageProps } from './hosted-page-props';

function open(url: string): void {
  // A phone with no browser rejects, and is left with the button that tries again.
  openBrowserAsync(url, {
    presentationStyle: WebBrowserPresentationStyle.PAGE_SHEET,
    dismissButtonStyle: 'close',
  }).catch(() => {});
}

/** Shows one of the server's pages in the system's browser sheet, for as long as this is mounted. */
export function HostedPage({ url, behind }: HostedPageProps): ReactNode {
  useEffect(() => {
    open(url);
    // Android cannot close its tab, so the page asks the user to. iOS rejects if they already have.
    return () => {
      if (Platform.OS === 'ios') dismissBrowser().catch(() => {});
    };
  }, [url]);

  return behind(() => open(url));
}
