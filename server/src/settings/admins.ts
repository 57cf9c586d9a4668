import type { Work } from '../platform/work';

export function readAdmins({ db }: Work, practiceId: string): Promise<{ id: string; email: string }[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'email'])
    .where((is) => is.and({ practiceId, role: 'admin', status: 'active' }))
    .execute();
}

export async function mailAdmins(work: Work, practiceId: string, news: string): Promise<void> {
  for (const { email } of await readAdmins(work, practiceId)) {
    await work.sendMail({
      to: email,
      subject: 'A deletion request needs your decision',
      text: `${news}\n\nErase the records, or set how long you must keep them:\n${work.config.publicUrl}/manage`,
    });
  }
}
