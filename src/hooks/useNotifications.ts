import { callApi } from '@/api/client';
import { invalidateResources } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useApiList, type ApiList } from './useApiQuery';
import { NOTIFICATION_RESOURCES } from './useUnreadNotificationCount';

export function useNotifications(): ApiList<Schemas['Notification']> {
  return useApiList('/notifications', {
    dependsOn: [...NOTIFICATION_RESOURCES, 'articles', 'leads'],
    isPersisted: true,
  });
}

/** Reports no failure: the user has opened the subject, and the notification just stays unread. */
export function markNotificationRead(notificationId: string): void {
  callApi('post', '/notifications/{notificationId}/read', {
    params: { path: { notificationId } },
  }).then(
    () => invalidateResources(['notifications']),
    () => undefined,
  );
}

export function useMarkAllNotificationsRead(): ApiMutation {
  return useApiMutation({
    mutationFn: () => callApi('post', '/notifications/read'),
    changes: ['notifications'],
  });
}
