import Link2 from 'lucide-react-native/icons/link-2';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import type { CompanySummary } from '@/api/types';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { SectionTitle } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Row } from '@/components/ui/Stack';
import { MAX_QUERY_LENGTH } from '@/constants/search';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useConnections } from '@/hooks/useConnections';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useNetworkCounts } from '@/hooks/useNetworkCounts';
import { getThreadHref } from '@/lib/conversationId';
import { formatCount } from '@/lib/text';
import { SUGGESTIONS_ACTION } from './suggestionsAction';

function ConnectionRow({ company }: { company: CompanySummary }): ReactNode {
  const ownCompanyId = useMember().company.id;
  const isArchived = company.status === 'archived';
  return (
    <Card style={{ padding: SPACING.md }}>
      <Row gap="sm">
        <CompanyLink company={company} subtitle={isArchived ? 'No longer on Firmkin' : undefined} />
        {!isArchived && (
          <IconButton
            icon={MessageSquare}
            label={`Message ${company.name}`}
            href={getThreadHref(ownCompanyId, company.id)}
          />
        )}
      </Row>
    </Card>
  );
}

export function ConnectionsPane(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const connections = useConnections(query);
  const connectionCount = useNetworkCounts()?.connectionCount;

  const header = (connectionCount !== 0 || searchText !== '') && (
    <>
      <SearchField
        label="Search connections"
        placeholder="Search by name or city"
        maxLength={MAX_QUERY_LENGTH}
        value={searchText}
        isLoading={connections.query.isPlaceholderData}
        onChangeText={setSearchText}
      />
      {query === '' && connectionCount !== undefined && (
        <SectionTitle>
          {formatCount(connectionCount, 'linked company', 'linked companies')}
        </SectionTitle>
      )}
    </>
  );
  const emptyState = query ? (
    <EmptyState
      icon={SearchX}
      title="No connections found"
      message={`None of your connections matches “${query}”.`}
      action={{
        label: 'Search all companies',
        variant: 'secondary',
        href: `/search?query=${encodeURIComponent(query)}`,
      }}
    />
  ) : (
    <EmptyState
      icon={Link2}
      title="No connections yet"
      message="Links belong to your company, so they stay when people move on."
      action={SUGGESTIONS_ACTION}
    />
  );

  return (
    <PagedList
      list={connections}
      header={header}
      keyExtractor={({ linkId }) => linkId}
      renderItem={({ company }) => <ConnectionRow company={company} />}
      emptyState={emptyState}
      keyboardDismissMode="on-drag"
    />
  );
}
