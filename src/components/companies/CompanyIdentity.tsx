import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CompanySummary } from '@/api/types';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { INDUSTRY_LABELS } from '@/constants/labels';
import { RADII, SIZES } from '@/constants/theme';
import { joinDetails } from '@/lib/text';

interface CompanyIdentityProps {
  company: CompanySummary;
  /** Defaults to the industry and city. */
  subtitle?: string;
  logoSize?: number;
}

/** The logo, name and one line of detail with which every company row starts. Place it in a `Row`. */
export function CompanyIdentity({ company, subtitle, logoSize }: CompanyIdentityProps): ReactNode {
  return (
    <Row gap="md" isFlexible>
      <CompanyLogo company={company} size={logoSize} />
      <Column isFlexible>
        <Row gap="xs">
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {company.name}
          </Text>
          {company.verifiedDomain !== null && (
            <View role="img" aria-label={`Verified domain ${company.verifiedDomain}`}>
              <Icon icon={BadgeCheck} size={16} color="accentText" />
            </View>
          )}
        </Row>
        <Text variant="small" color="mutedText" numberOfLines={2}>
          {subtitle ?? joinDetails(INDUSTRY_LABELS[company.industry], company.city)}
        </Text>
      </Column>
    </Row>
  );
}

/** A `CompanyIdentity` that opens the company's profile. Place it in a `Row`. */
export function CompanyLink(props: CompanyIdentityProps): ReactNode {
  return (
    <Touchable href={`/companies/${props.company.id}`} style={styles.link}>
      <CompanyIdentity {...props} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  link: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    borderRadius: RADII.control,
  },
});
