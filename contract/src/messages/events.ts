import type { ChatMessage, NewMessage, ReadMark } from './schemas';

export interface MessageClientEvents {
  'message:send': (message: NewMessage, acknowledge: (reply: unknown) => void) => void;
  'message:read': (mark: ReadMark, acknowledge: (reply: unknown) => void) => void;
}

export interface MessageServerEvents {
  'message:new': (message: ChatMessage) => void;
  'message:read': (mark: ReadMark) => void;
}
