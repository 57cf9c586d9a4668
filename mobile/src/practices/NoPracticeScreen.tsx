import type { Identity } from '@hypno/contract/signin/schemas';
import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';
import { PracticeChoices } from './PracticeChoices';

export function NoPracticeScreen({ identity }: { identity: Identity }): ReactNode {
  return (
    <Screen title="Join your practice" onBack={false}>
      {identity.practices.length > 0 && <PracticeChoices identity={identity} />}
    </Screen>
  );
}
