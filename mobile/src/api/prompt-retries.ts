import type { Socket } from 'socket.io-client';

/**
 * Ends a connection attempt that the library has given up on. It leaves the WebSocket connecting, and a
 * browser makes every later one to the same server wait behind that, long after the network is back.
 */
function abandonAttempt(socket: Socket): void {
  const { engine } = socket.io;
  if (engine && ['opening', 'closing'].includes(engine.readyState) && !engine.id) engine.transport.close();
}

/** Short tries catch a network the moment that it is back; a long one now and then suits a slow one. */
export function retryPromptly(socket: Socket): void {
  socket.io.timeout(4000);
  socket.io.on('error', () => abandonAttempt(socket));
  socket.io.on('close', () => abandonAttempt(socket));
  socket.io.on('reconnect_attempt', (count) => socket.io.timeout(count % 4 === 0 ? 4000 : 1500));
}
