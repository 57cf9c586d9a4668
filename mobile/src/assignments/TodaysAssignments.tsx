import type { ReactNode } from 'react';
import { useChosenProfile } from '@/api/identity';
import { ListGroup } from '@/ui/List';
import { agendaOf, encouragement } from './list/agenda';
import { AgendaRow } from './list/AgendaRow';
import { AfterRating } from './player/AfterRating';
import { useOwnAssignments } from './queries';

/** For Home: today's assignments, or else the next one. With none at all it draws nothing. */
export function TodaysAssignments(): ReactNode {
  const list = useOwnAssignments(useChosenProfile().id).data;
  if (!list) return null;
  const { today, upcoming } = agendaOf(list.assignments, list.today);
  const entries = today.length > 0 ? today : upcoming.slice(0, 1);
  return (
    <>
      <AfterRating assignments={list.assignments} />
      {entries.length > 0 && (
        <ListGroup
          title={today.length > 0 ? 'Today’s assignments' : 'Next assignment'}
          footnote={encouragement(today)}
        >
          {entries.map((entry) => (
            <AgendaRow key={entry.assignment.id} entry={entry} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
