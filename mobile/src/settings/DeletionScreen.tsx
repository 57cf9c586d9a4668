import { formatMoney } from '@hypno/contract/payments/money';
import { DELETION_UNDO_DAYS } from '@hypno/contract/settings/limits';
import type { DeletionEffects } from '@hypno/contract/settings/schemas';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { useSignIn } from '@/api/identity';
import { CodeField } from '@/signin/CodeField';
import { Button } from '@/ui/Button';
import { ListGroup, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { QueryState } from '@/ui/QueryState';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { formatDate, formatTime } from '@/ui/time';
import { PendingClosure, useDeletion } from './PendingClosure';

export function DeletionScreen(): ReactNode {
  const deletion = useDeletion();
  const email = useSignIn(({ account }) => account?.identity.user.email ?? '');
  const [asking, setAsking] = useState(false);
  const sendCode = api.useMutation('post', '/auth/code', { onSuccess: () => setAsking(true) });
  const mayAsk = deletion.data && !deletion.data.closesAt && !deletion.data.obstacle;

  return (
    <Screen
      title="Request data deletion"
      footer={
        mayAsk && (
          <Button
            label="Email me a code to confirm"
            variant="dangerSoft"
            busy={sendCode.isPending}
            onPress={() => sendCode.mutate({ body: { email } })}
          />
        )
      }
    >
      <QueryState query={deletion}>
        {({ obstacle, practices }) => (
          <>
            <PendingClosure />
            {obstacle !== null && <Notice message={obstacle} />}
            <ListGroup title="What happens">
              <Row
                title={`You have ${DELETION_UNDO_DAYS} days to change your mind`}
                detail="Nothing is deleted in that time."
              />
              <Row
                title="Then your account closes"
                detail="Reflections that you did not share are erased, and you are signed out everywhere."
              />
              <Row
                title="Each practice erases your records"
                detail="Where the law makes a practice keep them for a time, it keeps them until that date."
              />
            </ListGroup>
            {practices.map((effects, place) => (
              <Effects key={place} {...effects} />
            ))}
          </>
        )}
      </QueryState>
      <Sheet open={asking} onClose={() => setAsking(false)} title="Confirm that it’s you">
        <Confirmation email={email} onDone={() => setAsking(false)} />
      </Sheet>
    </Screen>
  );
}

function Effects({ practiceName, children, bookings, credits, refunds }: DeletionEffects): ReactNode {
  const rows = [
    ...children.map((name) => ({ title: name, detail: 'Your child’s records are part of this request.' })),
    ...bookings.map((start) => ({
      title: `Session on ${formatDate(start)}, ${formatTime(start)}`,
      detail: 'It will be cancelled when your account closes, under its cancellation terms.',
    })),
    ...refunds.map(({ amountMinor, currency }) => ({
      title: `Refund of ${formatMoney(amountMinor, currency)}`,
      detail: 'The practice must send it before it can erase your records.',
    })),
    ...(credits > 0
      ? [
          {
            title: credits === 1 ? '1 unused credit' : `${credits} unused credits`,
            detail: 'Credits end with your account. Ask the practice about them first.',
          },
        ]
      : []),
  ];
  return (
    <ListGroup title={`At ${practiceName}`}>
      {rows.length === 0 && <Row title="No sessions, credits or refunds are affected" />}
      {rows.map((row, place) => (
        <Row key={place} {...row} />
      ))}
    </ListGroup>
  );
}

function Confirmation({ email, onDone }: { email: string; onDone: () => void }): ReactNode {
  const [code, setCode] = useState('');
  const ask = api.useMutation('post', '/me/deletion', {
    meta: { topics: ['settings'], inlineError: true },
    onSuccess: onDone,
  });
  const submit = (): void => ask.mutate({ body: { code } });
  return (
    <>
      <Text tone="muted">We sent a code to {email}.</Text>
      <CodeField
        value={code}
        onChange={setCode}
        onSubmit={submit}
        error={ask.error ? errorMessage(ask.error) : undefined}
      />
      <Button label="Request deletion" variant="danger" busy={ask.isPending} onPress={submit} />
    </>
  );
}
