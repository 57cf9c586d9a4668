import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { upcomingReminders, type Notice, type NotifyPermission, type Reminder } from './reminders';

export type { Reminder };

const CHANNEL = 'reminders';
const turns = new Mutex();

// An open app shows its own badges, and must never sound during a session or a recording.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const shown = request.content.data?.evenWhileOpen === true;
    return { shouldShowBanner: shown, shouldShowList: shown, shouldPlaySound: false, shouldSetBadge: false };
  },
});

async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders and messages',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

function contentOf({ title, body, path, evenWhileOpen }: Notice): Notifications.NotificationContentInput {
  return { title, body, data: { path, evenWhileOpen } };
}

export async function notifyPermission(): Promise<NotifyPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

export async function askToNotify(): Promise<boolean> {
  // Android shows its question only once the app has a channel.
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Makes these a group's only reminders. Without permission there are none. */
export function replaceReminders(group: string, reminders: Reminder[]): Promise<void> {
  return turns.runExclusive(async () => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(`${group}/`))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if ((await notifyPermission()) !== 'granted') return;
    await openChannel();
    for (const reminder of upcomingReminders(reminders, Date.now())) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${group}/${reminder.id}`,
        content: contentOf(reminder),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(reminder.at),
          channelId: CHANNEL,
        },
      });
    }
  });
}

export async function notifyNow(notice: Notice): Promise<void> {
  if ((await notifyPermission()) !== 'granted') return;
  await openChannel();
  const trigger = Platform.OS === 'android' ? { channelId: CHANNEL } : null;
  await Notifications.scheduleNotificationAsync({ content: contentOf(notice), trigger });
}

export function clearNotifications(): Promise<void> {
  return turns.runExclusive(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
}

/** Calls back with the path of each notification that is tapped, the one that launched the app included. */
export function onNotificationOpened(listener: (path: string) => void): () => void {
  const open = (response: Notifications.NotificationResponse | null): void => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  };
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}
