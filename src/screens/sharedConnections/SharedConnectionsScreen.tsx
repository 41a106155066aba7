import type { ReactNode } from 'react';
import { FeatureGate } from '@/components/navigation/FeatureGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { NAVIGATION } from '@/constants/navigation';
import { useSharedConnections } from '@/hooks/useSuggestions';
import { CandidateCard } from './CandidateCard';

const { label, icon } = NAVIGATION.sharedConnections;

function CandidateList(): ReactNode {
  const list = useSharedConnections();
  return (
    <PagedList
      list={list}
      keyExtractor={({ company }) => company.id}
      renderItem={(candidate) => <CandidateCard candidate={candidate} />}
      header={
        list.items.length > 0 && (
          <Text variant="small" color="mutedText">
            Companies that are linked with your connections, but not with you yet.
          </Text>
        )
      }
      emptyState={
        <EmptyState
          icon={icon}
          title="No shared connections yet"
          message="Link with a company to see who else it’s linked with."
          action={{ label: 'See suggestions', href: '/network?tab=suggestions' }}
        />
      }
    />
  );
}

export function SharedConnectionsScreen(): ReactNode {
  return (
    <FeatureGate title={label} onlyOn="web">
      <Screen title={label} backHref="/menu" isInSidebar>
        <CandidateList />
      </Screen>
    </FeatureGate>
  );
}
