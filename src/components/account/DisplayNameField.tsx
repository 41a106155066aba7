import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { FormTextField } from '@/components/ui/FormTextField';

interface DisplayNameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | undefined>;
  /** Moves the focus to the next field. */
  onSubmitEditing(): void;
}

export function DisplayNameField<Values extends FieldValues>(
  props: DisplayNameFieldProps<Values>,
): ReactNode {
  return (
    <FormTextField
      {...props}
      label="Full name"
      limits={FIELD_LIMITS.SignUpRequest.displayName}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
    />
  );
}
