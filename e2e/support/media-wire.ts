import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import type { Page } from '@playwright/test';

const LOOPBACK = '127.0.0.1';

/** Runs in the page. Swaps each of the other side's addresses for one on the wire, and hides the rest. */
function divertCandidates() {
  const { addIceCandidate, setRemoteDescription } = RTCPeerConnection.prototype as any;
  Object.assign(RTCPeerConnection.prototype, {
    async addIceCandidate(found: RTCIceCandidateInit) {
      const port = found.candidate?.match(/ udp \d+ 127\.0\.0\.1 (\d+) /)?.[1];
      if (!port) return;
      const diverted = await (window as any).wirePortFor(Number(port));
      return addIceCandidate.call(this, {
        ...found,
        candidate: found.candidate!.replace(` ${port} typ`, ` ${diverted} typ`),
      });
    },
    async setRemoteDescription(this: RTCPeerConnection, { type, sdp }: RTCSessionDescriptionInit) {
      await setRemoteDescription.call(this, { type, sdp: sdp!.replace(/^a=candidate.*\r\n/gm, '') });
      for (const [candidate] of sdp!.matchAll(/candidate:.*/g))
        await this.addIceCandidate({ candidate, sdpMLineIndex: 0 });
    },
  });
}

/**
 * Carries a call's real packets through this process, where a test can drop them without root. Playwright's
 * own offline mode cuts the socket but lets media pass.
 */
export class MediaWire {
  /** The share of packets to drop, from 0 to 1. */
  loss = 0;
  private readonly sockets: Socket[] = [];

  /** Call for both pages, before the app loads. */
  async attach(page: Page) {
    await page.exposeFunction('wirePortFor', (port: number) => this.forwardTo(port));
    await page.addInitScript(divertCandidates);
  }

  close() {
    this.loss = 1;
    for (const socket of this.sockets.splice(0)) socket.close();
  }

  private open(onPacket: (packet: Buffer, fromPort: number) => void) {
    const socket = createSocket(
      'udp4',
      (packet, { port }) => Math.random() >= this.loss && onPacket(packet, port),
    );
    this.sockets.push(socket);
    return socket.bind(0, LOOPBACK).unref();
  }

  private async forwardTo(target: number) {
    const onward = new Map<number, Socket>();
    const front = this.open((packet, sender) => {
      if (!onward.has(sender))
        onward.set(
          sender,
          this.open((reply) => front.send(reply, sender, LOOPBACK)),
        );
      onward.get(sender)!.send(packet, target, LOOPBACK);
    });
    await once(front, 'listening');
    return front.address().port;
  }
}
