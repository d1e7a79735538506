import { chatMessageSchema } from '@surimono/contracts/chat';
import { z } from 'zod';
import { conversationSchema, postChatMessage } from '@/api/chat';
import { defineOperation, type Operation } from './defineOperation';

/** What a bubble shows. Until it is sent, `attachmentPath` is local and `sentAt` is the device's time. */
const messageContentSchema = chatMessageSchema.omit({
  id: true,
  userId: true,
  senderRole: true,
  clientKey: true,
});
export type MessageContent = z.infer<typeof messageContentSchema>;

export const sendChatMessage = defineOperation({
  kind: 'sendChatMessage',
  payloadSchema: z.object({ conversation: conversationSchema, content: messageContentSchema }),
  retainsRefusedEntries: true,
  async sendRequest({ conversation, content }, { http, uploads, idempotencyKey }) {
    const { body, orderId } = content;
    const attachmentPath =
      content.attachmentPath && (await uploads.resolveStoragePath(content.attachmentPath));
    return postChatMessage(http, conversation, { body, orderId, attachmentPath }, idempotencyKey);
  },
});

export const chatOperations: Operation[] = [sendChatMessage];
