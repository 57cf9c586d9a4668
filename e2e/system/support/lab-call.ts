import { expect, type Page } from '@playwright/test';
import { mediaRoute } from '../../../bench/support/call-measures';
import { signInTab } from '../../support/app';
import { button, sampleCheckIn, watchCalls } from '../../support/call';
import type { Installation } from './installation';
import type { NetworkLab } from './network-lab';
import { openPractice } from './practice';

/** A real server in the lab's hub, and a session's two people on a phone each, at Device Check. */
export async function arrangeLabSession(lab: NetworkLab, installation: Installation) {
  const [herPhone, hisPhone] = [await lab.addPhone(), await lab.addPhone()];
  const server = await installation.serve({ lab });
  const { practitioner, client, bookSoon } = await openPractice(server.url, installation.mailbox);
  const booking = await bookSoon();
  await client.put(`/bookings/${booking.id}/check-in`, { ...sampleCheckIn, playAlertnessRecording: true });
  const [hers, his] = [await herPhone.newPage(), await hisPhone.newPage()];
  await Promise.all([watchCalls(hers), watchCalls(his)]);

  /** Opens the app afresh on both phones and goes in, by whichever way is open. */
  async function enter() {
    const goIn = async (page: Page, token: string) => {
      await signInTab(page, token, `/join/${booking.id}`, server.phoneUrl);
      await button(page, 'Enter waiting room').or(button(page, 'Rejoin')).click();
    };
    await Promise.all([goIn(hers, practitioner.token), goIn(his, client.token)]);
    await untilLinked();
  }

  /** The two connect while the client waits. */
  async function untilLinked() {
    for (const page of [hers, his]) await expect.poll(() => mediaRoute(page), { timeout: 30_000 }).not.toBeNull();
  }

  return { server, practitioner, client, booking, herPhone, hisPhone, hers, his, enter, untilLinked };
}
