import {
  type CancellationTerms,
  isPastCutoff,
  type PaidWith,
  termsInWords,
} from '@hypno/contract/booking/terms';
import type { ReactNode } from 'react';
import { useNow } from '@/api/clock';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

interface TermsProps {
  terms: CancellationTerms;
  start: string;
  paidWith: PaidWith;
  /** The checkbox that accepts them. */
  children?: ReactNode;
}

export function Terms({ terms, start, paidWith, children }: TermsProps): ReactNode {
  const isLate = isPastCutoff(start, terms, useNow(60_000));
  return (
    <Section title="Cancellation terms">
      <Card className="gap-2">
        <Text variant="detail" tone="foreground">
          {termsInWords(terms, paidWith).join(' ')}
        </Text>
        {isLate && (
          <Text variant="detail" tone="warning">
            {paidWith === 'nothing'
              ? 'This session starts sooner than that, so only the practitioner can move it.'
              : 'This session starts sooner than that, so cancelling would count as late.'}
          </Text>
        )}
      </Card>
      {children}
    </Section>
  );
}
