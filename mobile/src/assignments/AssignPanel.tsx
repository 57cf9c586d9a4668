import { isRunning } from '@hypno/contract/assignments/status';
import { router } from 'expo-router';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactNode } from 'react';
import { ListGroup, Row } from '@/ui/List';
import { AssignedRows } from './progress/AssignedRows';
import { useAssignmentList } from './queries';

/** For wrapping up a session: what the client already has, and the way to give more. */
export function AssignPanel({ clientProfileId }: { clientProfileId: string }): ReactNode {
  const list = useAssignmentList(clientProfileId).data;
  return (
    <ListGroup title="Until next time">
      {list && <AssignedRows assignments={list.assignments.filter(isRunning)} today={list.today} />}
      <Row icon={PlusCircleIcon} tone="accent" title="Assign a recording or activity" onPress={() => router.push(`/assign/${clientProfileId}`)} />
    </ListGroup>
  );
}
