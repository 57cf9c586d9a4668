import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactNode } from 'react';
import { askToNotify } from '@/device/notifications';
import { TimePicker } from '@/device/TimePicker';
import { Row, SwitchRow } from '@/ui/List';
import { useListeningPreferences } from '../preferences';

const USUAL_TIME = '21:00';

export function ReminderRows(): ReactNode {
  const time = useListeningPreferences((preferences) => preferences.reminderTime);
  const [refused, setRefused] = useState(false);
  const setTime = (reminderTime: string | null): void => useListeningPreferences.setState({ reminderTime });

  async function toggle(on: boolean): Promise<void> {
    const allowed = on && (await askToNotify());
    setRefused(on && !allowed);
    setTime(allowed ? USUAL_TIME : null);
  }

  return (
    <>
      <SwitchRow
        icon={BellIcon}
        title="Daily reminder"
        detail={refused ? 'Allow notifications in this device’s settings first.' : 'On days with something to do'}
        value={time !== null}
        onChange={(on) => void toggle(on)}
      />
      {time !== null && (
        <Row icon={ClockIcon} title="Remind me at" trailing={<TimePicker label="Reminder time" value={time} onChange={setTime} />} />
      )}
    </>
  );
}
