import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import type { CompanySummary } from '@/api/types';
import { CompanyLogo } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { RadioList } from '@/components/ui/RadioList';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestIntroduction } from '@/hooks/useIntroductions';

export interface IntroductionParties {
  target: Pick<CompanySummary, 'id' | 'name'>;
  /** The companies that are linked with both the caller's company and `target`. */
  introducers: Pick<CompanySummary, 'id' | 'name' | 'logoUrl'>[];
}

interface AskIntroductionSheetProps extends IntroductionParties {
  isOpen: boolean;
  onClose(): void;
}

/** Keeps the note while it is closed, so give it the target's id as `key`. */
export function AskIntroductionSheet({
  target,
  introducers,
  isOpen,
  onClose,
}: AskIntroductionSheetProps): ReactNode {
  const form = useForm({
    defaultValues: { introducerCompanyId: introducers[0]?.id ?? '', note: '' },
  });
  const requestIntroduction = useRequestIntroduction();
  const { submit, isSubmitting } = useFormSubmit(
    form,
    async (values) => {
      await requestIntroduction.runAsync({ ...values, targetCompanyId: target.id });
      form.reset();
      onClose();
    },
    { not_shared_connection: 'introducerCompanyId' },
  );
  const options = introducers.map((company) => ({
    value: company.id,
    label: company.name,
    leading: <CompanyLogo company={company} size={32} />,
  }));

  return (
    <Sheet title="Ask for introduction" isOpen={isOpen} onClose={onClose}>
      <Text color="secondaryText">
        If they agree, {target.name} gets your link request with their recommendation.
      </Text>
      <Controller
        control={form.control}
        name="introducerCompanyId"
        render={({ field, fieldState }) => (
          <RadioList
            label="Who to ask"
            options={options}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Your note"
        placeholder="Say why you’d like to meet."
        hint="Only the company you ask reads this."
        limits={FIELD_LIMITS.CreateIntroductionRequest.note}
        hasCounter
        multiline
      />
      <Button label="Send" size="large" isLoading={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
