import { Group, Stack, Text } from '@mantine/core';
import type { Icon } from '@phosphor-icons/react';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  icon?: Icon;
  title: string;
  detail?: ReactNode;
  badges?: ReactNode;
  /** Its buttons, which drop to a line of their own when there is no room. */
  children?: ReactNode;
}

export function Row({ icon: RowIcon, title, detail, badges, children }: Props): ReactElement {
  return (
    <div className="row" role="group" aria-label={title}>
      <Group wrap="nowrap" gap="sm" flex="1 1 200px" miw={0}>
        {RowIcon && (
          <RowIcon aria-hidden size={22} color="var(--mantine-color-dimmed)" style={{ flex: 'none' }} />
        )}
        <Stack gap={2} miw={0}>
          <Group gap="4px 8px">
            <Text fz={17} fw={500}>
              {title}
            </Text>
            {badges}
          </Group>
          {detail && (
            <Text size="sm" c="dimmed" lineClamp={3}>
              {detail}
            </Text>
          )}
        </Stack>
      </Group>
      {children && (
        <Group gap={4} ml="auto" justify="flex-end">
          {children}
        </Group>
      )}
    </div>
  );
}
