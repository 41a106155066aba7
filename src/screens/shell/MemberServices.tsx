import { useMessageSync } from '@/hooks/useMessageSync';
import { usePendingScan } from '@/hooks/usePendingScan';
import { usePresencePings } from '@/hooks/usePresencePings';
import { usePushNotifications } from '@/hooks/usePushNotifications';

/** The work that continues on every screen for as long as the user is an active member. */
export function MemberServices(): null {
  useMessageSync();
  usePendingScan();
  usePresencePings();
  usePushNotifications();
  return null;
}
