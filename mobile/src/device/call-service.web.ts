let lock: WakeLockSentinel | undefined;
let wanted = false;

async function takeLock(): Promise<void> {
  if (document.hidden || (lock && !lock.released)) return;
  // A browser may refuse, on low battery for one. The call goes on either way.
  lock = await navigator.wakeLock?.request('screen').catch(() => undefined);
  if (!wanted) await lock?.release();
}

export async function keepCallAwake(_hasMicrophone: boolean): Promise<void> {
  wanted = true;
  // The browser drops the lock whenever the tab is hidden.
  document.addEventListener('visibilitychange', takeLock);
  await takeLock();
}

export async function letCallSleep(): Promise<void> {
  wanted = false;
  document.removeEventListener('visibilitychange', takeLock);
  await lock?.release();
}
