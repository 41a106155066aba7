import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { MatchingTags } from '@/components/matching/MatchingTags';
import { TouchableCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MAX_QUERY_LENGTH } from '@/constants/search';
import { SPACING } from '@/constants/theme';
import type { ApiList } from '@/hooks/useApiQuery';
import { hasSearchCriteria, useCompanySearch, type CompanySearch } from '@/hooks/useCompanySearch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { parseFilters, SearchFilters, type Filters } from './SearchFilters';

const EMPTY_FILTERS: Filters = { scope: undefined, industry: undefined, country: undefined };

function ResultCard({ company }: { company: Schemas['CompanySearchResult'] }): ReactNode {
  return (
    <TouchableCard href={`/companies/${company.id}`} style={{ gap: SPACING.md }}>
      <Row>
        <CompanyIdentity company={company} />
      </Row>
      <MatchingTags needs={company.matchingNeeds} offerings={company.matchingOfferings} />
    </TouchableCard>
  );
}

interface SearchResultsProps {
  list: ApiList<Schemas['CompanySearchResult']>;
  hasFilters: boolean;
}

function SearchResults({ list, hasFilters }: SearchResultsProps): ReactNode {
  return (
    <PagedList
      list={list}
      keyExtractor={({ id }) => id}
      renderItem={(company) => <ResultCard company={company} />}
      keyboardDismissMode="on-drag"
      header={
        list.items[0]?.isApproximate && (
          <Text role="status" variant="small" color="mutedText">
            No exact match. These names are similar.
          </Text>
        )
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No companies found"
          message={
            hasFilters
              ? 'Try fewer filters or another word.'
              : 'Try a shorter or more general word.'
          }
          action={
            hasFilters
              ? {
                  label: 'Clear filters',
                  variant: 'tinted',
                  onPress: () => router.setParams(EMPTY_FILTERS),
                }
              : undefined
          }
        />
      }
    />
  );
}

/** The search is kept in the route's parameters, so that it survives Back and a reload. */
export function SearchScreen(): ReactNode {
  const params = useLocalSearchParams<Partial<Record<keyof CompanySearch, string>>>();
  const [query, setQuery] = useState(String(params.query ?? ''));
  const filters = parseFilters(params);
  const search = { ...filters, query: useDebouncedValue(query) };
  const list = useCompanySearch(search);

  function changeQuery(text: string): void {
    setQuery(text);
    router.setParams({ query: text || undefined });
  }

  return (
    <Screen
      title="Search"
      backHref="/"
      isInSidebar
      toolbar={
        <>
          <SearchField
            label="Search companies"
            placeholder="Name, offering or need"
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={changeQuery}
            isLoading={list.query.isPlaceholderData}
            autoFocus={!params.query}
          />
          <SearchFilters
            filters={filters}
            onChange={(name, value) => router.setParams({ [name]: value })}
          />
        </>
      }
    >
      {hasSearchCriteria(search) ? (
        <SearchResults list={list} hasFilters={Object.values(filters).some(Boolean)} />
      ) : (
        <ScreenScroll>
          <EmptyState
            icon={Search}
            title="Find customers and suppliers"
            message="Search by a company’s name, or by something it offers or needs."
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
