import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Schemas } from '@/api/types';
import { ChipButton } from '@/components/ui/Chip';
import { SelectSheet, type SelectOption } from '@/components/ui/SelectSheet';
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

interface FilterChipProps {
  definition: FilterDefinition;
  value: string | undefined;
  onChange(value: string | undefined): void;
}

function FilterChip({ definition, value, onChange }: FilterChipProps): ReactNode {
  const { label, anyLabel, options } = definition;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ChipButton
        role="button"
        aria-checked={undefined}
        aria-label={`${label}: ${selectedLabel ?? anyLabel}`}
        label={selectedLabel ?? label}
        trailingIcon={ChevronDown}
        isSelected={selectedLabel !== undefined}
        onPress={openSheet}
      />
      <SelectSheet
        title={label}
        options={[{ value: '', label: anyLabel }, ...options]}
        value={value ?? ''}
        onChange={(selectedValue) => onChange(selectedValue || undefined)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface SearchFiltersProps {
  filters: Filters;
  onChange(name: keyof Filters, value: string | undefined): void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps): ReactNode {
  return (
    <Row wraps style={{ columnGap: 6 }}>
      {FILTER_DEFINITIONS.map((definition) => (
        <FilterChip
          key={definition.name}
          definition={definition}
          value={filters[definition.name]}
          onChange={(value) => onChange(definition.name, value)}
        />
      ))}
    </Row>
  );
}
