import type { Assignment } from '@hypno/contract/assignments/schemas';
import type { ReactNode } from 'react';
import { useIdentity } from '@/api/identity';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function PractitionerNote({ assignment }: { assignment: Assignment }): ReactNode {
  const { profiles } = useIdentity();
  if (!assignment.note) return null;
  const author = profiles.find(({ practitionerId }) => practitionerId === assignment.assignedBy)?.practitionerName;
  return (
    <Card className="gap-1">
      <Text variant="small">From {author ?? 'your practitioner'}</Text>
      <Text variant="detail" tone="foreground">
        {assignment.note}
      </Text>
    </Card>
  );
}
