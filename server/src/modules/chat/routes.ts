import {
  chatMessageSchema,
  chatMessagesQuerySchema,
  chatMessagesSchema,
  chatThreadSchema,
  chatUnreadSchema,
  markChatReadRequestSchema,
  sendChatMessageRequestSchema,
} from '@surimono/contracts/chat';
import { idSchema } from '@surimono/contracts/fields';
import { createPageSchema, pageQuerySchema } from '@surimono/contracts/paging';
import type { Role, User } from '@surimono/contracts/users';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { getIdempotencyKey, idempotencyHeadersSchema } from '../../http/idempotency';
import { NO_CONTENT_RESPONSE } from '../../http/responses';
import type { App } from '../../http/types';
import { listMessages, markMessagesRead, type Participant, sendMessage } from './messages';
import { countUnread, listThreads, resolveThread } from './threads';

type ThreadParams = { userId?: string };

const staffParamsSchema = z.object({ userId: idSchema });

const THREAD_ROUTES: Record<Role, { prefix: string; params: z.ZodType<ThreadParams> }> = {
  member: { prefix: '/chat', params: z.object({}) },
  staff: { prefix: '/staff/chat/threads/:userId', params: staffParamsSchema },
};

function registerThreadRoutes(app: App, database: Database, role: Role): void {
  const { prefix, params } = THREAD_ROUTES[role];

  function getParticipant(request: { user: User; params: ThreadParams }): Participant {
    const callerId = request.user.id;
    return { threadUserId: request.params.userId ?? callerId, callerId, role };
  }

  app.get(
    `${prefix}/messages`,
    {
      config: { access: role },
      schema: {
        params,
        querystring: chatMessagesQuerySchema,
        response: { 200: chatMessagesSchema },
      },
    },
    request => listMessages(database, getParticipant(request), request.query),
  );

  app.post(
    `${prefix}/messages`,
    {
      config: { access: role },
      schema: {
        params,
        headers: idempotencyHeadersSchema,
        body: sendChatMessageRequestSchema,
        response: { 200: chatMessageSchema },
      },
    },
    request =>
      sendMessage(database, getParticipant(request), request.body, getIdempotencyKey(request)),
  );

  app.post(
    `${prefix}/read`,
    {
      config: { access: role },
      schema: { params, body: markChatReadRequestSchema, response: NO_CONTENT_RESPONSE },
    },
    async (request, reply) => {
      await markMessagesRead(database, getParticipant(request), request.body.sentAt);
      return reply.status(204).send();
    },
  );
}

export function registerChatRoutes(app: App, { database }: Dependencies): void {
  registerThreadRoutes(app, database, 'member');
  registerThreadRoutes(app, database, 'staff');

  app.get(
    '/chat/unread',
    { config: { access: 'member' }, schema: { response: { 200: chatUnreadSchema } } },
    request => countUnread(database, request.user),
  );

  app.get(
    '/staff/chat/threads',
    {
      config: { access: 'staff' },
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(chatThreadSchema) },
      },
    },
    request => listThreads(database, request.query.page),
  );

  app.post(
    '/staff/chat/threads/:userId/resolve',
    {
      config: { access: 'staff' },
      schema: {
        params: staffParamsSchema,
        body: markChatReadRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ params, body }, reply) => {
      await resolveThread(database, params.userId, body.sentAt);
      return reply.status(204).send();
    },
  );
}
