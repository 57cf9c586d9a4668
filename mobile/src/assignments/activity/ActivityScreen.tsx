import type { Assignment } from '@hypno/contract/assignments/schemas';
import { occurrenceOn } from '@hypno/contract/assignments/status';
import { LONG_TEXT_CHARACTERS } from '@hypno/contract/limits';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { serverNow } from '@/api/clock';
import { personStore } from '@/api/person-store';
import { newId } from '@/device/ids';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { formatDay } from '@/ui/time';
import { AnswerList } from '../AnswerList';
import { answerWrites, deviceUtcOffsetMin } from '../device-work';
import { OwnAssignment } from '../OwnAssignment';
import { PractitionerNote } from '../PractitionerNote';
import { live, useListeningDay } from '../queries';
import { describeSchedule } from '../wording';

/** By assignment. */
const useDrafts = personStore<Record<string, string | undefined>>('activity-drafts', {});

export function ActivityScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OwnAssignment id={id}>
      {(assignment) =>
        assignment.kind === 'activity' ? <Activity key={id} assignment={assignment} /> : <Redirect href={`/player/${id}`} />
      }
    </OwnAssignment>
  );
}

function Activity({ assignment }: { assignment: Assignment }): ReactNode {
  const { id } = assignment;
  const today = useListeningDay();
  const draft = useDrafts((drafts) => drafts[id] ?? '');
  const [error, setError] = useState<string>();
  const [addingMore, setAddingMore] = useState(false);
  const sent = api.useQuery('get', '/assignments/{id}/answers', { params: { path: { id } } }, live).data?.answers ?? [];
  const unsent = answerWrites
    .usePending()
    .filter(({ payload }) => payload.assignmentId === id && !sent.some((answer) => answer.id === payload.id));

  // A draft stays in view even if another device has answered meanwhile.
  const writing = addingMore || draft !== '' || !occurrenceOn(assignment, today)?.completedAt;

  async function submit(): Promise<void> {
    const response = draft.trim();
    if (!response) return setError('Write a few words first.');
    if (response.length > LONG_TEXT_CHARACTERS) return setError('Use at most 50,000 characters.');
    const answeredAt = serverNow();
    const answer = { id: newId(), assignmentId: id, answeredAt, utcOffsetMin: deviceUtcOffsetMin(answeredAt), response };
    const stored = answerWrites.enqueue(answer, { key: answer.id });
    useDrafts.setState({ [id]: undefined });
    setAddingMore(false);
    await stored;
  }

  const footer = writing ? (
    <Button label="Submit" onPress={() => void submit()} />
  ) : (
    <>
      <Button label="Back to assignments" onPress={() => goBack('/assignments')} />
      <Button small variant="ghost" label="Add more" onPress={() => setAddingMore(true)} />
    </>
  );
  return (
    <Screen title={assignment.title} subtitle={describeSchedule(assignment, today)} footer={footer}>
      <Text className="px-1 text-lg leading-7">{assignment.prompt}</Text>
      <PractitionerNote assignment={assignment} />
      {writing ? (
        <Field
          multiline
          label="Your answer"
          className="min-h-48"
          value={draft}
          error={error}
          hint={draft ? 'Draft saved on this device. Your practitioner sees it once you submit.' : 'Your practitioner sees it once you submit.'}
          onChangeText={(text) => {
            useDrafts.setState({ [id]: text });
            setError(undefined);
          }}
        />
      ) : (
        <Notice
          tone="success"
          icon={CheckCircleIcon}
          title={assignment.repeat ? 'Done for today' : 'Done'}
          message={unsent.length > 0 ? 'Your answer is saved, and will be sent as soon as it can be.' : 'Your practitioner has your answer.'}
        />
      )}
      <AnswerList
        title="What you wrote"
        answers={[
          ...unsent.reverse().map(({ payload, refusal }) => ({ ...payload, caption: refusal ? `Not sent: ${refusal}` : 'Not sent yet' })),
          ...sent.map((answer) => ({ ...answer, caption: formatDay(answer.day, today) })),
        ]}
      />
    </Screen>
  );
}
