import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ChipButton } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useMember } from '@/hooks/useAccount';
import { useSuggestions } from '@/hooks/useSuggestions';
import { useTabParam } from '@/hooks/useTabParam';
import { SuggestionCard } from './SuggestionCard';

type Filter = Schemas['SuggestionFilter'];

interface FilterOption {
  value: Filter;
  label: string;
  emptyTitle: string;
  /** Completes "Add …", for a company without the tags that this filter compares. */
  tagDescription: string;
}

const FILTERS: [FilterOption, ...FilterOption[]] = [
  {
    value: 'all',
    label: 'All',
    emptyTitle: 'No suggestions right now',
    tagDescription: 'what you offer and need',
  },
  {
    value: 'customers',
    label: 'Customers',
    emptyTitle: 'No customers to suggest',
    tagDescription: 'what you offer',
  },
  {
    value: 'suppliers',
    label: 'Suppliers',
    emptyTitle: 'No suppliers to suggest',
    tagDescription: 'what you need',
  },
];

function MissingTagsNotice({ tagDescription }: { tagDescription: string }): ReactNode {
  const { isAdmin } = useMember();
  return (
    <Notice
      icon={Tags}
      title={`${isAdmin ? 'Add' : 'Ask an admin to add'} ${tagDescription}`}
      message="Firmkin compares these tags with other companies’ to find customers and suppliers."
    >
      {isAdmin && <Button label="Add tags" href="/company-admin/profile" />}
    </Notice>
  );
}

export function SuggestionsPane(): ReactNode {
  const [filterValue, setFilterValue] = useTabParam('filter', FILTERS);
  const filter = FILTERS.find(({ value }) => value === filterValue) ?? FILTERS[0];
  const list = useSuggestions(filter.value);
  const { hasOwnOfferings = true, hasOwnNeeds = true } = list.query.data?.pages[0] ?? {};
  const hasTags = {
    all: hasOwnOfferings || hasOwnNeeds,
    customers: hasOwnOfferings,
    suppliers: hasOwnNeeds,
  }[filter.value];

  return (
    <PagedList
      list={list}
      keyExtractor={({ company }) => company.id}
      renderItem={(suggestion) => <SuggestionCard suggestion={suggestion} />}
      header={
        <>
          <Row
            role="radiogroup"
            aria-label="Show"
            wraps
            style={{ columnGap: 6, marginVertical: -SPACING.xs }}
          >
            {FILTERS.map((option) => (
              <ChipButton
                key={option.value}
                role="radio"
                label={option.label}
                isSelected={option === filter}
                onPress={() => setFilterValue(option.value)}
              />
            ))}
          </Row>
          {!hasTags && <MissingTagsNotice tagDescription={filter.tagDescription} />}
        </>
      }
      emptyState={
        <EmptyState
          icon={Sparkles}
          title={filter.emptyTitle}
          message="New matches appear as companies join and your network grows."
          action={{ label: 'Search companies', href: '/search', variant: 'tinted' }}
        />
      }
    />
  );
}
