import { Stack, Text, Title } from '@mantine/core';
import { type ReactElement, type ReactNode, useId } from 'react';

interface Props {
  caption: string;
  /** For fields. Rows bring their own padding. */
  padded?: boolean;
  footnote?: ReactNode;
  children: ReactNode;
}

/** A small caption over a bordered card. */
export function Section({ caption, padded, footnote, children }: Props): ReactElement {
  const captionId = useId();
  return (
    <Stack component="section" aria-labelledby={captionId} gap={8}>
      <Title id={captionId} order={2} fz={13} fw={600} tt="uppercase" lts={0.5} c="dimmed" px="md">
        {caption}
      </Title>
      <Stack className="card" gap={padded ? 'md' : 0} p={padded ? 'md' : 0}>
        {children}
      </Stack>
      {footnote && (
        <Text size="sm" c="dimmed" px="md">
          {footnote}
        </Text>
      )}
    </Stack>
  );
}
