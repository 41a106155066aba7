import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import type { NearbyPage } from '@/hooks/useNearby';
import { createStyles } from '@/hooks/useTheme';
import { formatCount, formatNumber } from '@/lib/text';
import { useNetworkStore } from '@/store/network';
import { setVisible, usePresenceStore } from '@/store/presence';
import { RangeRings } from './RangeRings';

interface RangeCardProps {
  /** Undefined until the list has loaded. */
  counts: Pick<NearbyPage, 'companyCount' | 'personCount'> | undefined;
  isSearching: boolean;
}

function RangeCount({ counts, isSearching }: RangeCardProps): ReactNode {
  const radiusKm = usePresenceStore((state) => state.radiusKm);
  const styles = useStyles();
  if (!counts) {
    return (
      <Column gap="xs" isFlexible>
        <Text variant="title">{isSearching ? 'Searching…' : 'Nearby'}</Text>
        <Text variant="small" color="secondaryText">
          Within {radiusKm} km
        </Text>
      </Column>
    );
  }

  const { companyCount = 0, personCount = 0 } = counts;
  const noun = companyCount === 1 ? 'company' : 'companies';
  const details = `${formatCount(personCount, 'person', 'people')} within ${radiusKm} km`;
  return (
    <Column
      accessible
      role="status"
      aria-label={`${formatNumber(companyCount)} ${noun}, ${details}`}
      isFlexible
    >
      <Text
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {formatNumber(companyCount)}
      </Text>
      <Text variant="heading">{noun}</Text>
      <Text variant="small" color="secondaryText">
        {details}
      </Text>
    </Column>
  );
}

function VisibilitySwitch(): ReactNode {
  const { isVisible, isDeletionPending } = usePresenceStore();
  const isOffline = useNetworkStore((state) => state.isOffline);
  const description =
    !isVisible && isDeletionPending && isOffline
      ? 'You’ll be hidden as soon as you’re back online.'
      : 'Shows others your name, title, company and distance.';
  return (
    <SwitchRow
      label="Visible nearby"
      description={description}
      icon={isVisible ? Eye : EyeOff}
      value={isVisible}
      onChange={setVisible}
    />
  );
}

/** The count in range beside the rings, above the visibility switch. */
export function RangeCard(props: RangeCardProps): ReactNode {
  const styles = useStyles();
  const { company } = useMember();
  const { isVisible, radiusKm } = usePresenceStore();
  return (
    <Card isPadded={false}>
      <Row style={styles.summary}>
        <View style={styles.rings}>
          <RangeRings radiusKm={radiusKm} isPulsing={isVisible || props.isSearching}>
            <CompanyLogo company={company} size={44} />
          </RangeRings>
        </View>
        <RangeCount {...props} />
      </Row>
      <Divider />
      <VisibilitySwitch />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  // Reversed, so that the rings are drawn first and stay behind the text.
  summary: {
    minHeight: 164,
    flexDirection: 'row-reverse',
    overflow: 'hidden',
    padding: SPACING.lg,
  },
  rings: { width: '42%' },
  count: { fontSize: 48, lineHeight: 52, letterSpacing: -1.5 },
}));
