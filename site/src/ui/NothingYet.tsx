import { Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  icon: Icon;
  title: string;
  text: string;
  /** The next step. */
  children?: ReactNode;
}

export function NothingYet({ icon: Picture, title, text, children }: Props): ReactElement {
  return (
    <Stack className="card" align="center" ta="center" gap="xs" px="lg" py={48}>
      <ThemeIcon variant="light" size={56} radius="xl" mb={4}>
        <Picture aria-hidden size={28} />
      </ThemeIcon>
      <Title order={2}>{title}</Title>
      <Text c="dimmed" maw={440}>
        {text}
      </Text>
      {children && (
        <Group justify="center" gap="xs" mt="xs">
          {children}
        </Group>
      )}
    </Stack>
  );
}
