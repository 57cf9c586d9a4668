import type { Booking } from '@hypno/contract/booking/schemas';
import { balanceDueAt } from '@hypno/contract/booking/terms';
import { formatMoney } from '@hypno/contract/payments/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOnline } from '@/api/connection';
import { useIdentity } from '@/api/identity';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { useTimeLabels } from '@/ui/use-time-labels';
import { Amount } from './Amount';

export function Bill({ booking }: { booking: Booking }): ReactNode {
  const { role } = useIdentity();
  const labels = useTimeLabels();
  const online = useOnline();
  if (booking.priceMinor === 0) return null;

  const due = booking.balanceDue ? 'Due now' : `Due ${labels.day(balanceDueAt(booking.start))}`;
  const lines: [string, number][] = [
    ['Price', booking.priceMinor],
    [booking.simulated ? 'Paid as a test' : 'Paid', booking.paidMinor],
    ['Sent, not yet received', booking.claimedMinor],
    [booking.refundPending ? 'To be refunded' : 'Refunded', booking.refundMinor],
    [due.replace(/To(day|morrow)/, (day) => day.toLowerCase()), booking.balanceMinor],
  ];
  return (
    <Section title="Payment" footnote={booking.simulated ? 'No money moves in a test payment.' : undefined}>
      <Card>
        {lines.map(
          ([label, amountMinor]) =>
            amountMinor > 0 && (
              <Amount key={label} label={label} value={formatMoney(amountMinor, booking.currency)} />
            ),
        )}
        {booking.packageCreditId !== null && <Amount label="Paid with" value="1 credit" />}
        {role === 'client' && booking.balanceMinor > 0 && (
          <Button
            small
            variant={booking.balanceDue ? 'primary' : 'secondary'}
            label={`Pay ${formatMoney(booking.balanceMinor, booking.currency)} balance`}
            disabled={!online}
            onPress={() => router.replace(`/pay?bookingId=${booking.id}&kind=balance`)}
          />
        )}
      </Card>
    </Section>
  );
}
