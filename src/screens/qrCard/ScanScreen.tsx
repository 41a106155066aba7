import type { ReactNode } from 'react';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { PermissionGate } from '@/components/permissions/PermissionGate';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { NAVIGATION } from '@/constants/navigation';
import { RADII } from '@/constants/theme';
import { useSupportLinks } from '@/hooks/useSupportLinks';
import { SavedScans } from './SavedScans';
import { Viewfinder } from './Viewfinder';

const { menu, qrCard, scan } = NAVIGATION;

/** Needs no camera, so it also shows without the permission. */
function ScanFooter(): ReactNode {
  return (
    <>
      <SavedScans />
      <Button label="Show our card" icon={qrCard.icon} variant="secondary" href={qrCard.href} />
    </>
  );
}

function ScanContent(): ReactNode {
  const skeleton = (
    <Skeleton>
      <SkeletonBlock aspectRatio={1} borderRadius={RADII.sheet} />
    </Skeleton>
  );
  return (
    <ScreenScroll>
      <QueryView query={useSupportLinks()} skeleton={skeleton}>
        {({ webUrl }) => (
          <Column gap="lg">
            <Viewfinder webUrl={webUrl} />
            <Text color="mutedText" isCentered>
              Point the camera at a company’s QR card to open its profile.
            </Text>
          </Column>
        )}
      </QueryView>
      <ScanFooter />
    </ScreenScroll>
  );
}

export function ScanScreen(): ReactNode {
  return (
    <FeatureGate title="QR scanning" onlyOn="phone">
      <Screen title={scan.label} backHref={menu.href}>
        <PermissionGate
          feature="camera"
          title="Swap cards in a second"
          refusedTitle="Camera access is off"
          message="Firmkin needs the camera to read another company’s QR card. It takes no photos."
          graphic={
            <Card align="center" justify="center" style={{ aspectRatio: 16 / 9 }}>
              <Icon icon={scan.icon} size={88} color="accentText" />
            </Card>
          }
          footer={<ScanFooter />}
        >
          <ScanContent />
        </PermissionGate>
      </Screen>
    </FeatureGate>
  );
}
