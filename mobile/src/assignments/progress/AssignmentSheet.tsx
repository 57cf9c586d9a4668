import type { Schedule } from '@hypno/contract/assignments/schedule';
import type { Assignment, AssignmentChange } from '@hypno/contract/assignments/schemas';
import { isRunning } from '@hypno/contract/assignments/status';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { ListGroup, Row } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { NoteField } from '../assign/NoteField';
import { editorProblem, ScheduleEditor } from '../assign/ScheduleEditor';
import { live } from '../queries';
import { describeSchedule, nameDay } from '../wording';
import { HeardParts } from './ListenRow';
import { describeStanding } from './standing';

interface AssignmentSheetProps {
  assignment: Assignment;
  today: string;
  onClose: () => void;
}

interface Draft {
  schedule: Schedule;
  note: string;
}

function Summary({ assignment, today }: Omit<AssignmentSheetProps, 'onClose'>): ReactNode {
  const { repeat, occurrences, durationSec, note, response, startsOn } = assignment;
  const latest = occurrences.findLast(({ heard }) => heard.length > 0);
  return (
    <ListGroup>
      <Row
        title={describeStanding(assignment, today)}
        detail={`${describeSchedule(assignment, today)}. ${repeat ? 'Began' : 'Assigned'} ${nameDay(startsOn, today)}.`}
      />
      {latest && durationSec !== null && (
        <Row title={repeat ? `Last played ${nameDay(latest.day, today)}` : 'Parts heard'}>
          <HeardParts ranges={latest.heard} durationSec={durationSec} />
        </Row>
      )}
      {response !== null && <Row title="Latest answer" detail={response} />}
      {note !== '' && <Row title="Your note" detail={note} />}
    </ListGroup>
  );
}

export function AssignmentSheet({ assignment, today, onClose }: AssignmentSheetProps): ReactNode {
  const { id, title, status, dueDate, repeat, note, startsOn } = assignment;
  const params = { path: { id } };
  const [draft, setDraft] = useState<Draft>();
  const change = api.useMutation('patch', '/assignments/{id}', { ...live, onSuccess: () => setDraft(undefined) });
  const withdraw = api.useMutation('post', '/assignments/{id}/withdraw', { ...live, onSuccess: onClose });
  const send = (body: AssignmentChange): void => change.mutate({ params, body });

  const begunOn = repeat && startsOn < today ? startsOn : undefined;
  const rescheduled = draft !== undefined && JSON.stringify(draft.schedule) !== JSON.stringify({ dueDate, repeat });
  const paused = status === 'paused';

  async function askToWithdraw(): Promise<void> {
    const message = 'It leaves your client’s list and no longer counts towards completion. Past listening stays on the calendar.';
    if (await confirm({ title: `Withdraw “${title}”?`, message, confirmLabel: 'Withdraw', destructive: true }))
      withdraw.mutate({ params });
  }

  async function close(): Promise<void> {
    const edited = draft && draft.note !== note;
    if (!edited || (await confirm({ title: 'Discard your changes?', confirmLabel: 'Discard', destructive: true }))) onClose();
  }

  return (
    <Sheet open onClose={() => void close()} title={title}>
      {draft ? (
        <>
          <ScheduleEditor value={draft.schedule} today={today} begunOn={begunOn} onChange={(schedule) => setDraft({ ...draft, schedule })} />
          <NoteField value={draft.note} onChange={(text) => setDraft({ ...draft, note: text })} />
          <Button
            label="Save changes"
            busy={change.isPending}
            disabled={rescheduled && editorProblem(draft.schedule, today, begunOn) !== null}
            onPress={() => send({ note: draft.note, schedule: rescheduled ? draft.schedule : undefined })}
          />
        </>
      ) : (
        <>
          <Summary assignment={assignment} today={today} />
          {isRunning(assignment) && (
            <ListGroup>
              <Row icon={PencilSimpleIcon} title="Change days or note" onPress={() => setDraft({ schedule: { dueDate, repeat }, note })} />
              <Row
                icon={paused ? PlayIcon : PauseIcon}
                title={paused ? 'Resume' : 'Pause'}
                detail={paused ? 'It is asked for again from today.' : 'Paused days do not count as missed.'}
                trailing={null}
                disabled={change.isPending}
                onPress={() => send({ paused: !paused })}
              />
              <Row icon={XCircleIcon} tone="danger" title="Withdraw" trailing={null} disabled={withdraw.isPending} onPress={() => void askToWithdraw()} />
            </ListGroup>
          )}
        </>
      )}
    </Sheet>
  );
}
