import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_QUERY_LENGTH } from '@/constants/search';
import { useCompanyMembers } from '@/hooks/useCompanyMembers';
import { useCompanyProfile } from '@/hooks/useCompanyProfile';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { MemberRow } from './MemberRow';

export function CompanyPeopleScreen({ companyId }: { companyId: string }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const members = useCompanyMembers(companyId, useDebouncedValue(searchText.trim()));
  const companyName = useCompanyProfile(companyId).data?.name;

  return (
    <Screen
      title={companyName ? `People at ${companyName}` : 'People'}
      backHref={`/companies/${companyId}`}
      toolbar={
        <SearchField
          label="Search people"
          placeholder="Name or job title"
          maxLength={MAX_QUERY_LENGTH}
          isLoading={members.query.isPlaceholderData}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList
        list={members}
        keyExtractor={({ id }) => id}
        renderItem={(member) => (
          <Card isPadded={false}>
            <MemberRow member={member} companyId={companyId} />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="Nobody found"
            message="Try another name or job title."
          />
        }
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}
