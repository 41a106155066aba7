import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { ENUM_VALUES, FIELD_LIMITS } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { RadioList } from '@/components/ui/RadioList';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateReport } from '@/hooks/useReports';

export interface ReportSubject {
  type: Schemas['ReportSubjectType'];
  id: string;
}

export interface ReportFormValues {
  reason: Schemas['ReportReason'];
  details: string;
}

const REASON_LABELS: Record<Schemas['ReportReason'], string> = {
  spam: 'Spam or a scam',
  impersonation: 'Pretending to be someone else',
  harassment: 'Harassment or abuse',
  illegal_content: 'Illegal content',
  other: 'Something else',
};

const REASON_OPTIONS = ENUM_VALUES.ReportReason.map((value) => ({
  value,
  label: REASON_LABELS[value],
}));

export function ReportForm({
  form,
  subject,
  onSent,
}: {
  form: UseFormReturn<ReportFormValues>;
  subject: ReportSubject;
  onSent(): void;
}): ReactNode {
  const createReport = useCreateReport();
  const { submit, isSubmitting } = useFormSubmit(form, async (values) => {
    await createReport.runAsync({ ...values, subjectType: subject.type, subjectId: subject.id });
    onSent();
  });

  return (
    <>
      <Controller
        control={form.control}
        name="reason"
        rules={{ required: 'Choose a reason.' }}
        render={({ field, fieldState }) => (
          <RadioList
            label="What’s wrong?"
            options={REASON_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        hint="Only Firmkin’s moderators see your report."
        limits={FIELD_LIMITS.CreateReportRequest.details}
        hasCounter
        multiline
      />
      <Button label="Send report" size="large" isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
