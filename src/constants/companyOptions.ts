import { getCountryDataList } from 'countries-list';
import { ENUM_VALUES } from '@/api/generated/constants';
import { INDUSTRY_LABELS } from './labels';

export const INDUSTRY_OPTIONS = ENUM_VALUES.Industry.map((value) => ({
  value,
  label: INDUSTRY_LABELS[value],
}));

export const SIZE_BAND_OPTIONS = ENUM_VALUES.SizeBand.map((value) => ({
  value,
  label: `${value.replace('-', '–')} employees`,
}));

/** A country is also found by its code, its name in its own language and its other names. */
export const COUNTRY_OPTIONS = getCountryDataList()
  .map(({ iso2, name, native, alias = [] }) => ({
    value: iso2 as string,
    label: name,
    keywords: [iso2, native, ...alias],
  }))
  .sort((a, b) => a.label.localeCompare(b.label, 'en'));
