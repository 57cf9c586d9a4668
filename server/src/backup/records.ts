// Rows travel as PostgreSQL's own text for a row, which both databases read back exactly.
import pg from 'pg';
import type { Database } from '../platform/database/database';

const BATCH_ROWS = 200;
const PASSING_TABLES = ['socket_attachments'];

export type Query = <Row>(text: string, values?: unknown[]) => Promise<Row[]>;
export type Batch = [table: string, row: string][];

export async function listTables(query: Query): Promise<string[]> {
  const tables = await query<{ name: string }>(`select tablename as name from pg_tables where schemaname = 'public' order by 1`);
  return tables.map(({ name }) => name).filter((name) => !PASSING_TABLES.includes(name));
}

export const queryOn =
  (session: pg.Pool | pg.PoolClient): Query =>
  async (text, values) =>
    (await session.query(text, values)).rows;

/** The entries of a snapshot that list the media to copy, each as its key and size in JSON. */
export const FILE_LIST = '(files)';

/**
 * Every row as of one moment: a single query sees a single snapshot. The cursor holds its result outside
 * any transaction, so the embedded database's one connection serves requests between batches.
 */
export async function* snapshotRows({ engine, pool }: Database): AsyncGenerator<Batch> {
  const client = engine === 'postgres' ? await pool.connect() : undefined;
  const query = queryOn(client ?? pool);
  const cursor = `backup_${crypto.randomUUID().replaceAll('-', '')}`;
  try {
    const selections = (await listTables(query)).map(
      (table) => `select ${pg.escapeLiteral(table)}, row(source.*)::text from ${pg.escapeIdentifier(table)} source`,
    );
    await query(`declare ${cursor} no scroll cursor with hold for
      select '${FILE_LIST}' as name, json_build_array(key, bytes)::text as content from media
      union all ${selections.join(' union all ')}`);
    for (;;) {
      const rows = await query<{ name: string; content: string }>(`fetch ${BATCH_ROWS} from ${cursor}`);
      if (rows.length === 0) return;
      yield rows.map(({ name, content }) => [name, content]);
    }
  } finally {
    // It is gone already if the connection was lost.
    await query(`close ${cursor}`).catch(() => {});
    client?.release();
  }
}

/** Read after the rows, so that no number in them is ahead of its sequence. */
export async function readSequences(query: Query): Promise<Record<string, string>> {
  const sequences = await query<{ name: string; value: string }>(
    `select sequencename as name, last_value::text as value from pg_sequences
     where schemaname = 'public' and last_value is not null`,
  );
  return Object.fromEntries(sequences.map(({ name, value }) => [name, value]));
}

export interface RowLoader {
  insert(batch: Batch): Promise<void>;
  finish(sequences: Record<string, string>): Promise<void>;
}

/** Loads rows in any order, exactly as they were: triggers rest, and foreign keys are checked at the end. */
export async function startLoading(query: Query): Promise<RowLoader> {
  const tables = (await listTables(query)).map(pg.escapeIdentifier);
  const keys = await query<{ owner: string; name: string; definition: string }>(
    `select conrelid::regclass::text as owner, quote_ident(conname) as name, pg_get_constraintdef(oid) as definition
     from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  const stored = await query<{ name: string; columns: string }>(
    `select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER' group by 1`,
  );
  for (const { owner, name } of keys) await query(`alter table ${owner} drop constraint ${name}`);
  for (const table of tables) await query(`alter table ${table} disable trigger user; truncate ${table}`);

  return {
    async insert(batch) {
      for (const { name, columns } of stored) {
        const rows = batch.flatMap(([table, row]) => (table === name ? [row] : []));
        if (rows.length === 0) continue;
        const table = `public.${pg.escapeIdentifier(name)}`;
        await query(
          `insert into ${table} (${columns}) overriding system value select ${columns} from unnest($1::${table}[])`,
          [rows],
        );
      }
    },
    async finish(sequences) {
      for (const [name, value] of Object.entries(sequences)) await query('select setval(quote_ident($1), $2)', [name, value]);
      for (const { owner, name, definition } of keys) await query(`alter table ${owner} add constraint ${name} ${definition}`);
      for (const table of tables) await query(`alter table ${table} enable trigger user; analyze ${table}`);
    },
  };
}
