import type { CallClientEvents, CallServerEvents } from './call/events';
import type { MessageClientEvents, MessageServerEvents } from './messages/events';
import type { Topic } from './topics';

export type ClientEvents = CallClientEvents & MessageClientEvents;

export interface ServerEvents extends CallServerEvents, MessageServerEvents {
  changed: (change: { topic: Topic }) => void;
}
