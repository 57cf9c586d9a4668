import type { Booking } from '@hypno/contract/booking/schemas';
import { MINUTE } from '@hypno/contract/time';
import { router } from 'expo-router';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { SignatureIcon } from 'phosphor-react-native/src/icons/Signature';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '@/api/client';
import { useNow } from '@/api/clock';
import { useChosenProfile, useIdentity } from '@/api/identity';
import { TodaysAssignments } from '@/assignments/TodaysAssignments';
import { HomePrompts } from '@/booking/HomePrompts';
import { counted } from '@/booking/wording';
import { JoinButton } from '@/call/JoinButton';
import { useUnreadCount } from '@/messages/use-unread-count';
import { AccountPrompts } from '@/settings/AccountPrompts';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Badge } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup, Row } from '@/ui/List';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { tint } from '@/ui/theme';
import { CountdownCard } from './CountdownCard';
import { countdownTo } from './standing';
import { nextSession } from './timeline';

// A few, as the first may be an unpaid hold, or may end while the device is offline.
const SESSIONS_KEPT = 4;

function greeting(now: string): string {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen(): ReactNode {
  const { practice } = useIdentity();
  const profile = useChosenProfile();
  const now = useNow(MINUTE);
  const unread = useUnreadCount();
  const query = api.useQuery(
    'get',
    '/bookings',
    { params: { query: { clientProfileId: profile.id, when: 'upcoming', limit: SESSIONS_KEPT } } },
    { meta: { topics: ['booking', 'payments', 'forms'] } },
  );

  return (
    <Screen title={greeting(now)} subtitle={practice.name} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ bookings }) => {
          const next = nextSession(bookings, now);
          return next ? (
            <UpcomingCard booking={next} />
          ) : (
            <NothingBooked practitionerName={profile.practitionerName} />
          );
        }}
      </QueryState>
      <HomePrompts />
      <AccountPrompts />
      <TodaysAssignments />
      <ListGroup title="Between sessions">
        <Row
          icon={ChatCircleIcon}
          title={unread > 0 ? counted(unread, 'unread message') : `Message ${profile.practitionerName}`}
          tone={unread > 0 ? 'accent' : undefined}
          onPress={() => router.navigate('/messages')}
        />
        <Row
          icon={NotePencilIcon}
          title="Reflections"
          detail="Private unless you share them"
          onPress={() => router.push('/reflections')}
        />
      </ListGroup>
    </Screen>
  );
}

function UpcomingCard({ booking }: { booking: Booking }): ReactNode {
  const now = useNow();
  const { hasGuardian, name } = useChosenProfile();
  const { id, status, formsDue } = booking;
  const [form] = formsDue;
  const under: Partial<Record<Booking['status'], string>> = {
    in_waiting: 'Ready to begin',
    in_progress: 'In progress',
  };
  return (
    <CountdownCard
      caption={hasGuardian ? `Next session for ${name}` : 'Your next session'}
      headline={{ label: under[status] ?? countdownTo(booking.start, now), tone: 'accent' }}
      session={booking}
      name={booking.practitionerName}
      detail={booking.serviceName}
      onOpen={() => router.push(`/booking/${id}`)}
    >
      {form && (
        <View className="overflow-hidden rounded-xl" style={{ backgroundColor: tint('warning') }}>
          <Row
            icon={SignatureIcon}
            tone="warning"
            title={`${counted(formsDue.length, 'form')} to fill in first`}
            detail={form.title}
            trailing={<Badge count={formsDue.length} />}
            onPress={() => router.push(`/forms/${form.id}?bookingId=${id}`)}
          />
        </View>
      )}
      <JoinButton booking={booking} />
    </CountdownCard>
  );
}

function NothingBooked({ practitionerName }: { practitionerName: string }): ReactNode {
  return (
    <Card className="py-0">
      <EmptyState
        icon={CalendarPlusIcon}
        title="No sessions booked"
        message={`When you are ready, choose a time with ${practitionerName}.`}
      >
        <Button label="Book a session" onPress={() => router.push('/book')} />
      </EmptyState>
    </Card>
  );
}
