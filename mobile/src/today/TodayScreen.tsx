import { HOUR, MINUTE, msBetween, type Day, type Instant } from '@hypno/contract/time';
import type { PractitionerDay } from '@hypno/contract/today/schemas';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { counted } from '@/booking/wording';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { formatDay, localDate } from '@/ui/time';
import { useTimeLabels } from '@/ui/use-time-labels';
import { daysAfter } from './calendar-days';
import { DayTimeline } from './DayTimeline';
import { needsOf } from './needs';
import { NeedsYou } from './NeedsYou';
import { NextSessionCard } from './NextSessionCard';
import { nextSession } from './timeline';
import { useDay } from './use-day';
import { WeekStrip } from './WeekStrip';

export function TodayScreen(): ReactNode {
  const now = useNow(MINUTE);
  const today = localDate(now);
  // Null follows the clock, and so rolls over at midnight.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const day = chosenDay ?? today;
  const choose = (wanted: Day): void => setChosenDay(wanted === today ? null : wanted);

  const query = useDay(day);
  // Once today's sessions are over, tomorrow is fetched too, so that it is there if she wakes up offline.
  useDay(daysAfter(today, 1), day === today && !!query.data && !nextSession(query.data.sessions, now));

  // The strip keeps its marks while another day loads.
  const [weekStarts, setWeekStarts] = useState(query.data?.weekStarts ?? []);
  if (query.data && query.data.weekStarts !== weekStarts) setWeekStarts(query.data.weekStarts);

  const count = query.data?.sessions.filter(({ status }) => status !== 'cancelled').length ?? 0;
  const isNear = [daysAfter(today, -1), today, daysAfter(today, 1)].includes(day);
  const date = format(parseISO(day), isNear ? 'EEE d MMMM' : 'd MMMM yyyy');

  return (
    <Screen
      title={isNear ? formatDay(day, now) : format(parseISO(day), 'EEEE')}
      subtitle={count > 0 ? `${date} · ${counted(count, 'session')}` : date}
      onRefresh={query.refetch}
      action={
        <View className="flex-row">
          <IconButton icon={CaretLeftIcon} label="Previous week" onPress={() => choose(daysAfter(day, -7))} />
          <IconButton icon={CaretRightIcon} label="Next week" onPress={() => choose(daysAfter(day, 7))} />
        </View>
      }
    >
      <View className="-mb-2">
        <WeekStrip day={day} today={today} starts={weekStarts} onChoose={choose} />
        {day !== today && (
          <Button
            small
            variant="ghost"
            label="Back to today"
            className="self-center"
            onPress={() => choose(today)}
          />
        )}
      </View>
      <QueryState query={query}>
        {(data) => <DayView day={data} now={now} isToday={day === today} />}
      </QueryState>
    </Screen>
  );
}

function DayView({ day, now, isToday }: { day: PractitionerDay; now: Instant; isToday: boolean }): ReactNode {
  const { dayAndTime } = useTimeLabels();
  const { sessions, following } = day;
  // Late in the evening, a session just past midnight is still the next one.
  const soonAfter = following && msBetween(now, following.start) < HOUR ? [following] : [];
  const next = isToday ? nextSession([...sessions, ...soonAfter], now) : null;
  const afterwards = following
    ? `Next: ${following.clientName}. ${dayAndTime(following.start)}.`
    : 'Nothing further is booked.';
  const needs = isToday && <NeedsYou needs={needsOf(day, now)} folded={next !== null} />;

  if (sessions.length === 0 && !next) {
    return (
      <>
        <EmptyState
          icon={CalendarBlankIcon}
          title={isToday ? 'No sessions today' : 'No sessions'}
          message={afterwards}
        >
          {isToday && !following && (
            <Button
              label="Go to your clients"
              variant="secondary"
              onPress={() => router.navigate('/clients')}
            />
          )}
        </EmptyState>
        {needs}
      </>
    );
  }
  return (
    <>
      {next && <NextSessionCard key={next.id} session={next} />}
      {isToday && !next && (
        <Notice tone="success" icon={CheckCircleIcon} title="No more sessions today" message={afterwards} />
      )}
      {needs}
      {sessions.length > 0 && (
        <Section title="Schedule">
          <DayTimeline sessions={sessions} now={now} isToday={isToday} />
        </Section>
      )}
    </>
  );
}
