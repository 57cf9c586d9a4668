import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const SHOWN_AT_FIRST = 3;

interface AnswerListProps {
  title: string;
  answers: { id: string; caption: string; response: string }[];
}

export function AnswerList({ title, answers }: AnswerListProps): ReactNode {
  const [all, setAll] = useState(false);
  if (answers.length === 0) return null;
  return (
    <Section title={title}>
      {(all ? answers : answers.slice(0, SHOWN_AT_FIRST)).map(({ id, caption, response }) => (
        <Card key={id} className="gap-1">
          <Text variant="small">{caption}</Text>
          <Text selectable>{response}</Text>
        </Card>
      ))}
      {!all && answers.length > SHOWN_AT_FIRST && (
        <Button small variant="ghost" label={`Show all ${answers.length} answers`} onPress={() => setAll(true)} />
      )}
    </Section>
  );
}
