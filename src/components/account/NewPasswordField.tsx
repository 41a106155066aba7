import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { FormTextField } from '@/components/ui/FormTextField';

const LIMITS = FIELD_LIMITS.SignUpRequest.password;

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | undefined>;
  label: string;
  onSubmit(): void;
}

/** The last field of a form that sets a password. */
export function NewPasswordField<Values extends FieldValues>({
  onSubmit,
  ...props
}: NewPasswordFieldProps<Values>): ReactNode {
  return (
    <FormTextField
      {...props}
      limits={LIMITS}
      hint={`At least ${LIMITS.minLength} characters. A few words work well.`}
      secureTextEntry
      autoCorrect={false}
      autoComplete="new-password"
      passwordRules={`minlength: ${LIMITS.minLength}; maxlength: ${LIMITS.maxLength};`}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
    />
  );
}
