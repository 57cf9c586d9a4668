import { Button, Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Problem } from './Problem';

interface Props<Data> {
  query: { data: Data | undefined; error: { message: string } | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return (
      <Stack>
        <Problem error={query.error} />
        <Button variant="light" mx="auto" onClick={() => query.refetch()}>
          Try again
        </Button>
      </Stack>
    );
  }
  return <Skeleton role="progressbar" aria-label="Loading" height={192} radius="lg" />;
}
