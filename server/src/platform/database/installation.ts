import type { Cipher } from '../cipher';
import type { Config } from '../config';
import { SetupError } from '../refusal';
import type { Db } from './database';

/** Stops a start with the wrong key, or a demo and a real server from sharing a database. */
export async function claimInstallation(db: Db, mode: Config['mode'], cipher: Cipher): Promise<void> {
  await db
    .insertInto('installation')
    .values({ mode })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const stored = await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
  if (stored.mode !== mode) {
    throw new SetupError(
      mode === 'demo'
        ? 'This database holds a real practice, so the demo will not use it. Set another DATA_DIR or DATABASE_URL.'
        : 'This database holds the demo. Set another DATA_DIR or DATABASE_URL for a real practice.',
    );
  }
  const used = await db.selectFrom('secretKeys').select('id').execute();
  if (used.some(({ id }) => !cipher.keyIds.includes(id))) {
    throw new SetupError('SECRET_KEY is not the key that these records were encrypted with.');
  }
  const current = cipher.keyIds.slice(0, 1).map((id) => ({ id }));
  await db
    .insertInto('secretKeys')
    .values(current)
    .onConflict((clash) => clash.doNothing())
    .execute();
}
