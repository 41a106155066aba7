import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { FIELD_LIMITS } from '@/api/generated/constants';
import type { CompanySummary } from '@/api/types';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { INDUSTRY_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { useCompanySearch } from '@/hooks/useCompanySearch';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { joinDetails } from '@/lib/text';
import { JoinRequestSheet } from './JoinRequestSheet';

/** Includes the country and the verified domain, which tell companies of one name apart. */
function describeCompany({ industry, city, country, verifiedDomain }: CompanySummary): string {
  return joinDetails(verifiedDomain ?? INDUSTRY_LABELS[industry], `${city}, ${country}`);
}

export function JoinCompanyScreen(): ReactNode {
  const [text, setText] = useState('');
  const [selectedCompany, setSelectedCompany] = useState<CompanySummary | null>(null);
  const query = useDebouncedValue(text.trim());
  const results = useCompanySearch({ query, scope: 'name' });
  const isApproximate = results.items[0]?.isApproximate ?? false;
  const createAction = {
    label: 'Create a company',
    href: `/setup/create?name=${encodeURIComponent(query)}`,
  };

  return (
    <Screen
      title="Join a company"
      backHref="/setup"
      toolbar={
        <SearchField
          label="Company name"
          value={text}
          onChangeText={setText}
          maxLength={FIELD_LIMITS.CreateCompanyRequest.name.maxLength}
          autoFocus
        />
      }
    >
      {query === '' ? (
        <ScreenScroll>
          <EmptyState
            icon={Search}
            title="Find your company"
            message="Search by its name, then ask its admins to let you in."
          />
        </ScreenScroll>
      ) : (
        <PagedList
          list={results}
          header={
            isApproximate && (
              <Text variant="small" color="mutedText">
                No company has that name. These names are similar.
              </Text>
            )
          }
          keyExtractor={(company) => company.id}
          renderItem={(company) => (
            <TouchableCard onPress={() => setSelectedCompany(company)}>
              <Row gap="sm">
                <CompanyIdentity company={company} subtitle={describeCompany(company)} />
                <Icon icon={ChevronRight} size={18} />
              </Row>
            </TouchableCard>
          )}
          {...(isApproximate && {
            ListFooterComponent: (
              <Button {...createAction} variant="ghost" style={{ marginTop: SPACING.md }} />
            ),
          })}
          emptyState={
            <EmptyState
              icon={SearchX}
              title="No company by that name"
              message="Check the spelling, or be the first to bring it to Firmkin."
              action={createAction}
            />
          }
        />
      )}
      {selectedCompany && (
        <JoinRequestSheet company={selectedCompany} onClose={() => setSelectedCompany(null)} />
      )}
    </Screen>
  );
}
