import type { ReactNode } from 'react';
import { PlatformUnavailableState } from '@/components/navigation/FeatureGate';
import { TabScreen } from '@/components/navigation/TabScreen';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScroll } from '@/components/ui/Screen';
import { NAVIGATION } from '@/constants/navigation';
import { getPlatform } from '@/platform/services';
import { LocationGate } from './LocationGate';
import { NearbyList } from './NearbyList';

export function DiscoveryScreen(): ReactNode {
  const { discovery, scan } = NAVIGATION;
  if (getPlatform().kind === 'web') {
    return (
      <TabScreen title={discovery.label}>
        <ScreenScroll>
          <PlatformUnavailableState title={discovery.label} onlyOn="phone" />
        </ScreenScroll>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={discovery.label}
      actions={<IconButton icon={scan.icon} label={scan.label} href={scan.href} />}
    >
      <LocationGate>
        <NearbyList />
      </LocationGate>
    </TabScreen>
  );
}
