import { canJoin, joinState, needsOutcome } from '@hypno/contract/booking/join-window';
import { MINUTE } from '@hypno/contract/time';
import type { DaySession, SessionDetail } from '@hypno/contract/today/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api/clock';
import { ListeningSummary } from '@/assignments/ListeningSummary';
import { JoinButton } from '@/call/JoinButton';
import { SubmittedForms } from '@/forms/SubmittedForms';
import { NoteEditor } from '@/notes/NoteEditor';
import { SharedReflections } from '@/reflections/SharedReflections';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Face } from '@/ui/Face';
import { ListGroup, Row } from '@/ui/List';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useTimeLabels } from '@/ui/use-time-labels';
import { ClientContacts } from './ClientContacts';
import { OutcomeButtons } from './OutcomeButtons';
import { SessionFacts } from './SessionFacts';
import { standingOf } from './standing';
import { useSession } from './use-session';

const LONG_NOTE_CHARACTERS = 320;

export function SessionDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSession(id);
  const now = useNow(MINUTE);
  const booking = query.data?.session;
  const joinable = booking && (canJoin(booking, now) || joinState(booking, now) === 'early');

  return (
    <Screen title="Session" footer={joinable ? <JoinButton booking={booking} /> : undefined}>
      <QueryState query={query}>
        {({ session, client, lastNote }) => (
          <>
            <Summary session={session} now={now} />
            {lastNote && <LastNote note={lastNote} />}
            <Section title="Private notes">
              <NoteEditor key={id} bookingId={id} />
            </Section>
            <SubmittedForms clientProfileId={session.clientProfileId} />
            <SharedReflections clientProfileId={session.clientProfileId} />
            <ListeningSummary clientProfileId={session.clientProfileId} since={session.previousStart} />
            {client && <ClientContacts client={client} bookingId={id} />}
            <ListGroup>
              <Row
                icon={ReceiptIcon}
                title="Booking and payment"
                detail={session.status === 'confirmed' ? 'Move or cancel this session' : undefined}
                onPress={() => router.push(`/booking/${id}`)}
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Summary({ session, now }: { session: DaySession; now: string }): ReactNode {
  const { dayAndTime } = useTimeLabels();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Face name={session.clientName} size={56} />
        <View className="flex-1">
          <Text variant="heading">{session.clientName}</Text>
          {session.guardianName && <Text variant="detail">With {session.guardianName}, guardian</Text>}
          <Text variant="detail">{session.serviceName}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text className="shrink">{dayAndTime(session.start)}</Text>
        <Chip {...standingOf(session, now)} />
      </View>
      <SessionFacts session={session} />
      {needsOutcome(session, now) && <Text variant="label">What happened with this session?</Text>}
      <OutcomeButtons session={session} now={now} />
      {session.status === 'completed' && <JoinButton booking={session} />}
    </Card>
  );
}

function LastNote({ note }: { note: NonNullable<SessionDetail['lastNote']> }): ReactNode {
  const { day } = useTimeLabels();
  const [whole, setWhole] = useState(note.body.length <= LONG_NOTE_CHARACTERS);
  return (
    <Section title={`Your last note · ${day(note.start)}`}>
      <Card className="gap-1">
        <Text selectable numberOfLines={whole ? undefined : 6}>
          {note.body}
        </Text>
        {!whole && (
          <Button
            small
            variant="ghost"
            label="Read all"
            className="-mb-2 self-start px-0"
            onPress={() => setWhole(true)}
          />
        )}
      </Card>
    </Section>
  );
}
