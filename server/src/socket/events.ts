import { z } from 'zod';
import { threadJoinRequestSchema } from '../schemas/conversations.ts';
import { messageRequestSchema, messageSchema } from '../schemas/messages.ts';
import { authorizeConversation } from '../services/conversationAccess.ts';
import { sendMessage } from '../services/messageSending.ts';
import { defineEvent, type ClientEvent } from './defineEvent.ts';

export const clientEvents: ClientEvent[] = [
  // A socket receives `message:new` through its user's room, which is addressed by active
  // membership for each message. Joining checks access and gives the sequence to catch up to.
  defineEvent(
    {
      name: 'thread:join',
      payload: threadJoinRequestSchema,
      result: z.object({ lastSequence: z.number() }),
    },
    ({ context, caller, payload }) =>
      authorizeConversation(context, caller, payload.conversationId),
  ),

  defineEvent(
    {
      name: 'message:send',
      payload: messageRequestSchema,
      result: z.object({ message: messageSchema }),
      errorCodes: [
        'client_id_reused',
        'conversation_limit_reached',
        'meeting_already_answered',
        'own_meeting',
        'recipient_unavailable',
      ],
    },
    async ({ context, caller, payload }) => ({
      message: await sendMessage(context, caller, payload),
    }),
  ),
];
