import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { createOfflineError, describeError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { RowSkeletons } from '@/components/ui/Skeleton';
import { NAVIGATION } from '@/constants/navigation';
import { usePermission } from '@/hooks/usePermission';
import { formatTime } from '@/lib/dates';
import { isPositionApproximate } from '@/lib/distance';
import type { DevicePosition } from '@/platform/location';
import { useNetworkStore } from '@/store/network';
import { RADII_KM, setRadius, usePresenceStore } from '@/store/presence';

const REFRESH_FAILURE_TITLE = 'Can’t refresh nearby list';
const POSITION_FAILURE_TITLE = 'Can’t find your location';

interface NearbyStateProps {
  position: UseQueryResult<DevicePosition>;
  query: { data: unknown; error: Error | null; dataUpdatedAt: number; refetch(): unknown };
}

/** Says why the list on screen may be out of date or imprecise. */
export function NearbyNotice({ position, query }: NearbyStateProps): ReactNode {
  const radiusKm = usePresenceStore((state) => state.radiusKm);
  const isOffline = useNetworkStore((state) => state.isOffline);
  const { openSettings } = usePermission('location');
  if (!position.data || !query.dataUpdatedAt) return null;

  if (isOffline || query.error) {
    const message = `This is who was here at ${formatTime(new Date(query.dataUpdatedAt))}.`;
    return (
      <Notice
        tone="warning"
        icon={isOffline ? WifiOff : CircleAlert}
        title={REFRESH_FAILURE_TITLE}
        message={message}
      />
    );
  }
  if (position.isError) {
    const message = `Distances are from where you were at ${formatTime(new Date(position.dataUpdatedAt))}.`;
    return (
      <Notice tone="warning" icon={LocateOff} title={POSITION_FAILURE_TITLE} message={message} />
    );
  }
  if (!isPositionApproximate(position.data.accuracyMeters, radiusKm)) return null;
  return (
    <Notice
      tone="warning"
      title="Distances are approximate"
      message="Turn on precise location, or pick a larger radius."
    >
      <Button label="Open settings" variant="secondary" onPress={openSettings} />
    </Notice>
  );
}

/** Stands in for the rows while they load, after a failure, and when nobody is in range. */
export function NearbyPlaceholder({ position, query }: NearbyStateProps): ReactNode {
  const radiusKm = usePresenceStore((state) => state.radiusKm);
  const isOffline = useNetworkStore((state) => state.isOffline);

  if (!position.data && position.isError) {
    return (
      <EmptyState
        icon={LocateOff}
        title={POSITION_FAILURE_TITLE}
        message="Check that your phone’s location is on, or move near a window."
        action={{
          label: 'Try again',
          variant: 'secondary',
          onPress: () => void position.refetch(),
        }}
      />
    );
  }
  if (!query.data) {
    if (!query.error && !isOffline) return <RowSkeletons rowCount={3} />;
    return (
      <EmptyState
        icon={isOffline ? WifiOff : CircleAlert}
        title={REFRESH_FAILURE_TITLE}
        message={describeError(query.error ?? createOfflineError())}
        action={{ label: 'Try again', variant: 'secondary', onPress: () => query.refetch() }}
      />
    );
  }

  const largerRadiusKm = RADII_KM.find((candidateKm) => candidateKm > radiusKm);
  return (
    <EmptyState
      icon={Radar}
      title={`Nobody within ${radiusKm} km`}
      message="People appear here when they turn on Visible nearby."
      action={
        largerRadiusKm
          ? {
              label: `Search ${largerRadiusKm} km`,
              variant: 'tinted',
              onPress: () => setRadius(largerRadiusKm),
            }
          : { label: 'See suggestions', variant: 'tinted', href: NAVIGATION.network.href }
      }
    />
  );
}
