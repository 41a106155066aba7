import type { ReactNode } from 'react';
import type { Schemas } from '@/api/types';
import { SelectField, type SelectFieldProps } from '@/components/ui/SelectField';
import { INDUSTRY_OPTIONS } from '@/constants/companyOptions';

export function IndustryField(
  props: Omit<SelectFieldProps<Schemas['Industry']>, 'label' | 'options'>,
): ReactNode {
  return <SelectField label="Industry" options={INDUSTRY_OPTIONS} {...props} />;
}
