import { useState, type ReactNode } from 'react';
import { FIELD_LIMITS } from '@/api/generated/constants';
import type { CompanySummary } from '@/api/types';
import { NoteSheet } from '@/components/links/NoteSheet';
import { CompanyLogo } from '@/components/ui/Avatar';
import { RadioList } from '@/components/ui/RadioList';
import { Text } from '@/components/ui/Text';
import { useRequestIntroduction } from '@/hooks/useIntroductions';

export interface IntroductionParties {
  target: Pick<CompanySummary, 'id' | 'name'>;
  /** The companies that are linked with both the caller's company and `target`. */
  introducers: Pick<CompanySummary, 'id' | 'name' | 'logoUrl'>[];
}

export function AskIntroductionSheet({
  target,
  introducers,
  onClose,
}: IntroductionParties & { onClose(): void }): ReactNode {
  const [introducerCompanyId, setIntroducerCompanyId] = useState(introducers[0]?.id ?? '');
  const requestIntroduction = useRequestIntroduction();
  const options = introducers.map((company) => ({
    value: company.id,
    label: company.name,
    leading: <CompanyLogo company={company} size={32} />,
  }));

  return (
    <NoteSheet
      title="Ask for introduction"
      draftKey={`introductionRequest:${target.id}`}
      field={{
        name: 'note',
        label: 'Your note',
        placeholder: 'Say why you’d like to meet.',
        hint: 'Only the company you ask reads this.',
        limits: FIELD_LIMITS.CreateIntroductionRequest.note,
      }}
      submitLabel="Send"
      onSubmit={(note) =>
        requestIntroduction.runAsync({ introducerCompanyId, targetCompanyId: target.id, note })
      }
      onClose={onClose}
    >
      <Text color="secondaryText">
        If they agree, {target.name} gets your link request with their recommendation.
      </Text>
      <RadioList
        label="Who to ask"
        options={options}
        value={introducerCompanyId}
        onChange={setIntroducerCompanyId}
      />
    </NoteSheet>
  );
}
