import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { use, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { MemberContext } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useNotificationPreferences } from '@/hooks/useNotificationPreferences';
import { useMarkAllNotificationsRead, useNotifications } from '@/hooks/useNotifications';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useUnreadNotificationCount } from '@/hooks/useUnreadNotificationCount';
import { usePushOfferStore } from '@/store/pushOffer';
import { NotificationRow } from './NotificationRow';
import { PushNotice } from './PushNotice';

function useIsPushOffered(): boolean {
  const isAskable = usePushPermission().permission === 'askable';
  const isPushAvailable = useNotificationPreferences(isAskable).data?.isPushAvailable ?? false;
  const { isHydrated, isDismissed } = usePushOfferStore();
  return isAskable && isPushAvailable && isHydrated && !isDismissed;
}

function MarkAllReadButton(): ReactNode {
  const { hasSidebar } = useLayout();
  const markAllRead = useMarkAllNotificationsRead();
  const props = {
    icon: CheckCheck,
    label: 'Mark all as read',
    isLoading: markAllRead.isPending,
    onPress: () => markAllRead.run(),
  };
  return hasSidebar ? <Button {...props} variant="ghost" /> : <IconButton {...props} />;
}

export function NotificationsScreen(): ReactNode {
  const isMember = use(MemberContext) !== null;
  const list = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const isPushOffered = useIsPushOffered() && isMember;

  return (
    <Screen
      title="Notifications"
      backHref="/"
      isInSidebar={isMember}
      actions={
        <>
          {unreadCount > 0 && <MarkAllReadButton />}
          <IconButton
            icon={SlidersHorizontal}
            label="Notification preferences"
            href="/settings/notifications"
          />
        </>
      }
    >
      <PagedList
        list={list}
        keyExtractor={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        header={
          isPushOffered && (
            <PushNotice onDismiss={() => usePushOfferStore.setState({ isDismissed: true })} />
          )
        }
        emptyState={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Link requests, meetings and comments will appear here."
            action={
              isMember
                ? { label: 'Find companies', href: '/network' }
                : { label: 'Set up your company', href: '/setup' }
            }
          />
        }
      />
    </Screen>
  );
}
