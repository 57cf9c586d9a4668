import { sql } from 'kysely';
import type { Call, Entry } from './entry';
import type { Role } from './roles';
import type { World } from './world';

export interface Answer {
  status: number;
  text: string;
}

async function emit(world: World, role: Role, event: string, payload: unknown): Promise<Answer> {
  let socket = world.sockets[role];
  try {
    socket ??= await world.people[role].connect();
  } catch (error: any) {
    return { status: error.data.status, text: error.message };
  }
  const reply = await socket.emitWithAck(event, payload);
  return { status: reply.ok ? 200 : reply.status, text: JSON.stringify(reply) };
}

/** Settles what a role will send, so that sending it is the only thing left that could change a record. */
export async function ready(world: World, name: string, call: Call, role: Role) {
  const [method, target] = name.split(' ') as [string, string];
  const { params = [], query, body, standIn } = { ...call, ...(await call.byRole?.(role)) };
  return async (): Promise<Answer> => {
    if (method === 'EVENT') return emit(world, role, target, body);
    const unused = [...params];
    const path = `${target.replace(/:\w+/g, () => unused.shift()!)}?${new URLSearchParams(query)}`;
    const reply = await (standIn ?? world.people[role]).request(method, path, body);
    // What a stand-in is shown says nothing of what the role can see.
    return { status: reply.status, text: standIn && reply.status < 300 ? '' : JSON.stringify(reply.body) };
  };
}

export const arrange = async (world: World, entry: Entry): Promise<Call> =>
  (await entry.arrange?.(world)) ?? {};

export function verdict({ status, text }: Answer, { refusesWith }: Entry) {
  if (status < 300) return 'answered';
  return [401, 403, 404, refusesWith].includes(status) ? 'refused' : `${status} ${text}`;
}

/** Gives a function that reads a digest of every row of the first practice, table by table. */
export async function watchRows({ server, practiceId }: World) {
  // Jobs come and go by themselves, and a seat's lease is renewed by a timer.
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where attname = 'practice_id' and relkind = 'r' and relname <> 'jobs'`.execute(server.db);
  const practice = sql.lit(practiceId);
  const digest = (name: string, where = sql`practice_id = ${practice}`) => sql`
    select ${sql.lit(name)} as name, sum(hashtext((to_jsonb(t) - ${sql.lit(name === 'call_seats' ? 'seen_at' : '')})::text))::text as digest
    from ${sql.table(name)} t where ${where}`;
  const query = sql<{ name: string; digest: string }>`${sql.join(
    [
      ...rows.map(({ name }) => digest(name)),
      digest('practices', sql`id = ${practice}`),
      digest('users', sql`id in (select user_id from memberships where practice_id = ${practice})`),
    ],
    sql` union all `,
  )}`;
  return async () =>
    Object.fromEntries((await query.execute(server.db)).rows.map(({ name, digest }) => [name, digest]));
}

/** All that a role's socket has been sent. The server answers in order, so a round trip leaves none under way. */
export async function heardBy(world: World, role: Role) {
  const socket = world.sockets[role];
  await socket?.emitWithAck('message:read', {});
  return JSON.stringify(socket?.heard ?? []);
}
