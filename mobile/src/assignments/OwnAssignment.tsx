import type { Assignment } from '@hypno/contract/assignments/schemas';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import type { ReactNode } from 'react';
import { isRefusal } from '@/api/errors';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goBack } from '@/ui/navigation';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { useOwnAssignment } from './queries';

/** Draws the screen of one of the client's assignments, or a screen that says why it cannot. */
export function OwnAssignment({ id, children }: { id: string; children: (assignment: Assignment) => ReactNode }): ReactNode {
  const query = useOwnAssignment(id);
  if (query.data && query.data.status !== 'withdrawn' && !isRefusal(query.error)) return children(query.data);
  return (
    <Screen>
      <QueryState query={query}>
        {() => (
          <EmptyState icon={TrayIcon} title="No longer on your list" message="Your practitioner has withdrawn this one.">
            <Button label="See your assignments" onPress={() => goBack('/assignments')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
