import { createHmac } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { HUB_ADDRESS, withNetworkLab } from './support/network-lab';

// Given to the lab's own hub, to stand for a machine on the operator's private network.
const PRIVATE_ADDRESS = '10.77.0.1';

test('coturn relays for a live credential, but not for an expired one or to a private address', () =>
  withNetworkLab({}, async (lab) => {
    const { secret } = await lab.startTurn();
    await lab.hub.sh(`ip address add ${PRIVATE_ADDRESS}/32 dev bridge0`);
    const echo = lab.hub.start(['turnutils_peer', '-L', HUB_ADDRESS, '-L', PRIVATE_ADDRESS]);
    await echo.until(async () => (await lab.hub.sh('ss -Hlun')).includes(`${PRIVATE_ADDRESS}:3480`));

    function relayTo(peer: string, validForSec: number) {
      const user = `${Math.floor(Date.now() / 1000) + validForSec}:sample`;
      const password = createHmac('sha1', secret).update(user).digest('base64');
      return lab.hub.sh(
        `timeout 30 turnutils_uclient -c -n 3 -u ${user} -w ${password} -e ${peer} ${HUB_ADDRESS} 2>&1 || true`,
      );
    }

    const [allowed, toPrivate, expired] = await Promise.all([
      relayTo(HUB_ADDRESS, 600),
      relayTo(PRIVATE_ADDRESS, 600),
      relayTo(HUB_ADDRESS, -600),
    ]);
    expect(allowed).toContain('tot_recv_msgs=3');
    expect(toPrivate).toContain('Forbidden IP');
    expect(expired).toContain('Cannot complete Allocation');
  }));
