import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CompanySummary, Schemas } from '@/api/types';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { SaveLeadButton } from '@/components/leads/SaveLeadButton';
import { MatchReasons } from '@/components/matching/MatchReasons';
import { UserAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { getThreadHref } from '@/lib/conversationId';
import { formatDistance } from '@/lib/distance';
import { formatCount } from '@/lib/text';

function DistanceLine({
  distanceKm,
  detail,
}: {
  distanceKm: number;
  detail: string | false;
}): ReactNode {
  return (
    <Row gap="xs" wraps>
      <Row gap="xs">
        <Icon icon={MapPin} size={16} color="accentText" />
        <Text variant="label" color="accentText">
          {formatDistance(distanceKm)}
        </Text>
      </Row>
      {detail !== false && (
        <Text variant="small" color="secondaryText">
          · {detail}
        </Text>
      )}
    </Row>
  );
}

function BookmarkButton({ company }: { company: CompanySummary }): ReactNode {
  return <SaveLeadButton company={company} isIconOnly variant="ghost" style={styles.bookmark} />;
}

export function NearbyCompanyCard({ nearby }: { nearby: Schemas['NearbyCompany'] }): ReactNode {
  const { company, distanceKm, memberCount, reasons } = nearby;
  const ownCompanyId = useMember().company.id;
  return (
    <Card gap="md">
      <Row gap="sm">
        <CompanyLink company={company} />
        <BookmarkButton key={company.id} company={company} />
      </Row>
      <Row>
        <Column isFlexible>
          <DistanceLine
            distanceKm={distanceKm}
            detail={`${formatCount(memberCount, 'person', 'people')} here`}
          />
        </Column>
        <IconButton
          icon={MessageSquare}
          label={`Message ${company.name}`}
          color="accentText"
          href={getThreadHref(ownCompanyId, company.id)}
          style={styles.message}
        />
      </Row>
      <MatchReasons reasons={reasons} />
    </Card>
  );
}

export function NearbyPersonCard({ nearby }: { nearby: Schemas['NearbyPerson'] }): ReactNode {
  const { user, company, distanceKm, isDecisionMaker, reasons } = nearby;
  const ownCompanyId = useMember().company.id;
  return (
    <Card gap="md">
      <Row gap="sm">
        <Touchable
          href={getThreadHref(ownCompanyId, company.id, user.id)}
          accessibilityHint={`Opens a message to ${company.name}`}
          style={styles.link}
        >
          <Row gap="md">
            <UserAvatar user={user} size={48} />
            <Column isFlexible>
              <Text variant="strong" numberOfLines={2}>
                {user.displayName}
              </Text>
              {user.title !== '' && (
                <Text variant="small" color="mutedText" numberOfLines={2}>
                  {user.title}
                </Text>
              )}
              <Text variant="small" color="secondaryText" numberOfLines={2}>
                {company.name}
              </Text>
            </Column>
            <Icon icon={MessageSquare} size={22} color="accentText" />
          </Row>
        </Touchable>
        <BookmarkButton key={company.id} company={company} />
      </Row>
      <DistanceLine distanceKm={distanceKm} detail={isDecisionMaker && 'Decision maker'} />
      <MatchReasons reasons={reasons} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The icons, not their touch targets, align with the card's padding.
  bookmark: { marginRight: -SPACING.md },
  message: { marginRight: -SPACING.md, marginVertical: -SPACING.md },
  link: { flex: 1, minWidth: 0, borderRadius: RADII.control },
});
