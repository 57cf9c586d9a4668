import { stringify } from 'csv-stringify/sync';

export type CsvColumns<Row> = Record<string, (row: Row) => string | null>;

/** Quoting every cell keeps it whole in spreadsheets that also split at semicolons or tabs. */
const OPTIONS = { record_delimiter: 'windows', escape_formulas: true, quoted: true } as const;

/** The mark at the start makes Excel read the file as UTF-8. */
export function csvHeader<Row>(columns: CsvColumns<Row>): string {
  return stringify([Object.keys(columns)], { ...OPTIONS, bom: true });
}

export function csvRows<Row>(columns: CsvColumns<Row>, rows: Row[]): string {
  const cells = Object.values(columns);
  return stringify(
    rows.map((row) => cells.map((cell) => cell(row))),
    OPTIONS,
  );
}
