import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '@/api/queryClient';
import type { Permission } from '@/platform/permissions';
import { getPlatform } from '@/platform/services';
import { showSnackbar } from '@/store/snackbar';

export type DeviceFeature = 'location' | 'camera';

interface PermissionControls {
  query: UseQueryResult<Permission>;
  requestPermission(): void;
  openSettings(): void;
}

/** Reads the permission again on each return to the foreground, such as from system settings. */
export function usePermission(feature: DeviceFeature): PermissionControls {
  const service = getPlatform()[feature];
  const queryKey = ['permission', feature];
  return {
    query: useQuery({ queryKey, queryFn: () => service.getPermission(), staleTime: 0 }),
    requestPermission() {
      service.requestPermission().then(
        (permission) => queryClient.setQueryData(queryKey, permission),
        () => showSnackbar('Couldn’t ask for access. Allow it in your phone’s settings.'),
      );
    },
    openSettings() {
      service.openSettings().catch(() => showSnackbar('Couldn’t open your phone’s settings.'));
    },
  };
}
