import { Alert } from '@mantine/core';
import { WarningCircleIcon } from '@phosphor-icons/react/dist/csr/WarningCircle';
import type { ReactElement } from 'react';

export function Problem({ error }: { error: { message: string } | null }): ReactElement | null {
  if (!error) return null;
  return (
    <Alert color="danger" icon={<WarningCircleIcon aria-hidden size={20} />}>
      {error.message}
    </Alert>
  );
}
