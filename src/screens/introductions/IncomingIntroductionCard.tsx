import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { AnswerButtons } from '@/components/links/AnswerButtons';
import { QuotedNote } from '@/components/links/QuotedNote';
import { RequestHeader } from '@/components/links/RequestHeader';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useActionStyle } from '@/hooks/useActionStyle';
import { useCloseIntroduction, type Introduction } from '@/hooks/useIntroductions';
import { IntroduceButton } from './IntroduceButton';

const LOGO_SIZE = 44;

export function IncomingIntroductionCard({
  introduction,
}: {
  introduction: Introduction;
}): ReactNode {
  const { id, requester, target } = introduction;
  const actionStyle = useActionStyle();
  const declineIntroduction = useCloseIntroduction('decline');

  return (
    <Card gap="md">
      <Column gap="sm">
        <RequestHeader
          company={requester}
          logoSize={LOGO_SIZE}
          createdAt={introduction.createdAt}
        />
        <Row gap="md">
          <Column align="center" style={{ width: LOGO_SIZE }}>
            <Icon icon={ArrowDown} size={16} color="accentText" />
          </Column>
          <Text variant="small" color="accentText" style={{ flexShrink: 1 }}>
            would like to meet
          </Text>
        </Row>
        <Row>
          <CompanyLink company={target} logoSize={LOGO_SIZE} />
        </Row>
      </Column>
      <QuotedNote note={introduction.note} author={introduction.requestedBy} />
      <AnswerButtons>
        <IntroduceButton key={id} introduction={introduction} style={actionStyle} />
        <ConfirmButton
          label="Decline"
          style={actionStyle}
          mutation={declineIntroduction}
          subjectId={id}
          confirmation={{
            title: 'Decline this introduction?',
            message: `${requester.name} will be told. ${target.name} won’t learn that you were asked.`,
            confirmLabel: 'Decline introduction',
          }}
        />
      </AnswerButtons>
    </Card>
  );
}
