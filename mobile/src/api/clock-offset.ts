export interface ClockSample {
  sentAt: number;
  receivedAt: number;
  serverTime: number;
}

/**
 * How far the server's clock is ahead of the device's. The server stamped its reply at some moment
 * between sending and receiving, so the offset moves only as far as a reply proves it wrong.
 */
export function correctOffset(offset: number, { sentAt, receivedAt, serverTime }: ClockSample): number {
  return Math.min(Math.max(offset, serverTime - receivedAt), serverTime - sentAt);
}
