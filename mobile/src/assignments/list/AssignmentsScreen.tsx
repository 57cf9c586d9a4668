import type { AssignmentList } from '@hypno/contract/assignments/schemas';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { useState, type ReactNode } from 'react';
import { useChosenProfile } from '@/api/identity';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/List';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { DownloadsRow } from '../downloads/DownloadsRow';
import { AfterRating } from '../player/AfterRating';
import { WHAT_IS_SHARED } from '../player/start-listening';
import { EARLIER_AT_A_TIME, useOwnAssignments } from '../queries';
import { agendaOf, encouragement } from './agenda';
import { AgendaRow } from './AgendaRow';
import { ReminderRows } from './ReminderRows';
import { UnsentWork } from './UnsentWork';

const SECTIONS = [
  ['today', 'Today'],
  ['upcoming', 'Upcoming'],
  ['done', 'Done'],
] as const;

export function AssignmentsScreen(): ReactNode {
  const { id } = useChosenProfile();
  return <ProfileAssignments key={id} />;
}

function isEmpty({ assignments, hasEarlier }: AssignmentList): boolean {
  return !hasEarlier && assignments.every(({ status }) => status === 'withdrawn');
}

function ProfileAssignments(): ReactNode {
  const profile = useChosenProfile();
  const [earlier, setEarlier] = useState(0);
  const query = useOwnAssignments(profile.id, earlier);
  const agenda = query.data && agendaOf(query.data.assignments, query.data.today);
  const subtitle = agenda && query.data && !isEmpty(query.data) ? encouragement(agenda.today) : undefined;

  return (
    <Screen title="Assignments" subtitle={subtitle} onRefresh={query.refetch}>
      <UnsentWork />
      <QueryState query={query}>
        {(list) =>
          isEmpty(list) ? (
            <EmptyState
              icon={HeadphonesIcon}
              title="Nothing here yet"
              message={`When ${profile.practitionerName} gives you a recording or an activity, it will be waiting here.`}
            />
          ) : (
            <>
              <AfterRating assignments={list.assignments} />
              {SECTIONS.map(
                ([section, title]) =>
                  agenda?.[section][0] && (
                    <ListGroup key={section} title={title}>
                      {agenda[section].map((entry) => (
                        <AgendaRow key={entry.assignment.id} entry={entry} />
                      ))}
                    </ListGroup>
                  ),
              )}
              {list.hasEarlier && (
                <Button
                  small
                  variant="ghost"
                  label="Show earlier"
                  onPress={() => setEarlier(earlier + EARLIER_AT_A_TIME)}
                />
              )}
              <ListGroup title="On this device" footnote={WHAT_IS_SHARED}>
                <ReminderRows />
                <DownloadsRow assignments={list.assignments} />
              </ListGroup>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
