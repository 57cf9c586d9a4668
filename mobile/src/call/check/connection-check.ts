import type { IceServer } from '@hypno/contract/call/schemas';
import { client, dataOf } from '@/api/client';
import { createPeer } from '@/device/capture';

export type ConnectionVerdict = 'good' | 'slow' | 'restricted' | 'offline';

const SLOW_MS = 700;
const RELAY_PATIENCE_MS = 5000;

/** Asks the practice's relay for an address, as a call would. No device is opened and no media sent. */
async function reachesRelay(iceServers: IceServer[]): Promise<boolean> {
  const peer = createPeer(iceServers);
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const found = new Promise<boolean>((resolve) => {
      timer = setTimeout(() => resolve(false), RELAY_PATIENCE_MS);
      peer.onicecandidate = ({ candidate }) => candidate?.candidate.includes(' typ relay') && resolve(true);
    });
    peer.createDataChannel('check');
    await peer.setLocalDescription(await peer.createOffer({}));
    return await found;
  } finally {
    clearTimeout(timer);
    peer.close();
  }
}

async function timedRequest(): Promise<{ ms: number; iceServers: IceServer[] }> {
  const startedAt = performance.now();
  const { iceServers } = await dataOf(client.GET('/ice-servers'));
  return { ms: performance.now() - startedAt, iceServers };
}

export async function checkConnection(): Promise<ConnectionVerdict> {
  try {
    // The first request may have had to open a connection, so the quicker of two counts.
    const [first, second] = [await timedRequest(), await timedRequest()];
    const hasRelay = second.iceServers.some(({ urls }) => urls.some((url) => url.startsWith('turn')));
    if (hasRelay && !(await reachesRelay(second.iceServers))) return 'restricted';
    return Math.min(first.ms, second.ms) > SLOW_MS ? 'slow' : 'good';
  } catch {
    return 'offline';
  }
}
