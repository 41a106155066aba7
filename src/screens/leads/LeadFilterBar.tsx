import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '@/components/ui/FilterChip';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { MAX_QUERY_LENGTH } from '@/constants/search';
import { useLayout } from '@/hooks/useLayout';
import { countLeads, type LeadList } from '@/hooks/useLeads';
import { OWNER_OPTIONS, type LeadFilterState } from './useLeadFilter';

interface LeadFilterBarProps {
  filter: LeadFilterState;
  /** The leads that pass `filter`, of any stage. */
  list: LeadList;
}

/** The search field and the owner filter, on one line. Renders nothing without any lead. */
export function LeadFilterBar({ filter, list }: LeadFilterBarProps): ReactNode {
  const { hasSidebar } = useLayout();
  const isFiltering = filter.owner !== 'anyone' || filter.searchText !== '' || filter.query !== '';
  if (!isFiltering && countLeads(list) === 0) return null;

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
          isLoading={list.query.isPlaceholderData}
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
