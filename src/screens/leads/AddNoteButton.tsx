import { randomUUID } from 'expo-crypto';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateLeadNote } from '@/hooks/useLeads';

/** Opens the note form. Closing the sheet keeps the text. */
export function AddNoteButton({ leadId }: { leadId: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [noteId, setNoteId] = useState(randomUUID);
  const form = useForm({ defaultValues: { body: '' } });
  const createNote = useCreateLeadNote(leadId);
  const { submit, isSubmitting } = useFormSubmit(form, async ({ body }) => {
    await createNote.runAsync({ id: noteId, body });
    setIsOpen(false);
    setNoteId(randomUUID());
    form.reset();
  });

  return (
    <>
      <Button
        label={form.formState.isDirty ? 'Finish note' : 'Add note'}
        icon={Pencil}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Add note" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <FormTextField
          control={form.control}
          name="body"
          limits={FIELD_LIMITS.CreateLeadNoteRequest.body}
          label="Note"
          hint="Only your company sees it."
          placeholder="What did they say, and what happens next?"
          hasCounter
          multiline
          autoFocus
        />
        <Button label="Save note" size="large" isLoading={isSubmitting} onPress={submit} />
      </Sheet>
    </>
  );
}
