import { z } from 'zod';
import { MAX_MESSAGE_LENGTH, messageLength } from './limits';

export const SentMessage = z.object({
  id: z.uuid(),
  conversationId: z.uuid(),
  /** Its place in the conversation, counting from 1. */
  position: z.int(),
  senderUserId: z.uuid(),
  body: z.string(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type SentMessage = z.infer<typeof SentMessage>;

export const NewMessage = z.object({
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
export type NewMessage = z.infer<typeof NewMessage>;

export const MessagePlace = z.object({ conversationId: z.uuid(), position: z.int32().positive() });
export type MessagePlace = z.infer<typeof MessagePlace>;

export const Conversation = z.object({
  id: z.uuid(),
  clientProfileId: z.uuid(),
  /** The practitioner to a client, and the client to a practitioner. */
  partnerId: z.uuid(),
  partnerName: z.string(),
  /** For a child's conversation: the child to the guardian, and the guardian to the practitioner. */
  aside: z.string().nullable(),
  /** False once the two no longer work together. What was written stays readable. */
  open: z.boolean(),
  unread: z.int(),
  lastMessage: z.object({ preview: z.string(), sentAt: z.string(), mine: z.boolean() }).nullable(),
});
export type Conversation = z.infer<typeof Conversation>;
