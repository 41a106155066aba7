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

/** Reads the filters from the route's parameters, and ignores any value that is not an option. */
export function parseFilters(params: Partial<Record<keyof Filters, string>>): Filters {
  return {
    scope: SCOPE_OPTIONS.find(({ value }) => value === params.scope)?.value,
    industry: INDUSTRY_OPTIONS.find(({ value }) => value === params.industry)?.value,
    country: COUNTRY_OPTIONS.find(({ value }) => value === params.country)?.value,
  };
}

interface FilterChipProps<Value extends string> {
  label: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  options: SelectOption<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterChip<Value extends string>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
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
      <SelectSheet<Value | ''>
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
  onChange(changedFilters: Filters): void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps): ReactNode {
  return (
    <Row wraps style={{ columnGap: 6 }}>
      <FilterChip
        label="Search in"
        anyLabel="Names, offerings and needs"
        options={SCOPE_OPTIONS}
        value={filters.scope}
        onChange={(scope) => onChange({ scope })}
      />
      <FilterChip
        label="Industry"
        anyLabel="Any industry"
        options={INDUSTRY_OPTIONS}
        value={filters.industry}
        onChange={(industry) => onChange({ industry })}
      />
      <FilterChip
        label="Country"
        anyLabel="Any country"
        options={COUNTRY_OPTIONS}
        value={filters.country}
        onChange={(country) => onChange({ country })}
      />
    </Row>
  );
}
