import type { Invitation } from '@hypno/contract/clients/invitations';
import { shareText } from '@/device/share-text';
import { toast } from '@/ui/toast';

export async function shareInvitation({ link, code, email }: Invitation): Promise<void> {
  const message = `Here is your invitation to join my practice: ${link}\nSign in with ${email}. If the app asks for a code, it is ${code}.`;
  try {
    if ((await shareText(message)) === 'copied') toast('Invitation copied. Paste it into a message.');
  } catch {
    toast(`The link could not be shared. Give them the code ${code} instead.`, { tone: 'danger' });
  }
}
