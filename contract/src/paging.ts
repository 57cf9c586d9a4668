import { z } from 'zod';

export const offsetQuery = z.object({ offset: z.coerce.number().int().min(0).max(1_000_000).default(0) });

/** Null on the last page. */
export const nextOffsetField = z.int().nullable();

/** Cuts rows that were read with a limit of `size + 1`: the extra one only says that there are more. */
export function pageOf<Item>(
  rows: Item[],
  offset: number,
  size: number,
): { items: Item[]; nextOffset: number | null } {
  return { items: rows.slice(0, size), nextOffset: rows.length > size ? offset + size : null };
}
