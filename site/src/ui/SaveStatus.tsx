import { Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Autosave } from './use-autosave';

const wording = {
  untouched: ['Changes save themselves', 'dimmed'],
  saving: ['Saving…', 'dimmed'],
  saved: ['Saved', 'good'],
  invalid: ['Not saved: correct the marked field', 'caution'],
  failed: ['Not saved', 'danger'],
} as const;

export function SaveStatus({ state, retry }: Pick<Autosave<never>, 'state' | 'retry'>): ReactElement {
  const [text, color] = wording[state];
  return (
    <Group gap="xs" mih={44}>
      <Text role="status" size="sm" c={color}>
        {text}
      </Text>
      {state === 'failed' && (
        <Button variant="light" onClick={retry}>
          Try again
        </Button>
      )}
    </Group>
  );
}
