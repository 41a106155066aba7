import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { SaveLeadButton } from '@/components/leads/SaveLeadButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useInterestedCompanies } from '@/hooks/useLeads';
import { formatAge } from '@/lib/dates';

type Interest = Schemas['InterestedCompany'];

const REASONS: Record<Interest['reasons'][number]['type'], { label: string; icon: LucideIcon }> = {
  message: { label: 'Messaged you', icon: MessageSquare },
  comment: { label: 'Commented on', icon: MessageCircle },
  like: { label: 'Liked', icon: Heart },
  profile_view: { label: 'Viewed your profile', icon: Eye },
};

function InterestCard({ interest }: { interest: Interest }): ReactNode {
  const { company, reasons, lastActivityAt } = interest;
  return (
    <Card gap="md">
      <Row>
        <CompanyLink company={company} />
      </Row>
      <Row gap="md" wraps>
        <Column gap="sm" style={styles.reasons}>
          {reasons.map(({ type, articleTitle }) => (
            <Row key={type} gap="sm">
              <Icon icon={REASONS[type].icon} size={16} />
              <Text variant="small" color="secondaryText" numberOfLines={2} style={{ flex: 1 }}>
                {REASONS[type].label}
                {articleTitle !== null && ` “${articleTitle}”`}
              </Text>
            </Row>
          ))}
        </Column>
        <Row gap="lg" justify="space-between" wraps style={styles.footer}>
          <Text variant="caption" color="mutedText">
            {formatAge(lastActivityAt)}
          </Text>
          <SaveLeadButton key={company.id} company={company} variant="tinted" />
        </Row>
      </Row>
    </Card>
  );
}

export function InterestedCompanies(): ReactNode {
  const list = useInterestedCompanies();
  return (
    <PagedList
      list={list}
      keyExtractor={({ company }) => company.id}
      renderItem={(interest) => <InterestCard interest={interest} />}
      header={
        list.items.length > 0 && (
          <Text variant="small" color="mutedText">
            Companies that noticed you in the past 30 days and aren’t leads yet.
          </Text>
        )
      }
      emptyState={
        <EmptyState
          icon={Sparkles}
          title="No new interest"
          message="Companies appear here when they like or comment on your articles, or message you."
          action={{ label: 'See suggestions', href: '/network?tab=suggestions', variant: 'tinted' }}
        />
      }
    />
  );
}

// The footer wraps below the reasons on a phone, and stays beside them in a wide window.
const styles = StyleSheet.create({
  reasons: { flexGrow: 100, flexShrink: 1, flexBasis: 300 },
  footer: { flexGrow: 1, flexShrink: 1 },
});
