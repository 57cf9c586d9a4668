import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { turnOnNotifications, useNotificationChoices, useNotifyPermission } from './notification-settings';
import { useUpcomingSessions } from './use-upcoming-sessions';

/** The system asks only once, so it is asked when there is a session to be reminded of. */
export function ReminderOffer(): ReactNode {
  const declined = useNotificationChoices((choices) => choices.offerDeclined);
  const open = useNotifyPermission() === 'unasked' && !declined;
  const sessions = useUpcomingSessions(open);
  if (!open || !sessions?.some(({ status }) => status === 'confirmed')) return null;
  return (
    <Notice
      icon={BellIcon}
      tone="accent"
      message="Would you like a reminder before each session? It never shows a name."
    >
      <Button small variant="secondary" label="Remind me" onPress={() => void turnOnNotifications()} />
      <Button
        small
        variant="ghost"
        label="Not now"
        onPress={() => useNotificationChoices.setState({ offerDeclined: true })}
      />
    </Notice>
  );
}
