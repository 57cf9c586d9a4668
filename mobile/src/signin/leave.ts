import { signOut } from '@/api/account';
import { client } from '@/api/client';
import { writeQueue } from '@/api/pending-writes';
import { confirm } from '@/ui/confirm';

function unsentWarning(): string | null {
  const count = writeQueue.writes.getState().length;
  if (count === 0) return null;
  const work = count === 1 ? 'One change has' : `${count} changes have`;
  return `${work} not reached your practice yet, and will be lost. To keep your work, connect first.`;
}

/** Signing out erases the device, so it asks first, and says so if that would lose work. */
export async function askToSignOut({ everywhere = false } = {}): Promise<void> {
  void writeQueue.flush();
  const warning = unsentWarning();
  const erases = everywhere
    ? 'Every phone and browser where you are signed in will need a new code.'
    : 'Your downloads and everything else saved on this device will be removed.';
  const agreed = await confirm({
    title: everywhere ? 'Sign out everywhere?' : 'Sign out?',
    message: warning ? `${warning}\n\n${erases}` : erases,
    confirmLabel: warning ? 'Sign out anyway' : 'Sign out',
    destructive: true,
  });
  if (!agreed) return;
  await signOut(everywhere ? () => client.POST('/auth/signout', { body: { everywhere } }) : undefined);
}
