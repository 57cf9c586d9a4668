/** Has the browser keep the app's files. It waits, so as not to compete with the first screen's download. */
export function prepareOfflineStart(): void {
  if (__DEV__) return;
  // Private windows and plain-HTTP addresses have no service workers, and the app works without one.
  setTimeout(() => navigator.serviceWorker?.register('/app/sw.js').catch(() => undefined), 3000);
}
