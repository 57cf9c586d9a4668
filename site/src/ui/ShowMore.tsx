import { Button } from '@mantine/core';
import type { ReactElement } from 'react';

interface Props {
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function ShowMore({ query }: Props): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="light"
      mx="auto"
      loading={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    >
      Show more
    </Button>
  );
}
