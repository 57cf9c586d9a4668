import { z } from 'zod';
import { MAX_MESSAGE_LENGTH, messageLength } from './limits';

export const messageSchema = z.object({
  id: z.uuid(),
  conversationId: z.uuid(),
  clientProfileId: z.uuid(),
  /** Its place in the conversation, counting from 1. */
  position: z.int(),
  senderUserId: z.uuid(),
  body: z.string(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type ChatMessage = z.infer<typeof messageSchema>;

export const newMessageSchema = z.object({
  /** Made on the device, so that sending it twice stores it once. */
  id: z.uuid(),
  conversationId: z.uuid(),
  body: z
    .string()
    .refine((body) => body.trim() !== '', 'Write a message first.')
    .refine(
      (body) => messageLength(body) <= MAX_MESSAGE_LENGTH,
      'A message can have up to 4,000 characters.',
    ),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const readMarkSchema = z.object({ conversationId: z.uuid(), position: z.int32().positive() });
export type ReadMark = z.infer<typeof readMarkSchema>;
