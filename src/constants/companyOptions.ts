import englishNames from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';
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

type CountryCode = keyof typeof englishNames;

const OTHER_COUNTRY_NAMES: Partial<Record<CountryCode, string[]>> = {
  AE: ['UAE'],
  CZ: ['Czechia', 'Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales'],
  NL: ['Holland'],
  TR: ['Turkey', 'Türkiye'],
  US: ['USA', 'America'],
};

/** A country is also found by its code, its name in its own language and its other names. */
export const COUNTRY_OPTIONS = (Object.keys(englishNames) as CountryCode[])
  .map((code) => ({
    value: code as string,
    label: englishNames[code],
    keywords: [code, nativeNames[code], ...(OTHER_COUNTRY_NAMES[code] ?? [])],
  }))
  .sort((a, b) => a.label.localeCompare(b.label, 'en'));
