import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { FilterChip } from '@/components/ui/FilterChip';
import type { SelectOption } from '@/components/ui/SelectSheet';
import { Row } from '@/components/ui/Stack';
import { COUNTRY_OPTIONS, INDUSTRY_OPTIONS } from '@/constants/companyOptions';
import type { CompanySearch } from '@/hooks/useCompanySearch';

export type Filters = Omit<CompanySearch, 'query'>;

const SCOPE_OPTIONS: SelectOption<Schemas['SearchScope']>[] = [
  { value: 'name', label: 'Names' },
  { value: 'offering', label: 'Offerings' },
  { value: 'need', label: 'Needs' },
];

interface FilterDefinition {
  name: keyof Filters;
  label: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  options: SelectOption<string>[];
}

const FILTER_DEFINITIONS: FilterDefinition[] = [
  { name: 'scope', label: 'Search in', anyLabel: 'Everything', options: SCOPE_OPTIONS },
  { name: 'industry', label: 'Industry', anyLabel: 'Any industry', options: INDUSTRY_OPTIONS },
  { name: 'country', label: 'Country', anyLabel: 'Any country', options: COUNTRY_OPTIONS },
];

/** Reads the filters from the route's parameters, and ignores any value that is not an option. */
export function parseFilters(params: Partial<Record<keyof Filters, string>>): Filters {
  return {
    scope: SCOPE_OPTIONS.find(({ value }) => value === params.scope)?.value,
    industry: INDUSTRY_OPTIONS.find(({ value }) => value === params.industry)?.value,
    country: COUNTRY_OPTIONS.find(({ value }) => value === params.country)?.value,
  };
}

interface SearchFiltersProps {
  filters: Filters;
  onChange(name: keyof Filters, value: string | undefined): void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps): ReactNode {
  return (
    <Row wraps style={{ columnGap: 6 }}>
      {FILTER_DEFINITIONS.map(({ name, label, anyLabel, options }) => (
        <FilterChip
          key={name}
          label={label}
          options={[{ value: '', label: anyLabel }, ...options]}
          value={filters[name] ?? ''}
          onChange={(value) => onChange(name, value || undefined)}
        />
      ))}
    </Row>
  );
}
