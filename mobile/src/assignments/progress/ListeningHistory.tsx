import { COMPLETION_WINDOW_DAYS } from '@hypno/contract/assignments/completion';
import { shiftDay } from '@hypno/contract/assignments/days';
import type { Progress } from '@hypno/contract/assignments/schemas';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/ui/Button';
import { QueryState } from '@/ui/QueryState';
import { Section } from '@/ui/Section';
import { formatDate, formatDay } from '@/ui/time';
import { AnswerList } from '../AnswerList';
import { useProgress } from '../queries';
import { ListeningCalendar } from './ListeningCalendar';
import { isRated } from './ratings';
import { RatingsChart } from './RatingsChart';

const shortDay = (day: string): string => format(parseISO(day), 'd MMM');

export function ClientAnswers({ progress: { answers, today } }: { progress: Progress }): ReactNode {
  const captioned = answers.map((answer) => ({ ...answer, caption: `${answer.title} · ${formatDay(answer.day, today)}` }));
  return <AnswerList title="Activity answers" answers={captioned} />;
}

/** The calendar, ratings and answers of 30 days, paging back through earlier ones. */
export function ListeningHistory({ clientProfileId, today }: { clientProfileId: string; today: string }): ReactNode {
  const [pagesBack, setPagesBack] = useState(0);
  const to = shiftDay(today, -pagesBack * COMPLETION_WINDOW_DAYS);
  const from = shiftDay(to, 1 - COMPLETION_WINDOW_DAYS);
  const query = useProgress(clientProfileId, pagesBack > 0 ? { to } : {});
  const { data } = query;

  const pager = (
    <View className="-my-2 flex-row">
      <IconButton icon={CaretLeftIcon} label="Earlier 30 days" onPress={() => setPagesBack(pagesBack + 1)} />
      <IconButton icon={CaretRightIcon} label="Later 30 days" disabled={pagesBack === 0} onPress={() => setPagesBack(pagesBack - 1)} />
    </View>
  );
  return (
    <>
      <Section title={`Listening · ${shortDay(from)} – ${to.slice(0, 4) === today.slice(0, 4) ? shortDay(to) : formatDate(to)}`} action={pager}>
        <QueryState query={query}>{(progress) => <ListeningCalendar key={progress.to} progress={progress} />}</QueryState>
      </Section>
      {data?.listens.some(isRated) && (
        <Section title="Before and after">
          <RatingsChart listens={data.listens} today={today} />
        </Section>
      )}
      {data && <ClientAnswers progress={data} />}
    </>
  );
}
