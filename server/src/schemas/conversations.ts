import { z } from 'zod';
import { conversationIdSchema, messageSchema, sequenceSchema } from './messages.ts';
import { createCursorSchema, limitSchema, type TimeCursor } from './pagination.ts';
import { timestampInputSchema } from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

export const conversationParamsSchema = z.object({ conversationId: conversationIdSchema });

export const threadJoinRequestSchema = conversationParamsSchema.meta({ id: 'ThreadJoinRequest' });

export const conversationPageQuerySchema = z.object({
  limit: limitSchema,
  cursor: createCursorSchema<TimeCursor>(z.tuple([timestampInputSchema, conversationIdSchema])),
});

export const conversationSchema = z
  .object({
    id: z.string(),
    company: companySummarySchema,
    lastMessage: messageSchema
      .pick({
        senderCompanyId: true,
        senderUserId: true,
        senderName: true,
        text: true,
        meetingStatus: true,
        hiddenReason: true,
        sentAt: true,
      })
      .meta({ id: 'MessagePreview', description: '`text` holds the first 140 characters.' }),
    unreadCount: z.number().meta({ description: 'Counted up to 100.' }),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationDetailSchema = z
  .object({
    id: z.string(),
    company: companySummarySchema,
    canSend: z.boolean().meta({ description: 'False when the company is blocked or archived.' }),
    recipients: z
      .array(userSummarySchema.extend({ isDecisionMaker: z.boolean() }).meta({ id: 'Recipient' }))
      .meta({ description: 'The members to whom a message can be addressed.' }),
  })
  .meta({ id: 'ConversationDetail' });
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;

export const readPositionSchema = z
  .object({ sequence: sequenceSchema })
  .meta({ id: 'ReadPosition' });

export const unreadConversationsSchema = z
  .object({ unreadConversationCount: z.number() })
  .meta({ id: 'UnreadConversations' });
