import { Center, Image, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

/** The narrow page used outside a practice: signing in, creating one, joining one. */
export function Doorway({
  title,
  lead,
  children,
}: {
  title: string;
  lead?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Center component="main" mih="100dvh" p="md">
      <title>{title}</title>
      <Stack w="100%" maw={420} gap="lg" py="xl">
        <Image src={`${import.meta.env.BASE_URL}icon.svg`} alt="" w={56} h={56} />
        <Stack gap={4}>
          <Title>{title}</Title>
          {lead && <Text c="dimmed">{lead}</Text>}
        </Stack>
        {children}
      </Stack>
    </Center>
  );
}
