import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FIELD_LIMITS } from '@/api/generated/constants';
import type { CompanySummary } from '@/api/types';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestLink } from '@/hooks/useLinks';

interface RequestLinkSheetProps {
  company: CompanySummary;
  isOpen: boolean;
  onClose(): void;
}

/** Keeps the note while it is closed, so give it the company's id as `key`. */
export function RequestLinkSheet({ company, isOpen, onClose }: RequestLinkSheetProps): ReactNode {
  const form = useForm({ defaultValues: { note: '' } });
  const requestLink = useRequestLink();
  const { submit, isSubmitting } = useFormSubmit(form, async ({ note }) => {
    await requestLink.runAsync({ targetCompanyId: company.id, note });
    form.reset();
    onClose();
  });

  return (
    <Sheet title="Request link" isOpen={isOpen} onClose={onClose}>
      <Row>
        <CompanyIdentity company={company} />
      </Row>
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Say where you met, or what you could do together."
        limits={FIELD_LIMITS.CreateLinkRequest.note}
        hasCounter
        multiline
      />
      <Button label="Send request" size="large" isLoading={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
