import type { PackageCredit } from '@hypno/contract/payments/packages';
import { DAY, msBetween, shift } from '@hypno/contract/time';
import { conflict } from '../platform/refusal';
import type { Work } from '../platform/work';

const DAYS_FOR_A_RESTORED_CREDIT = 30;

/** The credits that can be spent, in the order in which they will be. */
export function readCredits({ db, now }: Work, clientProfileId: string): Promise<PackageCredit[]> {
  return db
    .selectFrom('packageCredits')
    .innerJoin('packages', 'packages.id', 'packageId')
    .selectAll('packageCredits')
    .select('packages.name as packageName')
    .where('clientProfileId', '=', clientProfileId)
    .where('remaining', '>', 0)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .execute();
}

async function addToCredit({ db }: Work, id: string, sessions: number): Promise<void> {
  await db
    .updateTable('packageCredits')
    .set((credit) => ({ remaining: credit('remaining', '+', sessions) }))
    .where('id', '=', id)
    .execute();
}

/** Gives the id of the credit that was spent. The caller holds the diary's lock. */
export async function spendCredit(work: Work, clientProfileId: string): Promise<string> {
  const [credit] = await readCredits(work, clientProfileId);
  if (!credit) throw conflict('no_credit', 'You have no session credits left.');
  await addToCredit(work, credit.id, -1);
  return credit.id;
}

export async function restoreCredit(work: Work, creditId: string): Promise<void> {
  const { id, ...credit } = await work.db
    .selectFrom('packageCredits')
    .selectAll()
    .where('id', '=', creditId)
    .executeTakeFirstOrThrow();
  if (msBetween(work.now, credit.expiresAt) > 0) return addToCredit(work, id, 1);
  // A row of its own, so that the package's other expired credits stay expired.
  await work.db
    .insertInto('packageCredits')
    .values({ ...credit, remaining: 1, expiresAt: shift(work.now, DAYS_FOR_A_RESTORED_CREDIT * DAY) })
    .execute();
}
