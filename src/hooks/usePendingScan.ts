import { router } from 'expo-router';
import { useEffect } from 'react';
import { callApi } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { NAVIGATION } from '@/constants/navigation';
import { formatCount } from '@/lib/text';
import { useNetworkStore } from '@/store/network';
import { removeScan, useSavedScanStore } from '@/store/savedScans';
import { showSnackbar } from '@/store/snackbar';
import { useSupportLinks } from './useSupportLinks';

/** Opens the profile. The scan stays saved until the server has answered a request for it. */
export function openScan(companyId: string): void {
  router.push(`/companies/${companyId}`);
  callApi('get', '/companies/{companyId}', { params: { path: { companyId } } }).then(
    () => removeScan(companyId),
    (error: unknown) => isRefusal(error) && removeScan(companyId),
  );
}

function announceSavedScans(): void {
  const { scans } = useSavedScanStore.getState();
  const [latestScan] = scans;
  if (!latestScan) return;
  showSnackbar(`${formatCount(scans.length, 'scanned card')} ready to open.`, {
    label: 'Open',
    onPress: () =>
      scans.length === 1 ? openScan(latestScan.companyId) : router.navigate(NAVIGATION.scan.href),
  });
}

/** Offers the cards that were scanned offline, each time the server becomes reachable. */
export function usePendingScan(): void {
  // This also caches the web URL, which showing and scanning a card need while offline.
  const { isFetchedAfterMount, isSuccess } = useSupportLinks();
  const isOffline = useNetworkStore((state) => state.isOffline);
  const isReachable = isFetchedAfterMount && isSuccess && !isOffline;

  useEffect(() => {
    if (isReachable) announceSavedScans();
  }, [isReachable]);
}
