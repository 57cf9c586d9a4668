import type { ReactNode } from 'react';
import { Sheet } from '@/ui/Sheet';
import { NoteEditor } from './NoteEditor';

interface NotesSheetProps {
  bookingId: string;
  open: boolean;
  onClose: () => void;
}

export function NotesSheet({ bookingId, open, onClose }: NotesSheetProps): ReactNode {
  return (
    <Sheet open={open} onClose={onClose} title="Private notes">
      <NoteEditor key={bookingId} bookingId={bookingId} />
    </Sheet>
  );
}
