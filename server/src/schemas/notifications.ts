import { z } from 'zod';
import {
  notificationCategory,
  notificationChannel,
  notificationType,
  pushPlatform,
} from '../db/tables/notifications.ts';
import { emailTokenSchema, idOutputSchema, idSchema, timestampSchema } from './primitives.ts';
import { companySummarySchema, userSummarySchema } from './summaries.ts';

const categorySchema = z.enum(notificationCategory.enumValues).meta({ id: 'NotificationCategory' });
const channelSchema = z.enum(notificationChannel.enumValues).meta({ id: 'NotificationChannel' });

export const notificationParamsSchema = z.object({ notificationId: idSchema });

export const notificationSchema = z
  .object({
    id: idOutputSchema,
    type: z.enum(notificationType.enumValues).meta({ id: 'NotificationType' }),
    category: categorySchema,
    subjectId: idOutputSchema,
    title: z.string(),
    body: z.string(),
    path: z.string().meta({ description: 'The route of the subject in the app.' }),
    actorCompany: companySummarySchema.nullable(),
    actorUser: userSummarySchema.nullable(),
    isUnread: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({
  unreadCount: z.number().meta({ description: 'At most 100.' }),
});

export const preferenceParamsSchema = z.object({
  category: categorySchema,
  channel: channelSchema,
});

export const updatePreferenceRequestSchema = z
  .object({ isEnabled: z.boolean() })
  .meta({ id: 'UpdateNotificationPreferenceRequest' });

const preferenceSchema = preferenceParamsSchema
  .extend({ isEnabled: z.boolean() })
  .meta({ id: 'NotificationPreference' });
export type NotificationPreference = z.infer<typeof preferenceSchema>;

export const notificationPreferencesSchema = z
  .object({
    /** One entry for each channel that a category uses. */
    preferences: z.array(preferenceSchema),
    isPushAvailable: z.boolean().meta({ description: 'Whether this server has a push sender.' }),
  })
  .meta({ id: 'NotificationPreferences' });
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const unsubscribeQuerySchema = z.object({ token: emailTokenSchema });

export const registerPushTokenRequestSchema = z
  .object({
    token: z
      .string()
      .max(1024)
      .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
    platform: z.enum(pushPlatform.enumValues),
  })
  .meta({ id: 'RegisterPushTokenRequest' });
export type RegisterPushTokenRequest = z.infer<typeof registerPushTokenRequestSchema>;
