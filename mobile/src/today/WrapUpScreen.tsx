import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { AssignPanel } from '@/assignments/AssignPanel';
import { useBooking } from '@/booking/queries';
import { SuggestSession } from '@/booking/SuggestSession';
import { JoinButton } from '@/call/JoinButton';
import { NoteEditor } from '@/notes/NoteEditor';
import { useNote } from '@/notes/use-note';
import { Button } from '@/ui/Button';
import { goHome } from '@/ui/navigation';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useTimeLabels } from '@/ui/use-time-labels';
import { SameTimeNextWeek } from './SameTimeNextWeek';
import { useSession } from './use-session';

/** Every part saves as it is done and none is required, so Done only leaves. */
export function WrapUpScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSession(id);
  const { dayAndTime } = useTimeLabels();
  const hasNoNote = useNote(id).state === 'empty';
  const waive = api.useMutation('post', '/bookings/{id}/note/waive', {
    meta: { topics: ['notes'] },
    onSuccess: goHome,
  });
  const booking = useBooking(id).data;
  const ended = query.data?.session;

  return (
    <Screen
      title="Wrap up"
      subtitle={ended && `${ended.clientName} · ${dayAndTime(ended.start)}`}
      footer={<Button label="Done" onPress={goHome} />}
    >
      <QueryState query={query}>
        {({ session }) => (
          <>
            <Section title="Private notes">
              <NoteEditor key={id} bookingId={id} />
            </Section>
            <AssignPanel clientProfileId={session.clientProfileId} />
            <View className="gap-2">
              <SuggestSession clientProfileId={session.clientProfileId} />
              {booking && <SameTimeNextWeek booking={booking} />}
            </View>
            {session.status === 'completed' && <JoinButton booking={session} />}
            {hasNoNote && (
              <Button
                small
                variant="ghost"
                label="This session needs no note"
                busy={waive.isPending}
                onPress={() => waive.mutate({ params: { path: { id } } })}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
