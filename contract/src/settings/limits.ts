/** How long a deletion request can be undone. */
export const DELETION_UNDO_DAYS = 14;
