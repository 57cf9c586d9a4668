import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Queries with lists of varying length have endless spellings, and each prepared one takes memory.
const MOST_STATEMENTS = 1000;

/** Prepares each query once per connection: planning under row security costs more than running. */
export function preparedPool(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  const nameOf = (text: string): string | undefined => {
    if (!names.has(text) && names.size < MOST_STATEMENTS) names.set(text, `statement${names.size}`);
    return names.get(text);
  };

  const wrap = (client: pg.PoolClient): PostgresPoolClient =>
    ({
      async query(text: string, values: unknown[]) {
        const isScript = values.length === 0 && !/^\s*(select|with)\b/i.test(text);
        const results = await client.query(isScript ? { text } : { name: nameOf(text), text, values });
        // A script of several statements answers with its last.
        return Array.isArray(results) ? results.at(-1) : results;
      },
      release: (discard?: boolean) => client.release(discard),
    }) as PostgresPoolClient;

  return {
    async connect() {
      const client = await pool.connect();
      const wrapper = wrappers.get(client) ?? wrap(client);
      wrappers.set(client, wrapper);
      return wrapper;
    },
    end: () => pool.end(),
  };
}
