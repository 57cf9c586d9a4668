import { Progress, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

/** `afterwards` says what the server is doing once it has the whole file. */
export function UploadProgress({
  percent,
  afterwards,
}: {
  percent: number;
  afterwards: string;
}): ReactElement {
  return (
    <Stack gap={6}>
      <Progress aria-label="Upload" value={percent} animated={percent === 100} />
      <Text size="sm" c="dimmed">
        {percent < 100 ? `Uploading, ${percent}%` : afterwards}
      </Text>
    </Stack>
  );
}
