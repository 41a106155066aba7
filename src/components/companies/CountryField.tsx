import type { ReactNode } from 'react';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { COUNTRY_OPTIONS } from '@/constants/companyOptions';

/** Its value is an ISO 3166-1 alpha-2 code. */
export function CountryField(
  props: Omit<SelectFieldProps<string>, 'label' | 'options'>,
): ReactNode {
  return <SelectField label="Country" options={COUNTRY_OPTIONS} {...props} />;
}
