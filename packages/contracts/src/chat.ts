import { z } from 'zod';
import { createTextSchema, idSchema, storagePathSchema, timestampSchema } from './fields';
import { allowEmptyParameter } from './queryParameters';
import { roleSchema } from './users';

/*
 * A member's routes are under `/chat`. Staff reach the same `messages` and `read` routes of a
 * member's thread under `/staff/chat/threads/:userId`.
 */

export const MAX_MESSAGE_LENGTH = 4000;

export const chatMessageSchema = z.object({
  id: idSchema,
  /** The member whose thread holds the message. */
  userId: idSchema,
  senderRole: roleSchema,
  body: z.string(),
  attachmentPath: z.string().nullable(),
  attachmentWidthPx: z.int().nullable(),
  attachmentHeightPx: z.int().nullable(),
  orderId: idSchema.nullable(),
  orderNumber: z.string().nullable(),
  /** The `Idempotency-Key` that it was sent with, which matches it to an optimistic message. */
  clientKey: z.string().nullable(),
  /** Unique within the thread and increasing in commit order, so it is a gapless cursor. */
  sentAt: timestampSchema,
});

/**
 * `GET /chat/messages`. Both bounds are exclusive. With `since`, the result is the first messages
 * after it; otherwise the last messages, before `before` if that is given.
 */
export const chatMessagesQuerySchema = z.object({
  since: allowEmptyParameter(timestampSchema.optional()),
  before: allowEmptyParameter(timestampSchema.optional()),
});

/** Oldest first. `hasMore` refers to the direction of the query. */
export const chatMessagesSchema = z.object({
  items: z.array(chatMessageSchema),
  hasMore: z.boolean(),
});

/** `POST /chat/messages` */
export const sendChatMessageRequestSchema = z
  .object({
    body: createTextSchema(MAX_MESSAGE_LENGTH).default(''),
    attachmentPath: storagePathSchema.nullish(),
    orderId: idSchema.nullish(),
  })
  .refine(({ body, attachmentPath }) => body !== '' || Boolean(attachmentPath), {
    path: ['body'],
    message: 'is empty and there is no attachmentPath',
  });

/** `POST /chat/read`: marks the messages up to and including `sentAt` as read. */
export const markChatReadRequestSchema = z.object({ sentAt: timestampSchema });

/** `GET /chat/unread`: unread replies for a member, threads with unread messages for staff. */
export const chatUnreadSchema = z.object({ unreadCount: z.int() });

/** An item of `GET /staff/chat/threads?page=`: unanswered first, then most recently active. */
export const chatThreadSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  lastMessage: chatMessageSchema.pick({
    senderRole: true,
    body: true,
    attachmentPath: true,
    sentAt: true,
  }),
  unreadCount: z.int(),
  /** Set by a member's message. Cleared by a reply, or by the thread's `resolve` route. */
  isUnanswered: z.boolean(),
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatMessagesQuery = z.infer<typeof chatMessagesQuerySchema>;
export type ChatMessages = z.infer<typeof chatMessagesSchema>;
export type SendChatMessageRequest = z.infer<typeof sendChatMessageRequestSchema>;
export type ChatThread = z.infer<typeof chatThreadSchema>;
