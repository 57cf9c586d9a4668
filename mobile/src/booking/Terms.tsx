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
        {termsInWords(terms, paidWith).map((sentence) => (
          <Text key={sentence} variant="detail" tone="foreground">
            {sentence}
          </Text>
        ))}
        {isLate && (
          <Text variant="detail" tone="warning">
            {paidWith === 'nothing'
              ? 'This session is soon, so only the practitioner can move it.'
              : 'This session is soon, so cancelling it would already count as late.'}
          </Text>
        )}
      </Card>
      {children}
    </Section>
  );
}
