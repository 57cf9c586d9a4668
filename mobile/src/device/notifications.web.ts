import { DAY } from '@hypno/contract/time';
import { upcomingReminders, type Notice, type NotifyPermission, type Reminder } from './reminders';

// A browser can notify only while the app is open in a tab.

/** A timer overflows a little beyond this. */
const FURTHEST = 24 * DAY;
const timers = new Map<string, ReturnType<typeof setTimeout>[]>();
const listeners = new Set<(path: string) => void>();

export async function notifyPermission(): Promise<NotifyPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export async function askToNotify(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

export async function notifyNow({ title, body, path, evenWhileOpen }: Notice): Promise<void> {
  if ((await notifyPermission()) !== 'granted' || (document.hasFocus() && !evenWhileOpen)) return;
  try {
    new Notification(title, { body, silent: true }).onclick = () => {
      window.focus();
      listeners.forEach((listener) => listener(path));
    };
  } catch {
    // Browsers on phones let only a service worker notify.
    await (await navigator.serviceWorker.ready).showNotification(title, { body, silent: true });
  }
}

export async function replaceReminders(group: string, reminders: Reminder[]): Promise<void> {
  timers.get(group)?.forEach(clearTimeout);
  const wait = ({ at }: Reminder): number => Date.parse(at) - Date.now();
  const near = upcomingReminders(reminders, Date.now()).filter((reminder) => wait(reminder) < FURTHEST);
  timers.set(
    group,
    near.map((reminder) => setTimeout(() => void notifyNow(reminder), wait(reminder))),
  );
}

export async function clearNotifications(): Promise<void> {
  [...timers.values()].flat().forEach(clearTimeout);
  timers.clear();
}

export function onNotificationOpened(listener: (path: string) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
