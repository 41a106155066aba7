import type { ReactNode } from 'react';
import { AnswerButtons } from '@/components/links/AnswerButtons';
import { LinkActionButton } from '@/components/links/LinkActionButton';
import { LinkRequestNotes } from '@/components/links/LinkRequestNotes';
import { RequestHeader } from '@/components/links/RequestHeader';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { useActionStyle } from '@/hooks/useActionStyle';
import type { Link } from '@/hooks/useLinks';

export function LinkRequestCard({ link }: { link: Link }): ReactNode {
  const buttonProps = { linkId: link.id, companyName: link.company.name };
  const style = useActionStyle();
  return (
    <Card gap="md">
      <RequestHeader company={link.company} createdAt={link.createdAt} />
      <LinkRequestNotes link={link} />
      {link.requesterCompanyId === link.company.id ? (
        <AnswerButtons key={link.id}>
          <LinkActionButton {...buttonProps} action="accept" style={style} />
          <LinkActionButton {...buttonProps} action="decline" style={style} />
        </AnswerButtons>
      ) : (
        <Row key={link.id} justify="flex-end">
          <LinkActionButton {...buttonProps} action="cancel" />
        </Row>
      )}
    </Card>
  );
}
