import { router } from 'expo-router';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { errorMessage, isRefusal } from '@/api/errors';
import { useIdentity } from '@/api/identity';
import { byOffset } from '@/api/offset-pages';
import { ListGroup, Row } from '@/ui/List';
import { Loading } from '@/ui/QueryState';
import { Text } from '@/ui/Text';
import { colors, tint } from '@/ui/theme';
import { formatDate } from '@/ui/time';
import { signedBy } from './signed-by';

function FlaggedAnswer({ label, answer }: { label: string; answer: string }): ReactNode {
  return (
    <View className="mt-1.5 flex-row gap-2 rounded-xl p-3" style={{ backgroundColor: tint('warning') }}>
      <FlagIcon size={16} color={colors.warning} weight="fill" />
      <View className="flex-1 gap-0.5">
        <Text variant="small" tone="warning" className="font-semibold">
          {label}
        </Text>
        <Text variant="detail" tone="foreground" numberOfLines={6}>
          {answer}
        </Text>
      </View>
    </View>
  );
}

/** A client's submitted forms. A practitioner also sees the answers that the practice has flagged. */
export function SubmittedForms({ clientProfileId }: { clientProfileId: string }): ReactNode {
  const { role } = useIdentity();
  const query = api.useInfiniteQuery(
    'get',
    '/clients/{id}/form-submissions',
    { params: { path: { id: clientProfileId } } },
    { ...byOffset, meta: { topics: ['forms', 'clients'] } },
  );
  const submissions = isRefusal(query.error)
    ? undefined
    : query.data?.pages.flatMap((page) => page.submissions);

  return (
    <ListGroup title="Submitted forms">
      {!submissions &&
        (query.error ? (
          <Row tone="muted" title={errorMessage(query.error)} onPress={() => void query.refetch()} />
        ) : (
          <Loading />
        ))}
      {submissions?.length === 0 && <Row tone="muted" title="None yet" />}
      {submissions?.map((submission, index) => {
        const isLatest =
          submissions.findIndex(({ templateId }) => templateId === submission.templateId) === index;
        return (
          <Row
            key={submission.id}
            title={submission.title}
            detail={`${formatDate(submission.submittedAt)} · ${signedBy(submission)}`}
            onPress={() => router.push(`/submission/${submission.id}`)}
          >
            {role === 'practitioner' &&
              isLatest &&
              submission.flaggedAnswers.map((flagged, place) => <FlaggedAnswer key={place} {...flagged} />)}
          </Row>
        );
      })}
      {submissions && query.hasNextPage && (
        <Row
          tone="accent"
          title="Show earlier forms"
          trailing={null}
          disabled={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </ListGroup>
  );
}
