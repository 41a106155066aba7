import { defineRoute, type Route } from '../http/defineRoute.ts';
import {
  notificationParamsSchema,
  notificationPreferencesSchema,
  notificationSchema,
  preferenceParamsSchema,
  registerPushTokenRequestSchema,
  unreadCountSchema,
  unsubscribeQuerySchema,
  updatePreferenceRequestSchema,
} from '../schemas/notifications.ts';
import { createPageSchema, timePageQuerySchema } from '../schemas/pagination.ts';
import {
  getPreferences,
  getUnsubscribePageUrl,
  unsubscribe,
  updatePreference,
} from '../services/notificationPreferences.ts';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/notifications.ts';
import { registerPushToken } from '../services/push.ts';

export const notificationRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/notifications',
      operationId: 'listNotifications',
      summary: "List the caller's notifications, newest first",
      access: 'user',
      query: timePageQuerySchema,
      response: createPageSchema(notificationSchema),
    },
    ({ context, caller, query }) => listNotifications(context, caller, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/notifications/unread-count',
      operationId: 'countUnreadNotifications',
      summary: "Count the caller's unread notifications",
      access: 'user',
      response: unreadCountSchema,
    },
    ({ context, caller }) => countUnreadNotifications(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/notifications/read',
      operationId: 'markAllNotificationsRead',
      summary: 'Mark every listed notification as read',
      access: 'user',
    },
    ({ context, caller }) => markAllNotificationsRead(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/notifications/{notificationId}/read',
      operationId: 'markNotificationRead',
      summary: 'Mark one notification as read',
      access: 'user',
      params: notificationParamsSchema,
    },
    ({ context, caller, params }) => markNotificationRead(context, caller, params.notificationId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/notification-preferences',
      operationId: 'getNotificationPreferences',
      summary: "Get the caller's preference for each category and channel",
      access: 'user',
      response: notificationPreferencesSchema,
    },
    ({ context, caller }) => getPreferences(context, caller),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/notification-preferences/{category}/{channel}',
      operationId: 'updateNotificationPreference',
      summary: 'Turn one channel of a category on or off',
      access: 'user',
      params: preferenceParamsSchema,
      body: updatePreferenceRequestSchema,
    },
    ({ context, caller, params, body }) =>
      updatePreference(context, caller, { ...params, ...body }),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/unsubscribe',
      operationId: 'unsubscribe',
      summary: 'Turn notification email off. Mail clients call this as defined by RFC 8058',
      access: 'public',
      query: unsubscribeQuerySchema,
      errors: { invalid_token: 410 },
    },
    ({ context, query }) => unsubscribe(context, query.token),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/unsubscribe',
      operationId: 'openUnsubscribePage',
      summary: 'Redirect a mail client without one-click support to the page that unsubscribes',
      access: 'public',
      query: unsubscribeQuerySchema,
      status: 303,
    },
    ({ context, query, response }) => {
      response.location(getUnsubscribePageUrl(context.config, query.token));
      return Promise.resolve();
    },
  ),
  defineRoute(
    {
      method: 'post',
      path: '/push-tokens',
      operationId: 'registerPushToken',
      summary: "Register the device's push token for this session",
      access: 'user',
      body: registerPushTokenRequestSchema,
    },
    ({ context, caller, body }) => registerPushToken(context, caller, body),
  ),
];
