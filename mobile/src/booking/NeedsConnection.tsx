import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { Notice } from '@/ui/Notice';

/** Says why the buttons near it are off. `doing` begins the sentence: "Booking". */
export function NeedsConnection({ doing }: { doing: string }): ReactNode {
  if (useOnline()) return null;
  return <Notice icon={CloudSlashIcon} tone="warning" message={`${doing} needs a connection.`} />;
}
