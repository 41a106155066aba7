import type { ReactNode } from 'react';
import { QuotedNote } from '@/components/links/QuotedNote';
import { RequestHeader } from '@/components/links/RequestHeader';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Row } from '@/components/ui/Stack';
import type { Tone } from '@/constants/theme';
import { useCloseIntroduction, type Introduction } from '@/hooks/useIntroductions';

const STATUS_CHIPS: Record<Introduction['status'], { label: string; tone: Tone }> = {
  pending: { label: 'Waiting for an answer', tone: 'warning' },
  accepted: { label: 'Introduced', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  cancelled: { label: 'Withdrawn', tone: 'neutral' },
};

export function OutgoingIntroductionCard({
  introduction,
}: {
  introduction: Introduction;
}): ReactNode {
  const { id, status, introducer, target } = introduction;
  const cancelIntroduction = useCloseIntroduction('cancel');

  return (
    <Card gap="md">
      <RequestHeader
        company={target}
        subtitle={`Through ${introducer.name}`}
        createdAt={introduction.createdAt}
      />
      <QuotedNote note={introduction.note} author={introduction.requestedBy} />
      <Row gap="sm" justify="space-between" wraps>
        <Chip {...STATUS_CHIPS[status]} />
        {status === 'pending' && (
          <ConfirmButton
            label="Withdraw"
            mutation={cancelIntroduction}
            subjectId={id}
            confirmation={{
              title: 'Withdraw this introduction?',
              message: `${introducer.name} will no longer see your request.`,
              confirmLabel: 'Withdraw',
            }}
          />
        )}
      </Row>
    </Card>
  );
}
