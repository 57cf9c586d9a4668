import { z } from 'zod';
import { idField } from '../fields';
import { MAX_MESSAGE_LENGTH, messageLength } from './limits';

export const sentMessageSchema = z.object({
  id: idField,
  conversationId: idField,
  /** Its place in the conversation, counting from 1. */
  position: z.int(),
  senderUserId: idField,
  body: z.string(),
  sentAt: z.string(),
  readAt: z.string().nullable(),
});
export type SentMessage = z.infer<typeof sentMessageSchema>;

export const newMessageSchema = z.object({
  /** Made on the device, so that sending it twice stores it once. */
  id: idField,
  conversationId: idField,
  body: z
    .string()
    .refine((body) => body.trim() !== '', 'Write a message first.')
    .refine(
      (body) => messageLength(body) <= MAX_MESSAGE_LENGTH,
      'A message can have up to 4,000 characters.',
    ),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const messagePlaceSchema = z.object({ conversationId: idField, position: z.int32().positive() });
export type MessagePlace = z.infer<typeof messagePlaceSchema>;

export const conversationSchema = z.object({
  id: idField,
  clientProfileId: idField,
  /** The practitioner to a client, and the client to a practitioner. */

  partnerName: z.string(),
  /** For a child's conversation: the child to the guardian, and the guardian to the practitioner. */
  aside: z.string().nullable(),
  /** False once the two no longer work together. What was written stays readable. */
  open: z.boolean(),
  unread: z.int(),
  lastMessage: z.object({ preview: z.string(), sentAt: z.string(), mine: z.boolean() }).nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** The newest messages, or those before a position, oldest first. */
export const conversationPageSchema = z.object({
  conversation: conversationSchema,
  messages: z.array(sentMessageSchema),
});
export type ConversationPage = z.infer<typeof conversationPageSchema>;
