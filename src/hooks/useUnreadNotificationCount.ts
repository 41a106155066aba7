import type { Resource } from '@/api/types';
import { useApiQuery } from './useApiQuery';

/** A notification also changes with its subject: a decided request or a read thread is not unread. */
export const NOTIFICATION_RESOURCES: Resource[] = [
  'notifications',
  'account',
  'blocks',
  'conversations',
  'introductions',
  'links',
  'memberships',
];

export function useUnreadNotificationCount(): number {
  const { data } = useApiQuery('/notifications/unread-count', {
    dependsOn: NOTIFICATION_RESOURCES,
    isPersisted: true,
  });
  return data?.unreadCount ?? 0;
}
