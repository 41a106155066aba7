import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { TextLimits } from '@/lib/fieldValidation';
import { useNetworkStore } from '@/store/network';
import { getNoteDraftText, setNoteDraftText } from '@/store/noteDrafts';

const OFFLINE_HINT = 'You’re offline. Your text stays here if you close this.';

interface NoteField extends Pick<TextFieldProps, 'label' | 'placeholder' | 'hint' | 'autoFocus'> {
  /** The field of the request body, so that a validation error appears beside the input. */
  name: 'note' | 'body';
  limits: TextLimits;
}

interface NoteSheetProps {
  title: string;
  draftKey: string;
  field: NoteField;
  submitLabel: string;
  onSubmit(text: string): Promise<unknown>;
  onClose(): void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** An open sheet with one note. The text is stored under `draftKey` until `onSubmit` resolves. */
export function NoteSheet({
  title,
  draftKey,
  field,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: NoteSheetProps): ReactNode {
  const form = useForm({ defaultValues: { [field.name]: getNoteDraftText(draftKey) } });
  const isOffline = useNetworkStore((state) => state.isOffline);
  const text = useWatch({ control: form.control, name: field.name });
  useEffect(() => setNoteDraftText(draftKey, text), [draftKey, text]);

  const { submit, isSubmitting } = useFormSubmit(form, async () => {
    await onSubmit(form.getValues(field.name));
    setNoteDraftText(draftKey, '');
    onClose();
  });

  return (
    <Sheet title={title} isOpen onClose={onClose}>
      {children}
      <FormTextField
        {...field}
        hint={isOffline ? OFFLINE_HINT : field.hint}
        control={form.control}
        hasCounter
        multiline
      />
      <Button label={submitLabel} size="large" isLoading={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
