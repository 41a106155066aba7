import type { ReactNode } from 'react';
import { FIELD_LIMITS } from '@/api/generated/constants';
import type { CompanySummary } from '@/api/types';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { Row } from '@/components/ui/Stack';
import { useRequestLink } from '@/hooks/useLinks';
import { NoteSheet } from './NoteSheet';

interface RequestLinkSheetProps {
  company: CompanySummary;
  onClose(): void;
}

export function RequestLinkSheet({ company, onClose }: RequestLinkSheetProps): ReactNode {
  const requestLink = useRequestLink();
  return (
    <NoteSheet
      title="Request link"
      draftKey={`linkRequest:${company.id}`}
      field={{
        name: 'note',
        label: 'Note (optional)',
        placeholder: 'Say where you met, or what you could do together.',
        limits: FIELD_LIMITS.CreateLinkRequest.note,
      }}
      submitLabel="Send request"
      onSubmit={(note) => requestLink.runAsync({ targetCompanyId: company.id, note })}
      onClose={onClose}
    >
      <Row>
        <CompanyIdentity company={company} />
      </Row>
    </NoteSheet>
  );
}
