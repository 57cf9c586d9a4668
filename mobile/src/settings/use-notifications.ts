import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useOnline } from '@/api/connection';
import { useIdentity } from '@/api/identity';
import { onSignOut } from '@/api/person-store';
import { callIsLive } from '@/call/call-store';
import { newId } from '@/device/ids';
import {
  clearNotifications,
  notifyNow,
  onNotificationOpened,
  replaceReminders,
} from '@/device/notifications';
import { eraseSavedFiles } from '@/device/save-file';
import { useUnreadCount } from '@/messages/use-unread-count';
import { push, useNotificationChoices, useNotifyPermission } from './notification-settings';
import { sessionReminders } from './session-reminders';
import { useUpcomingSessions } from './use-upcoming-sessions';

onSignOut(clearNotifications);
onSignOut(eraseSavedFiles);

function useSessionReminders(allowed: boolean): void {
  const { practice, role } = useIdentity();
  const wanted = useNotificationChoices((choices) => choices.sessions) && allowed;
  const sessions = useUpcomingSessions(wanted);
  useEffect(() => {
    // Until the sessions are known, the reminders of the last run stand.
    if (wanted && !sessions) return;
    void replaceReminders(
      `sessions.${practice.id}`,
      wanted && sessions ? sessionReminders(sessions, role) : [],
    );
  }, [practice.id, role, sessions, wanted]);
}

function useMessageNotices(): void {
  const unread = useUnreadCount();
  const before = useRef(unread);
  useEffect(() => {
    if (unread > before.current && useNotificationChoices.getState().messages) {
      push.emit({ title: 'You have a new message', body: 'Open the app to read it.', path: '/messages' });
    }
    before.current = unread;
  }, [unread]);
}

function registerDevice(): void {
  const deviceToken = useNotificationChoices.getState().deviceToken || newId();
  useNotificationChoices.setState({ deviceToken });
  // It is tried again at the next connection.
  push.register(deviceToken).catch(() => undefined);
}

/** Without permission none of this shows anything, and the app's own badges are all there is. */
export function useNotifications(): void {
  const permission = useNotifyPermission();
  const allowed = permission === 'granted';
  const online = useOnline();
  useSessionReminders(allowed);
  useMessageNotices();

  useEffect(() => {
    if (allowed && online) registerDevice();
  }, [allowed, online]);
  useEffect(() => onNotificationOpened((path) => router.navigate(path)), []);
  useEffect(
    () =>
      push.onNotification((notice) => {
        if (!callIsLive()) void notifyNow(notice);
      }),
    [],
  );
}
