import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  lead?: string;
  actions?: ReactNode;
  wide?: boolean;
  /** Keeps the heading and its actions in view on a long page. */
  pinned?: boolean;
  children: ReactNode;
}

export function Page({ title, lead, actions, wide, pinned, children }: Props): ReactElement {
  return (
    <Stack gap="xl" maw={wide ? 1400 : 880} mx="auto" pt={{ base: 4, sm: 'lg' }} pb={64}>
      <title>{title}</title>
      <Group
        component="header"
        className={pinned ? 'pinned' : undefined}
        justify="space-between"
        align="flex-start"
      >
        <Stack gap={4} flex="1 1 280px">
          <Title>{title}</Title>
          {lead && <Text c="dimmed">{lead}</Text>}
        </Stack>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
