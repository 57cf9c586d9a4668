import type { ReactNode } from 'react';
import { isRefusal } from '@/api/errors';
import { ListGroup } from '@/ui/List';
import { QueryState } from '@/ui/QueryState';
import { Section } from '@/ui/Section';
import { formatDay, localDate } from '@/ui/time';
import { CompletionCard } from './progress/CompletionCard';
import { ClientAnswers } from './progress/ListeningHistory';
import { ListenRow } from './progress/ListenRow';
import { isRated } from './progress/ratings';
import { RatingsChart } from './progress/RatingsChart';
import { useProgress } from './queries';

const LISTENS_SHOWN = 3;

/** For Session Detail: homework, listening and ratings since the last session, or over 30 days before a first. */
export function ListeningSummary({ clientProfileId, since }: { clientProfileId: string; since: string | null }): ReactNode {
  const query = useProgress(clientProfileId, since ? { from: localDate(since) } : {});
  const { data, error } = query;
  // A client who has moved to a colleague takes their homework with them.
  if (isRefusal(error) || (data && data.completion.counted + data.listens.length + data.answers.length === 0)) return null;
  return (
    <>
      <Section title="Homework">
        <QueryState query={query}>
          {(progress) => (
            <>
              <CompletionCard progress={progress} period={since ? 'Since the last session' : 'In the last 30 days'} />
              {progress.listens.some(isRated) && <RatingsChart listens={progress.listens} today={progress.today} />}
              {progress.listens.length > 0 && (
                <ListGroup footnote={progress.listens.length > LISTENS_SHOWN ? `The latest of ${progress.listens.length} listens. The client’s profile has them all.` : undefined}>
                  {progress.listens.slice(0, LISTENS_SHOWN).map((listen) => (
                    <ListenRow key={listen.id} listen={listen} when={formatDay(listen.day, progress.today)} />
                  ))}
                </ListGroup>
              )}
            </>
          )}
        </QueryState>
      </Section>
      {data && <ClientAnswers progress={data} />}
    </>
  );
}
