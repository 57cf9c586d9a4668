import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { api } from '@/api/client';
import { useOnline } from '@/api/connection';
import { useIdentity } from '@/api/identity';
import { platform } from '@/device/platform';
import { Button } from '@/ui/Button';
import { ListGroup, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import {
  push,
  turnOnNotifications,
  useNotificationChoices,
  useNotifyPermission,
} from './notification-settings';

const inBrowser = platform === 'web';

function sendTest(): void {
  const body = 'Notifications work on this device.';
  push.emit({ title: 'This is a test', body, path: '/settings/notifications', evenWhileOpen: true });
}

export function NotificationsScreen(): ReactNode {
  const { role } = useIdentity();
  const permission = useNotifyPermission();
  const choices = useNotificationChoices();
  const allowed = permission === 'granted';

  return (
    <Screen title="Notifications">
      {permission === 'unasked' && (
        <Notice
          title="Notifications are off"
          message="Until you turn them on, news shows only inside the app."
        >
          <Button small label="Turn on notifications" onPress={() => void turnOnNotifications()} />
        </Notice>
      )}
      {permission === 'denied' && (
        <Notice
          title="Notifications are blocked"
          message={`News shows only inside the app. You can allow them in your ${inBrowser ? 'browser’s settings for this site' : 'phone’s settings'}.`}
        >
          {!inBrowser && <Button small label="Open settings" onPress={() => void Linking.openSettings()} />}
        </Notice>
      )}
      <ListGroup
        title="On this device"
        footnote={`They never show a name or what was written.${inBrowser ? ' A browser shows them only while the app is open in a tab.' : ''}`}
      >
        <SwitchRow
          icon={ClockIcon}
          title="Session reminders"
          detail={role === 'client' ? 'An hour before, and when you can join' : 'When you can join'}
          value={allowed && choices.sessions}
          disabled={!allowed}
          onChange={(sessions) => useNotificationChoices.setState({ sessions })}
        />
        <SwitchRow
          icon={ChatCircleIcon}
          title="New messages"
          detail="While the app is running"
          value={allowed && choices.messages}
          disabled={!allowed}
          onChange={(messages) => useNotificationChoices.setState({ messages })}
        />
        {allowed && (
          <Row icon={BellRingingIcon} title="Send a test notification" trailing={null} onPress={sendTest} />
        )}
      </ListGroup>
      {role === 'client' && <MailChoices />}
    </Screen>
  );
}

function MailChoices(): ReactNode {
  const online = useOnline();
  const { data } = api.useQuery('get', '/me/settings', {}, { meta: { topics: ['settings'] } });
  const save = api.useMutation('put', '/me/settings', { meta: { topics: ['settings'] } });
  const shown = save.isPending ? save.variables.body : data;
  return (
    <ListGroup
      title="By email"
      footnote="We always email you about a booking, a cancellation, a balance due or a message left unread."
    >
      <SwitchRow
        icon={EnvelopeSimpleIcon}
        title="Reminder the day before"
        value={shown?.wantsReminderMail ?? true}
        disabled={!online || !data}
        onChange={(wantsReminderMail) => save.mutate({ body: { wantsReminderMail } })}
      />
    </ListGroup>
  );
}
