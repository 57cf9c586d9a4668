import type { ReactElement } from 'react';
import { Section } from './Section';

interface Props {
  caption: string;
  footnote?: string;
  rows: ReactElement[];
}

/** A section that is left out when it has no rows. */
export function RowSection({ rows, ...section }: Props): ReactElement | null {
  return rows.length > 0 ? <Section {...section}>{rows}</Section> : null;
}
