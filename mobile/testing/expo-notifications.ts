import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

const IOS_LIMIT = 64;

/** What a test can see of, and do to, the phone's notifications. */
export const notificationCentre = {
  granted: false,
  hasChannel: false,
  scheduled: new Map<string, NotificationRequestInput>(),
  shown: [] as NotificationRequestInput[],
};

export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => ({ granted: notificationCentre.granted, canAskAgain: true });

export async function requestPermissionsAsync() {
  // Android does not show its question to an app that has no channel.
  notificationCentre.granted = Platform.OS === 'ios' || notificationCentre.hasChannel;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync() {
  notificationCentre.hasChannel = true;
}

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  const { scheduled, shown } = notificationCentre;
  if (!request.trigger || !('date' in request.trigger)) shown.push(request);
  else if (Platform.OS !== 'ios' || scheduled.size < IOS_LIMIT) scheduled.set(request.identifier!, request);
}

export const getAllScheduledNotificationsAsync = async () => [...notificationCentre.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id: string) => notificationCentre.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => notificationCentre.scheduled.clear();
export const dismissAllNotificationsAsync = async () => notificationCentre.shown.splice(0);
export const setNotificationHandler = () => {};
export const getLastNotificationResponse = () => null;
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
