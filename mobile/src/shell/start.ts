import { resume, signIn } from '@/api/account';
import { errorMessage } from '@/api/errors';
import { useSignIn } from '@/api/identity';
import { startCrashReports } from '@/device/crash-reports';
import { prepareOfflineStart } from '@/device/offline-start';
import { takeSampleToken } from '@/device/sample-signin';
import { toast } from '@/ui/toast';
import './writes';

/** Finds out whose app this is. Whatever goes wrong, the user still reaches sign-in. */
export async function start(): Promise<void> {
  startCrashReports();
  prepareOfflineStart();
  try {
    const sampleToken = await takeSampleToken();
    await (sampleToken ? signIn(sampleToken) : resume());
  } catch (error) {
    toast(errorMessage(error), { tone: 'danger' });
  } finally {
    useSignIn.setState({ started: true });
  }
}
