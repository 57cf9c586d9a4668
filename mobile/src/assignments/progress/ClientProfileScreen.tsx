import { isRunning } from '@hypno/contract/assignments/status';
import { router, useLocalSearchParams } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '@/api/identity';
import { refreshTopics } from '@/api/query-client';
import { SuggestSession } from '@/booking/SuggestSession';
import { SessionHistory } from '@/clients/SessionHistory';
import { SubmittedForms } from '@/forms/SubmittedForms';
import { ComingOfAge } from '@/guardians/ComingOfAge';
import { SharedReflections } from '@/reflections/SharedReflections';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { EARLIER_AT_A_TIME, useAssignmentList, useClient, useProgress } from '../queries';
import { AssignedRows } from './AssignedRows';
import { CompletionCard } from './CompletionCard';
import { ListeningHistory } from './ListeningHistory';

const FINISHED_AT_FIRST = 2;

export function ClientProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useIdentity();
  const query = useClient(id);
  const client = query.data;
  const hasMoved = client !== undefined && client.practitionerId !== user.id;
  const isMine = client !== undefined && !hasMoved;

  return (
    <Screen
      title={client?.name ?? 'Client'}
      subtitle={client?.guardianName ? `Guardian: ${client.guardianName}` : client?.email}
      action={
        isMine && (
          <IconButton
            icon={ChatCircleIcon}
            label="Message"
            variant="secondary"
            onPress={() => router.push(`/conversation/${id}`)}
          />
        )
      }
      footer={
        isMine && <Button icon={PlusIcon} label="Assign" onPress={() => router.push(`/assign/${id}`)} />
      }
      onRefresh={() => refreshTopics('assignments', 'clients', 'booking')}
    >
      {isMine && <ComingOfAge clientProfileId={id} />}
      {hasMoved ? (
        <Notice message={`${client.name} now sees ${client.practitionerName}.`} />
      ) : (
        <Homework clientProfileId={id} />
      )}
      {isMine && (
        <>
          <SharedReflections clientProfileId={id} />
          <SubmittedForms clientProfileId={id} />
          <SuggestSession clientProfileId={id} />
        </>
      )}
      {client && <SessionHistory clientProfileId={id} />}
    </Screen>
  );
}

function Homework({ clientProfileId }: { clientProfileId: string }): ReactNode {
  // Null until more is asked for; then how many to fetch from before the last 30 days.
  const [earlier, setEarlier] = useState<number | null>(null);
  const list = useAssignmentList(clientProfileId, earlier ?? 0);
  const progress = useProgress(clientProfileId).data;

  return (
    <QueryState query={list}>
      {({ assignments, today, hasEarlier }) => {
        if (assignments.length === 0 && !hasEarlier) {
          return (
            <EmptyState
              icon={HeadphonesIcon}
              title="Nothing assigned yet"
              message="Assign a recording or an activity, and you will see here how it goes between sessions."
            />
          );
        }
        const finished = assignments.filter((assignment) => !isRunning(assignment));
        const shown = earlier === null ? finished.slice(0, FINISHED_AT_FIRST) : finished;
        return (
          <>
            {progress && <CompletionCard progress={progress} period="In the last 30 days" />}
            <ListGroup title="Assignments">
              <AssignedRows assignments={[...assignments.filter(isRunning), ...shown]} today={today} />
              {(hasEarlier || shown.length < finished.length) && (
                <Row
                  title="Show earlier"
                  tone="accent"
                  trailing={null}
                  onPress={() => setEarlier((earlier ?? 0) + EARLIER_AT_A_TIME)}
                />
              )}
            </ListGroup>
            <ListeningHistory clientProfileId={clientProfileId} today={today} />
          </>
        );
      }}
    </QueryState>
  );
}
