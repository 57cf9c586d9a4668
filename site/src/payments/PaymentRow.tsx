import { formatMoney } from '@hypno/contract/payments/money';
import type { Payment } from '@hypno/contract/payments/schemas';
import { type PaymentStanding, standingOf } from '@hypno/contract/practices/payment-standing';
import { Badge, Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { http } from '../api/client';
import { ANNOUNCE_ERROR } from '../api/query-client';
import { useStaff } from '../api/use-staff';
import { confirmFirst } from '../ui/dialogs';
import { Row } from '../ui/Row';
import type { Tone } from '../ui/theme';
import { timeIn } from '../ui/wording';

const tones: Partial<Record<PaymentStanding, Tone>> = {
  'To check': 'caution',
  'Refund to send': 'caution',
  Received: 'good',
  'Refund sent': 'info',
};

const kindNames: Record<Payment['kind'], string> = {
  deposit: 'Deposit',
  full: 'Full price',
  balance: 'Balance',
  package: 'Package',
  refund: 'Refund',
};

export function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { id, clientName, kind, description, providerRef } = payment;
  const when = timeIn(useStaff().practice.timezone, payment.claimedAt ?? payment.createdAt);
  const amount = formatMoney(payment.amountMinor, payment.currency);
  const standing = standingOf(payment);
  const settle = useMutation({
    ...ANNOUNCE_ERROR,
    mutationFn: (outcome: 'received' | 'decline' | 'refund-sent') =>
      http.POST(`/payments/{id}/${outcome}`, { params: { path: { id } } }),
  });

  const receive = (): void =>
    confirmFirst({
      title: `Has ${amount} arrived?`,
      text: `Look for the reference ${providerRef} from ${clientName}. This cannot be undone.`,
      action: 'It has arrived',
      run: () => settle.mutate('received'),
    });
  const decline = (): void =>
    confirmFirst({
      title: `Decline ${amount}?`,
      text: `Do this if the money from ${clientName} never arrived. A session that it confirmed is cancelled, and a package is not granted.`,
      action: 'Decline payment',
      danger: true,
      run: () => settle.mutate('decline'),
    });
  const sendRefund = (): void =>
    confirmFirst({
      title: `Have you sent ${amount}?`,
      text: `Send it to ${clientName} yourself first, the way that they paid you. This only records it, and cannot be undone.`,
      action: 'I have sent it',
      run: () => settle.mutate('refund-sent'),
    });

  return (
    <Row
      title={`${clientName} · ${amount}`}
      detail={`${kindNames[kind]} · ${description} · ${providerRef} · ${when}`}
      badges={<Badge color={tones[standing] ?? 'quiet'}>{standing}</Badge>}
    >
      {standing === 'To check' && (
        <>
          <Button variant="subtle" color="quiet" onClick={decline}>
            Decline
          </Button>
          <Button variant="light" onClick={receive}>
            Mark received
          </Button>
        </>
      )}
      {standing === 'Refund to send' && (
        <Button variant="light" onClick={sendRefund}>
          Mark sent
        </Button>
      )}
    </Row>
  );
}
