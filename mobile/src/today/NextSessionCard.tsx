import { canMarkNoShow } from '@hypno/contract/booking/join-window';
import type { DaySession } from '@hypno/contract/today/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/api/clock';
import { JoinButton } from '@/call/JoinButton';
import { CountdownCard } from './CountdownCard';
import { NoShowButton } from './OutcomeButtons';
import { SessionFacts } from './SessionFacts';
import { headlineOf, standingOf } from './standing';

export function NextSessionCard({ session }: { session: DaySession }): ReactNode {
  const now = useNow();
  const { label } = standingOf(session, now);
  return (
    <CountdownCard
      caption={{ Confirmed: 'Next session', Waiting: 'In your waiting room' }[label] ?? label}
      headline={headlineOf(session, now)}
      session={session}
      name={session.clientName}
      detail={
        session.guardianName ? `${session.serviceName} · with ${session.guardianName}` : session.serviceName
      }
      onOpen={() => router.push(`/session/${session.id}`)}
    >
      <SessionFacts session={session} />
      <JoinButton booking={session} />
      {canMarkNoShow(session, now) && <NoShowButton session={session} />}
    </CountdownCard>
  );
}
