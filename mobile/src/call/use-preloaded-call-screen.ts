import { useEffect } from 'react';

/** A browser downloads each route when it is first opened, which would leave a blank screen after Admit. */
export function usePreloadedCallScreen(likelySoon: boolean): void {
  useEffect(() => {
    // If this fails, the router asks again when the screen is opened.
    if (likelySoon) import('../../app/call').catch(() => undefined);
  }, [likelySoon]);
}
