import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useAcceptIntroduction, type Introduction } from '@/hooks/useIntroductions';

interface IntroduceButtonProps extends Pick<ButtonProps, 'style'> {
  introduction: Introduction;
}

/** Keeps the note while its sheet is closed, so give it the introduction's id as `key`. */
export function IntroduceButton({ introduction, style }: IntroduceButtonProps): ReactNode {
  const { id, requester, introducer, target } = introduction;
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ defaultValues: { note: '' } });
  const acceptIntroduction = useAcceptIntroduction(id);
  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    await acceptIntroduction.runAsync(values);
    setIsOpen(false);
  });

  return (
    <>
      <Button label="Introduce" style={style} onPress={() => setIsOpen(true)} />
      <Sheet title={`Introduce ${requester.name}`} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text color="secondaryText">
          {target.name} gets their link request, marked “Introduced by {introducer.name}”.
        </Text>
        <FormTextField
          control={form.control}
          name="note"
          label="Your words (optional)"
          placeholder="Say how you know them, and why the two should talk."
          hint="Both companies can read this."
          limits={FIELD_LIMITS.AcceptIntroductionRequest.note}
          hasCounter
          multiline
        />
        <Button label="Send introduction" size="large" isLoading={isSubmitting} onPress={submit} />
      </Sheet>
    </>
  );
}
