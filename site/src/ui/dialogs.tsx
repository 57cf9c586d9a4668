import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';

let openId = '';

/** For a form. A stray click outside it does not throw away what was typed. */
export function openDialog(title: string, children: ReactNode): void {
  openId = modals.open({ title, children, closeOnClickOutside: false });
}

/** Nor does a stray Escape, once something has been. Cancel still closes it. */
export function holdDialogOpen(): void {
  modals.updateModal({ modalId: openId, closeOnEscape: false });
}

export function closeDialog(): void {
  modals.closeAll();
}

interface Consequence {
  title: string;
  text: string;
  action: string;
  run: () => void;
  danger?: boolean;
  wayOut?: string;
}

export function confirmFirst({ title, text, action, run, danger, wayOut = 'Cancel' }: Consequence): void {
  modals.openConfirmModal({
    title,
    children: <Text>{text}</Text>,
    labels: { confirm: action, cancel: wayOut },
    confirmProps: { color: danger ? 'danger' : 'accent' },
    cancelProps: { variant: 'subtle', color: 'quiet' },
    groupProps: { mt: 'lg', gap: 'xs' },
    onConfirm: run,
  });
}

/** One at a time. A problem stays until it is dismissed or something else is tried. */
export function announce(message: string, tone: 'good' | 'danger' = 'good'): void {
  notifications.clean();
  notifications.show({
    message,
    color: tone,
    withBorder: true,
    autoClose: tone === 'good' && 5000,
    closeButtonProps: { 'aria-label': 'Dismiss' },
  });
}
