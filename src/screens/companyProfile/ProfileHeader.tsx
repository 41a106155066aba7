import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import Link2 from 'lucide-react-native/icons/link-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { SaveLeadButton } from '@/components/leads/SaveLeadButton';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { COUNTRY_OPTIONS, SIZE_BAND_OPTIONS } from '@/constants/companyOptions';
import { INDUSTRY_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import type { CompanyProfile } from '@/hooks/useCompanyProfile';
import { createStyles } from '@/hooks/useTheme';
import { ProfileActions } from './ProfileActions';
import { ProfileBanner } from './ProfileBanner';

const LOGO_SIZE = 76;

const STATUS_CHIPS: Partial<Record<CompanyProfile['linkStatus'], ComponentProps<typeof Chip>>> = {
  own: { label: 'Your company' },
  linked: { label: 'Linked', icon: Link2, tone: 'success' },
  outgoing: { label: 'Request sent', icon: Clock, tone: 'warning' },
  incoming: { label: 'Wants to link', icon: Link2, tone: 'warning' },
};

function CompanyFacts({ profile }: { profile: CompanyProfile }): ReactNode {
  const styles = useStyles();
  const { industry, sizeBand, city, country } = profile;
  const countryName = COUNTRY_OPTIONS.find(({ value }) => value === country)?.label ?? country;
  const sizeLabel = SIZE_BAND_OPTIONS.find(({ value }) => value === sizeBand)?.label ?? sizeBand;
  const facts = [
    { icon: Briefcase, label: INDUSTRY_LABELS[industry] },
    { icon: Users, label: sizeLabel },
    { icon: MapPin, label: `${city}, ${countryName}` },
  ];
  return (
    <Row wraps style={styles.facts}>
      {facts.map(({ icon, label }) => (
        <Row key={label} style={styles.fact}>
          <Icon icon={icon} size={15} />
          <Text variant="small" color="mutedText" style={styles.factLabel}>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function ProfileHeader({ profile }: { profile: CompanyProfile }): ReactNode {
  const styles = useStyles();
  const { verifiedDomain, linkStatus, isReachable } = profile;
  const statusChip = STATUS_CHIPS[linkStatus];

  return (
    <Card isPadded={false}>
      <ProfileBanner companyId={profile.id} />
      <Column gap="md" style={styles.body}>
        <Row gap="sm" align="flex-start" justify="space-between">
          <View style={styles.logoFrame}>
            <CompanyLogo company={profile} size={LOGO_SIZE} />
          </View>
          {linkStatus !== 'own' && isReachable && (
            <SaveLeadButton company={profile} variant="ghost" style={styles.saveLead} />
          )}
        </Row>
        <Column gap="sm" style={styles.identity}>
          <Text variant="title">{profile.name}</Text>
          <CompanyFacts profile={profile} />
        </Column>
        {(statusChip !== undefined || verifiedDomain !== null) && (
          <Row gap="sm" wraps>
            {verifiedDomain !== null && (
              <Chip icon={BadgeCheck} tone="accent" label={`Verified: ${verifiedDomain}`} />
            )}
            {statusChip && <Chip {...statusChip} />}
          </Row>
        )}
        <ProfileActions profile={profile} />
      </Column>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  body: { padding: SPACING.lg, paddingTop: 0 },
  logoFrame: {
    marginTop: -LOGO_SIZE / 2,
    marginLeft: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  saveLead: { flexShrink: 1, marginTop: SPACING.xs, marginRight: -SPACING.md },
  facts: { columnGap: SPACING.md, rowGap: SPACING.xs },
  fact: { maxWidth: '100%', gap: 6 },
  factLabel: { flexShrink: 1, minWidth: 0 },
  identity: { marginTop: -SPACING.xs },
}));
