import type { ReactNode } from 'react';
import { HistoryPrompt } from '@/practices/HistoryPrompt';
import { PendingClosure } from './PendingClosure';
import { ReminderOffer } from './ReminderOffer';

/** Questions about a client's account, for Home. Most days there are none. */
export function AccountPrompts(): ReactNode {
  return (
    <>
      <PendingClosure />
      <HistoryPrompt />
      <ReminderOffer />
    </>
  );
}
