import { router, type Href } from 'expo-router';

/** Goes back, or to the first tab when this screen was opened by a link and nothing lies behind it. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens the first tab, with nothing behind it. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
