import Building from 'lucide-react-native/icons/building';
import Eye from 'lucide-react-native/icons/eye';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { SaveLeadButton } from '@/components/leads/SaveLeadButton';
import { RequestLinkButton } from '@/components/links/RequestLinkButton';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { NAVIGATION } from '@/constants/navigation';
import { useMember } from '@/hooks/useAccount';
import { useProfileViewers } from '@/hooks/useProfileViews';
import { getThreadHref } from '@/lib/conversationId';
import { formatAge } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { PeriodPicker, usePeriodParam } from './PeriodPicker';
import { StatTile } from './StatTile';

const TITLE = 'Profile Viewers';

function ViewerRow({ viewer }: { viewer: Schemas['ProfileViewer'] }): ReactNode {
  const ownCompany = useMember().company;
  const { company, linkState, viewCount, lastViewedAt } = viewer;
  return (
    <Card>
      <Row gap="lg" justify="space-between" wraps>
        <Row style={styles.leading}>
          <CompanyLink company={company} />
        </Row>
        <Column style={styles.views}>
          <Text variant="label">{formatCount(viewCount, 'view')}</Text>
          <Text variant="small" color="mutedText">
            {formatAge(lastViewedAt)}
          </Text>
        </Column>
        <Row gap="sm" style={styles.actions}>
          <RequestLinkButton
            company={company}
            linkState={linkState}
            variant="tinted"
            style={styles.linkButton}
          />
          <IconButton
            icon={MessageSquare}
            label={`Message ${company.name}`}
            variant="secondary"
            href={getThreadHref(ownCompany.id, company.id)}
          />
          <SaveLeadButton company={company} isIconOnly />
        </Row>
      </Row>
    </Card>
  );
}

function ProfileViewers(): ReactNode {
  const [period, setPeriod] = usePeriodParam();
  const viewers = useProfileViewers(period);
  const totals = viewers.query.data?.pages[0]?.totals;

  return (
    <Screen title={TITLE} backHref="/menu" isInSidebar>
      <PagedList
        list={viewers}
        keyExtractor={({ company }) => company.id}
        renderItem={(viewer) => <ViewerRow viewer={viewer} />}
        header={
          <>
            <Row gap="md" justify="space-between" wraps>
              <Text color="mutedText" style={styles.leading}>
                Companies that opened your profile, latest first.
              </Text>
              <PeriodPicker value={period} onChange={setPeriod} />
            </Row>
            {totals && totals.viewCount > 0 && (
              <Row gap="md" align="stretch" wraps>
                <StatTile icon={Building} label="Companies" value={totals.companyCount} />
                <StatTile icon={Eye} label="Views" value={totals.viewCount} />
              </Row>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={Eye}
            title="No views yet"
            message="Request links and publish articles to bring companies to your profile."
            action={{ label: 'Find companies', href: NAVIGATION.network.href }}
          />
        }
      />
    </Screen>
  );
}

export function ProfileViewersScreen(): ReactNode {
  return (
    <FeatureGate title={TITLE} onlyOn="web" isAdminOnly>
      <ProfileViewers />
    </FeatureGate>
  );
}

const styles = StyleSheet.create({
  leading: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
  views: { minWidth: 80 },
  actions: { flexShrink: 1 },
  linkButton: { flexShrink: 1, minWidth: 148 },
});
