import { useState, type ReactNode } from 'react';
import { useNow } from '@/api/clock';
import { ChoiceRow, ListGroup } from '@/ui/List';
import { useCredits } from './queries';
import { type WayToPay, waysToPay } from './ways-to-pay';
import { totalCredits } from './wording';

interface Choice {
  ways: WayToPay[];
  /** Undefined for a free session. */
  way: WayToPay | undefined;
  choose: (kind: WayToPay['kind']) => void;
}

export function usePaymentChoice(
  session: Parameters<typeof waysToPay>[0] & { clientProfileId: string },
): Choice {
  const credits = totalCredits(useCredits(session.clientProfileId).data);
  const ways = waysToPay(session, credits, useNow(60_000));
  const [kind, choose] = useState<WayToPay['kind']>();
  return { ways, way: ways.find((way) => way.kind === kind) ?? ways[0], choose };
}

export function PaymentChoice({ ways, way, choose }: Choice): ReactNode {
  if (ways.length < 2) return null;
  return (
    <ListGroup title="How to pay">
      {ways.map(({ kind, title, detail }) => (
        <ChoiceRow
          key={kind}
          title={title}
          detail={detail}
          selected={kind === way?.kind}
          onPress={() => choose(kind)}
        />
      ))}
    </ListGroup>
  );
}
