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
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { NearbyPage } from '@/hooks/useNearby';
import { createStyles } from '@/hooks/useTheme';
import { formatCount, formatNumber } from '@/lib/text';
import { useNetworkStore } from '@/store/network';
import { setVisible, usePresenceStore } from '@/store/presence';
import { RangeRings } from './RangeRings';

const LOGO_COUNT = 4;

interface RangeCardProps {
  /** Of the company list. Undefined until it has loaded. */
  firstPage: NearbyPage | undefined;
  isSearching: boolean;
}

function RangeCount({ firstPage, isSearching }: RangeCardProps): ReactNode {
  const radiusKm = usePresenceStore((state) => state.radiusKm);
  const styles = useStyles();
  if (!firstPage) {
    return (
      <Column gap="xs" isFlexible>
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {isSearching ? 'Searching…' : 'Nearby'}
        </Text>
        <Text variant="small" color="secondaryText">
          Within {radiusKm} km
        </Text>
      </Column>
    );
  }

  const { companyCount = 0, personCount = 0, items } = firstPage;
  const noun = companyCount === 1 ? 'company' : 'companies';
  const details = `${formatCount(personCount, 'person', 'people')} within ${radiusKm} km`;
  return (
    <Column
      accessible
      role="status"
      aria-label={`${formatNumber(companyCount)} ${noun}, ${details}`}
      isFlexible
    >
      <Row align="baseline" wraps style={styles.countRow}>
        <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.count}>
          {formatNumber(companyCount)}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {noun}
        </Text>
      </Row>
      <Text variant="small" color="secondaryText">
        {details}
      </Text>
      {items.length > 0 && (
        <Row gap="xs" style={styles.logos}>
          {items.slice(0, LOGO_COUNT).map(({ company }) => (
            <CompanyLogo key={company.id} company={company} size={26} />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** Describes what the server holds, which follows the switch only after a request. */
function useVisibilityDescription(): string {
  const { isVisible, isDeletionPending, lastPingTime } = usePresenceStore();
  const isOffline = useNetworkStore((state) => state.isOffline);
  if (isVisible && isOffline && lastPingTime === 0)
    return 'You’ll be visible as soon as you’re back online.';
  if (isVisible) return 'Others see who you are and how far, never where.';
  if (isDeletionPending && isOffline) return 'You’ll be hidden as soon as you’re back online.';
  return 'When on, others see who you are and how far, never where.';
}

function VisibilitySwitch(): ReactNode {
  const isVisible = usePresenceStore((state) => state.isVisible);
  const description = useVisibilityDescription();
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
  const isNarrow = useIsNarrow();
  return (
    <Card isPadded={false}>
      <Row style={[styles.summary, isNarrow && styles.narrowSummary]}>
        <View style={[styles.rings, isNarrow && styles.narrowRings]}>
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
  rings: { width: 136, marginLeft: SPACING.sm },
  narrowSummary: { minHeight: 132, paddingVertical: SPACING.md },
  narrowRings: { width: 88, transform: [{ scale: 0.68 }] },
  countRow: { columnGap: 6 },
  logos: { marginTop: SPACING.md },
  count: { fontSize: 44, lineHeight: 48, letterSpacing: -1 },
}));
