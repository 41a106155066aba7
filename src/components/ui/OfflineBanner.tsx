import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { useNetworkStore } from '@/store/network';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner({ borderRadius }: { borderRadius?: number }): ReactNode {
  const colors = useColors();
  const isOffline = useNetworkStore((state) => state.isOffline);
  if (!isOffline) return null;
  return (
    <Row
      role="status"
      gap="sm"
      justify="center"
      wraps
      style={{ padding: SPACING.sm, borderRadius, backgroundColor: colors.warningTint }}
    >
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="label" color="warning">
        Offline
      </Text>
      <Text variant="small" color="secondaryText">
        Only saved content is shown
      </Text>
    </Row>
  );
}
