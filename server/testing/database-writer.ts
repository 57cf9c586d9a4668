// A process for tests to kill: it commits rows to an embedded folder, and prints each one's number afterwards.
import { openEmbedded } from '../src/platform/database/database';

const { pool } = await openEmbedded({ folder: process.argv[2]! });
await pool.query('create table if not exists writes (id serial primary key, padding text)');
for (let count = 0; count < 100_000; count++) {
  const { rows } = await pool.query("insert into writes (padding) values (repeat('x', 1500)) returning id");
  console.log(rows[0].id);
}
