import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={CompassIcon}
        title="There is nothing here"
        message="The link may be old, or for another practice’s app."
      >
        <Button label="Go to the start" onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
