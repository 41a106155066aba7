import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

/** Asks for the password that the account has now, and lets a password manager fill it in. */
export function CurrentPasswordField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'limits'>,
): ReactNode {
  return (
    <FormTextField
      {...props}
      limits={FIELD_LIMITS.SignInRequest.password}
      secureTextEntry
      autoComplete="current-password"
    />
  );
}
