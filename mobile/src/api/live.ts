import { SECOND } from '@hypno/contract/time';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchNetwork } from '@/device/network';
import { client } from './client';
import { onReachable, setReachable, useReachability } from './connection';
import { useSignIn } from './identity';
import { writeQueue } from './pending-writes';
import { refreshMissed, refreshTopics } from './query-client';
import { socket } from './socket';

const CHECK_EVERY = 5 * SECOND;

function catchUp(): void {
  void refreshMissed();
  void writeQueue.flush();
}

function socketToken(): string | null {
  const { account } = useSignIn.getState();
  return account?.identity.practice ? account.token : null;
}

/** Connects now, without waiting out the library's backoff. */
function reconnect(): void {
  socket.disconnect();
  const token = socketToken();
  socket.auth = { token };
  if (token) socket.connect();
}

/** Its outcome sets the connection's state. With a token, it also finds out whether that still stands. */
function probe(): void {
  (useSignIn.getState().account ? client.GET('/me') : client.GET('/health')).catch(() => undefined);
}

function check(): void {
  if (!useReachability.getState().reachable) return probe();
  // The library does not come back by itself once the server has closed or refused the socket.
  if (!socket.active) reconnect();
  void writeQueue.flush();
}

/** Keeps the socket, the cache and the pending writes in step with the server, until stopped. */
export function stayLive(): () => void {
  socket.on('changed', ({ topic }) => void refreshTopics(topic));
  socket.on('connect', () => {
    if (useReachability.getState().reachable) catchUp();
    else setReachable(true);
  });
  socket.on('connect_error', probe);
  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect') probe();
  });

  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') check();
  });
  const timer = setInterval(check, CHECK_EVERY);
  const stops = [
    watchNetwork((connected) => (connected ? check() : setReachable(false))),
    onReachable(() => {
      if (!socket.connected) reconnect();
      catchUp();
    }),
    useSignIn.subscribe(({ account }, before) => {
      if (account?.token !== before.account?.token) reconnect();
    }),
  ];
  reconnect();

  return () => {
    foreground.remove();
    clearInterval(timer);
    for (const stop of stops) stop();
    socket.disconnect();
  };
}
