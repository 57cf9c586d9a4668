import { answerInWords, answerTo, isSignature } from '@hypno/contract/forms/answers';
import type { FormAnswer, FormSubmission } from '@hypno/contract/forms/submissions';
import type { FormField } from '@hypno/contract/forms/templates';
import { useLocalSearchParams } from 'expo-router';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { useIdentity } from '@/api/identity';
import { Card } from '@/ui/Card';
import { ChoiceChip } from '@/ui/Chip';
import { Notice } from '@/ui/Notice';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { formatDate, formatTime } from '@/ui/time';
import { DocumentPage } from './DocumentPage';
import { SignatureInk } from './SignatureInk';
import { signedBy } from './signed-by';

function GivenAnswer({ field, answer }: { field: FormField; answer: FormAnswer | undefined }): ReactNode {
  if (answer === undefined)
    return <Text tone="muted">{field.type === 'checkbox' ? 'Not ticked' : 'Not answered'}</Text>;
  if (!isSignature(answer)) {
    const words = answerInWords(answer);
    return <Text selectable>{field.type === 'date' && !field.datePart ? formatDate(words) : words}</Text>;
  }
  if ('typedName' in answer) return <Text className="italic">{answer.typedName} (typed)</Text>;
  return (
    <View accessible role="img" aria-label="Drawn signature" className="max-w-72">
      <SignatureInk strokes={answer.strokes} />
    </View>
  );
}

function Answers({
  title,
  fields,
  answers,
}: { title: string } & Pick<FormSubmission, 'fields' | 'answers'>): ReactNode {
  if (fields.length === 0) return null;
  return (
    <Section title={title}>
      <Card className="gap-4">
        {fields.map((field) => (
          <View key={field.key} className="gap-0.5">
            <Text variant="detail">{field.label}</Text>
            <GivenAnswer field={field} answer={answerTo(field, answers)} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

function SignedDocument({ pdfKey, pageCount }: { pdfKey: string; pageCount: number }): ReactNode {
  const [page, setPage] = useState(1);
  return (
    <Section title="The document">
      {pageCount > 1 && (
        <View role="radiogroup" aria-label="Page" className="flex-row flex-wrap gap-2">
          {Array.from({ length: pageCount }, (_, index) => index + 1).map((number) => (
            <ChoiceChip
              key={number}
              label={`Page ${number}`}
              selected={number === page}
              onPress={() => setPage(number)}
            />
          ))}
        </View>
      )}
      <DocumentPage pdfKey={pdfKey} page={page} />
    </Section>
  );
}

function SignedForm({ submission }: { submission: FormSubmission }): ReactNode {
  const { fields, answers, introduction, sourcePdfKey, pageCount, submittedAt, version } = submission;
  const flagged = useIdentity().role === 'practitioner' ? fields.filter((field) => field.flagged) : [];
  return (
    <>
      <Notice
        tone="success"
        icon={SealCheckIcon}
        title={`Submitted by ${signedBy(submission)}`}
        message={`${formatDate(submittedAt)} at ${formatTime(submittedAt)} · Version ${version}`}
      />
      <Answers title="Flagged answers" fields={flagged} answers={answers} />
      {introduction !== '' && <Text selectable>{introduction}</Text>}
      <Answers title="Answers" fields={fields} answers={answers} />
      {sourcePdfKey && <SignedDocument pdfKey={sourcePdfKey} pageCount={pageCount ?? 1} />}
    </>
  );
}

export function SubmissionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = api.useQuery('get', '/form-submissions/{id}', { params: { path: { id } } });
  return (
    <Screen title={query.data?.title ?? 'Form'} subtitle={query.data?.clientName}>
      <QueryState query={query}>{(submission) => <SignedForm submission={submission} />}</QueryState>
    </Screen>
  );
}
