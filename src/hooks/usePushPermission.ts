import { useQuery } from '@tanstack/react-query';
import type { PushPermission } from '@/platform/push';
import { getPlatform } from '@/platform/services';

interface PushPermissionState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Shows the system's prompt, or its settings once the prompt is blocked. */
  enablePush(): void;
}

/** Reads the permission again on each return to the foreground, such as from the system's settings. */
export function usePushPermission(): PushPermissionState {
  const { push } = getPlatform();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    staleTime: 0,
  });

  function enablePush(): void {
    if (permission === 'blocked') void push.openSettings();
    else void push.requestPermission().then(() => refetch());
  }

  return { permission, enablePush };
}
