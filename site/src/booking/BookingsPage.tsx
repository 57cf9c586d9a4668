import type { Booking } from '@hypno/contract/booking/schemas';
import { formatMoney } from '@hypno/contract/payments/money';
import { Badge, Button, SegmentedControl, Stack } from '@mantine/core';
import { CalendarBlankIcon } from '@phosphor-icons/react/dist/csr/CalendarBlank';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { api, bodyOf, http } from '../api/client';
import { BY_OFFSET } from '../api/paging';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { useStaff } from '../api/use-staff';
import { ExportForm } from '../practices/ExportForm';
import { confirmFirst, openDialog } from '../ui/dialogs';
import { Loaded } from '../ui/Loaded';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowMenu } from '../ui/RowMenu';
import { Section } from '../ui/Section';
import { ShowMore } from '../ui/ShowMore';
import type { Tone } from '../ui/theme';
import { timeIn } from '../ui/wording';

const statusBadges: Record<Booking['status'], [string, Tone]> = {
  pending_payment: ['Awaiting payment', 'caution'],
  confirmed: ['Confirmed', 'accent'],
  in_waiting: ['In the waiting room', 'info'],
  in_progress: ['In progress', 'info'],
  completed: ['Completed', 'good'],
  cancelled: ['Cancelled', 'quiet'],
  no_show: ['No-show', 'danger'],
};

function moneyInWords({ packageCreditId, priceMinor, paidMinor, simulated, currency }: Booking): string {
  if (packageCreditId) return 'Package credit';
  if (priceMinor === 0) return 'Free';
  const share = `${formatMoney(paidMinor, currency)} of ${formatMoney(priceMinor, currency)}`;
  return simulated ? `${share} in test payments` : `${share} received`;
}

function BookingRow({ booking }: { booking: Booking }): ReactElement {
  const { id, clientName, serviceName, practitionerName, status, currency } = booking;
  const when = timeIn(useStaff().practice.timezone, booking.start);
  const params = { path: { id } };
  const cancellation = api.useMutation('post', '/bookings/{id}/cancel', ANNOUNCE_ERROR);
  const preview = useMutation({
    ...ANNOUNCE_ERROR,
    mutationFn: () => bodyOf(http.GET('/bookings/{id}/cancellation', { params })),
    onSuccess: (body) => {
      const refund = body.refundMinor
        ? `They are owed a refund of ${formatMoney(body.refundMinor, currency)}.`
        : '';
      confirmFirst({
        title: 'Cancel this session?',
        text: `${clientName}, ${when}. ${body.creditRestored ? 'They get their credit back.' : refund}`,
        action: 'Cancel session',
        wayOut: 'Keep it',
        danger: true,
        run: () => cancellation.mutate({ params, body }),
      });
    },
  });

  const [label, tone] = statusBadges[status];
  return (
    <Row
      title={clientName}
      detail={`${when} · ${serviceName} with ${practitionerName} · ${moneyInWords(booking)}`}
      badges={
        <>
          <Badge color={tone}>{label}</Badge>
          {booking.claimedMinor > 0 && <Badge color="caution">Payment to check</Badge>}
          {booking.balanceDue && <Badge color="caution">Balance due</Badge>}
          {status === 'confirmed' && booking.formsDue.length > 0 && <Badge color="quiet">Forms due</Badge>}
        </>
      }
    >
      {status === 'confirmed' && (
        <RowMenu
          name={`${clientName}, ${when}`}
          actions={[{ label: 'Cancel session', run: () => preview.mutate(), danger: true }]}
        />
      )}
    </Row>
  );
}

export function BookingsPage(): ReactElement {
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const list = api.useInfiniteQuery('get', '/bookings', { params: { query: { when } } }, BY_OFFSET);
  return (
    <Page
      title="Bookings"
      lead="Every practitioner's sessions, in practice time."
      actions={
        <Button
          variant="light"
          onClick={() => openDialog('Export bookings', <ExportForm table="bookings" />)}
        >
          Export
        </Button>
      }
    >
      <Stack gap="lg">
        <SegmentedControl
          aria-label="Which bookings"
          size="md"
          radius="xl"
          w="fit-content"
          color="accent"
          value={when}
          onChange={setWhen}
          data={[
            { value: 'upcoming', label: 'Upcoming' },
            { value: 'past', label: 'Past' },
          ]}
        />
        <Loaded query={list}>
          {({ pages }) =>
            pages[0]?.bookings.length ? (
              <Section caption={`${when} sessions`}>
                {pages
                  .flatMap((page) => page.bookings)
                  .map((booking) => (
                    <BookingRow key={booking.id} booking={booking} />
                  ))}
              </Section>
            ) : (
              <NothingYet
                icon={CalendarBlankIcon}
                title={`No ${when} sessions`}
                text="Clients book in the app, once there is a service, working hours and an invitation."
              />
            )
          }
        </Loaded>
        <ShowMore query={list} />
      </Stack>
    </Page>
  );
}
