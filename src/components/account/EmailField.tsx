import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

/** Its return key leads to the next field unless `returnKeyType` says otherwise. */
export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'limits'>,
): ReactNode {
  return (
    <FormTextField
      limits={FIELD_LIMITS.SignUpRequest.email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
