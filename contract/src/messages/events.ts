import type { Reply } from '../reply';
import type { MessagePlace, NewMessage, SentMessage } from './schemas';

export interface MessageClientEvents {
  'message:send': (message: NewMessage, acknowledge: (reply: Reply<SentMessage>) => void) => void;
  'message:read': (upTo: MessagePlace, acknowledge: (reply: Reply) => void) => void;
}

/** These carry no text: devices refetch it. */
export interface MessageServerEvents {
  'message:new': (place: MessagePlace) => void;
  'message:read': (upTo: MessagePlace) => void;
}
