import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { validateLength, type TextLimits } from '@/lib/fieldValidation';
import { countCodePoints, formatNumber } from '@/lib/text';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | undefined>;
  /** From `FIELD_LIMITS`. */
  limits: TextLimits;
  hasCounter?: boolean;
}

export function LengthCounter({ text, maxLength }: { text: string; maxLength: number }): ReactNode {
  const length = countCodePoints(text);
  return (
    <Text variant="caption" color={length > maxLength ? 'error' : 'mutedText'}>
      {formatNumber(length)} / {formatNumber(maxLength)}
    </Text>
  );
}

/** A text field of a react-hook-form form. Text over the limit is reported, never cut off. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  limits,
  hasCounter,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    // The server trims every text except passwords.
    rules: {
      validate: (text: string = '') =>
        validateLength(props.secureTextEntry ? text : text.trim(), limits),
    },
  });
  const text: string = value ?? '';
  return (
    <TextField
      labelAccessory={hasCounter && <LengthCounter text={text} maxLength={limits.maxLength} />}
      autoCapitalize={props.secureTextEntry ? 'none' : 'sentences'}
      {...props}
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
