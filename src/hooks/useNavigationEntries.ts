import {
  NAVIGATION_SECTIONS,
  AVAILABILITY_LABELS,
  type BadgeName,
  type NavigationEntry,
  type NavigationSection,
} from '@/constants/navigation';
import { getPlatform } from '@/platform/services';
import { useMember } from './useAccount';
import { useIncomingRequestCount } from './useIncomingRequestCount';
import { useUnreadMessageCount } from './useUnreadMessageCount';
import { useUnreadNotificationCount } from './useUnreadNotificationCount';

/** The groups of the Menu tab and the sidebar, with the entries of the member's role. */
export function useNavigationSections(): NavigationSection[] {
  const { role } = useMember().membership;
  return NAVIGATION_SECTIONS.map((section) => ({
    ...section,
    entries: section.entries.filter(({ onlyFor }) => !onlyFor || onlyFor === role),
  }));
}

export function useBadgeCounts(): Record<BadgeName, number> {
  return {
    linkRequests: useIncomingRequestCount(),
    messages: useUnreadMessageCount(),
    notifications: useUnreadNotificationCount(),
  };
}

/** Returns "Available on web" or "Available on mobile" for an entry that this platform lacks. */
export function getAvailabilityLabel({ onlyOn }: NavigationEntry): string | undefined {
  return onlyOn && onlyOn !== getPlatform().kind ? AVAILABILITY_LABELS[onlyOn] : undefined;
}
