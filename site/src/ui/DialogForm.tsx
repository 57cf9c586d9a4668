import { Button, Group, Stack } from '@mantine/core';
import type { ReactElement, ReactNode, SubmitEventHandler } from 'react';
import { closeDialog, holdDialogOpen } from './dialogs';
import { Problem } from './Problem';

interface Props {
  action: string;
  onSubmit: SubmitEventHandler<HTMLFormElement>;
  request: { isPending: boolean; error: { message: string } | null };
  children: ReactNode;
}

export function DialogForm({ action, onSubmit, request, children }: Props): ReactElement {
  return (
    <form noValidate onSubmit={onSubmit} onChange={holdDialogOpen}>
      <Stack>
        {children}
        <Problem error={request.error} />
        <Group justify="flex-end" gap="xs" mt="xs">
          <Button variant="subtle" color="quiet" onClick={closeDialog}>
            Cancel
          </Button>
          <Button type="submit" loading={request.isPending}>
            {action}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
