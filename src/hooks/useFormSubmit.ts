import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError, describeError, type ErrorCode } from '@/api/errors';
import { describeFieldError } from '@/lib/fieldValidation';
import { hideSnackbar, showErrorSnackbar } from '@/store/snackbar';

type FieldsByErrorCode<Values extends FieldValues> = Partial<Record<ErrorCode, Path<Values>>>;

interface FormSubmit {
  submit(): void;
  isSubmitting: boolean;
}

/** Shows `error` beside the fields that it names. Returns false if it names none of the form's. */
function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  fieldsByErrorCode: FieldsByErrorCode<Values>,
): boolean {
  if (!(error instanceof ApiError)) return false;
  const mappedField = fieldsByErrorCode[error.problem.code];
  const fieldErrors = mappedField
    ? [{ field: mappedField, message: describeError(error) }]
    : (error.problem.errors ?? [])
        .map((fieldError) => ({
          field: fieldError.field.replace(/\..*/, '') as Path<Values>,
          message: describeFieldError(fieldError),
        }))
        .filter(({ field }) => field in form.getValues());

  fieldErrors.forEach(({ field, message }, index) =>
    form.setError(field, { message }, { shouldFocus: index === 0 }),
  );
  return fieldErrors.length > 0;
}

/**
 * Validates `form` and passes its values to `submitValues`, at most once at a time. A refusal is
 * shown beside its field, and any other failure in the snackbar. The input is kept.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  submitValues: (values: Values) => Promise<unknown>,
  fieldsByErrorCode: FieldsByErrorCode<Values> = {},
): FormSubmit {
  const isRunning = useRef(false);

  async function submitForm(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    hideSnackbar();
    try {
      await form.handleSubmit((values) => submitValues(values))();
    } catch (error) {
      if (!showFieldErrors(form, error, fieldsByErrorCode))
        showErrorSnackbar(error, () => void submitForm());
    } finally {
      isRunning.current = false;
    }
  }

  return { submit: () => void submitForm(), isSubmitting: form.formState.isSubmitting };
}
