import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { NAVIGATION } from '@/constants/navigation';
import { useLayout } from '@/hooks/useLayout';
import { useUnreadNotificationCount } from '@/hooks/useUnreadNotificationCount';

/** The `Screen` of a tab. Without a sidebar, its header also has Search and Notifications. */
export function TabScreen({ actions, ...props }: ScreenProps): ReactNode {
  const { hasSidebar } = useLayout();
  const notificationCount = useUnreadNotificationCount();
  const { search, notifications } = NAVIGATION;
  return (
    <Screen
      {...props}
      hasTabBar
      actions={
        <>
          {actions}
          {!hasSidebar && <IconButton icon={search.icon} label={search.label} href={search.href} />}
          {!hasSidebar && (
            <IconButton
              icon={notifications.icon}
              label={notifications.label}
              href={notifications.href}
              badgeCount={notificationCount}
            />
          )}
        </>
      }
    />
  );
}
