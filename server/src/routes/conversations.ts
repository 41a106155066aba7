import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  conversationDetailSchema,
  conversationPageQuerySchema,
  conversationParamsSchema,
  conversationSchema,
  readPositionSchema,
  unreadConversationsSchema,
} from '../schemas/conversations.ts';
import { historyQuerySchema, messageSchema } from '../schemas/messages.ts';
import { createPageSchema } from '../schemas/pagination.ts';
import { countUnreadConversations, markConversationRead } from '../services/conversationReads.ts';
import { getConversation, listConversations } from '../services/conversations.ts';
import { listMessages } from '../services/messageHistory.ts';

export const conversationRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/conversations',
      operationId: 'listConversations',
      summary: "List the company's conversations, latest message first",
      access: 'member',
      query: conversationPageQuerySchema,
      response: createPageSchema(conversationSchema),
    },
    ({ context, caller, query }) => listConversations(context, caller, query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/conversations/unread-count',
      operationId: 'countUnreadConversations',
      summary: 'Count the conversations that have a message unread by the caller',
      access: 'member',
      response: unreadConversationsSchema,
    },
    ({ context, caller }) => countUnreadConversations(context, caller),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/conversations/{conversationId}',
      operationId: 'getConversation',
      summary: 'Get the other company of a conversation, also before its first message',
      access: 'member',
      params: conversationParamsSchema,
      response: conversationDetailSchema,
    },
    ({ context, caller, params }) => getConversation(context, caller, params.conversationId),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/conversations/{conversationId}/messages',
      operationId: 'listMessages',
      summary: 'List messages newest first, or oldest first after a sequence',
      access: 'member',
      params: conversationParamsSchema,
      query: historyQuerySchema,
      response: createPageSchema(messageSchema),
    },
    ({ context, caller, params, query }) =>
      listMessages(context, caller, params.conversationId, query),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/conversations/{conversationId}/read-position',
      operationId: 'markConversationRead',
      summary: 'Mark the messages up to a sequence as read by the caller',
      access: 'member',
      params: conversationParamsSchema,
      body: readPositionSchema,
    },
    ({ context, caller, params, body }) =>
      markConversationRead(context, caller, params.conversationId, body.sequence),
  ),
];
