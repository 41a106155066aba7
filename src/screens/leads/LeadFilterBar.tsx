import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '@/components/ui/FilterChip';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { MAX_QUERY_LENGTH } from '@/constants/search';
import { useLayout } from '@/hooks/useLayout';
import { OWNER_OPTIONS, type LeadFilterState } from './useLeadFilter';

interface LeadFilterBarProps {
  filter: LeadFilterState;
  isSearching: boolean;
}

/** The search field and the owner filter, on one line. */
export function LeadFilterBar({ filter, isSearching }: LeadFilterBarProps): ReactNode {
  const { hasSidebar } = useLayout();
  const ownerProps = {
    label: 'Owner',
    options: OWNER_OPTIONS,
    value: filter.owner,
    onChange: filter.setOwner,
  };
  return (
    <Row gap="sm" justify="space-between" wraps>
      <View style={[styles.search, hasSidebar && styles.wideControl]}>
        <SearchField
          label="Search leads"
          placeholder="Name or city"
          maxLength={MAX_QUERY_LENGTH}
          value={filter.searchText}
          isLoading={isSearching}
          onChangeText={filter.setSearchText}
        />
      </View>
      {hasSidebar ? (
        <View style={styles.wideControl}>
          <SegmentedControl {...ownerProps} />
        </View>
      ) : (
        <FilterChip {...ownerProps} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 148 },
  wideControl: { flexGrow: 0, flexBasis: 340 },
});
