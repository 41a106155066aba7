import type { ReactNode } from 'react';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { AnswerButtons } from '@/components/links/AnswerButtons';
import { LinkActionButton } from '@/components/links/LinkActionButton';
import { LinkRequestNotes } from '@/components/links/LinkRequestNotes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useActionStyle } from '@/hooks/useActionStyle';
import type { Link } from '@/hooks/useLinks';
import { formatAge } from '@/lib/dates';

export function LinkRequestCard({ link }: { link: Link }): ReactNode {
  const buttonProps = { linkId: link.id, companyName: link.company.name, style: useActionStyle() };
  return (
    <Card gap="md">
      <Row gap="sm" align="flex-start">
        <CompanyLink company={link.company} />
        <Text variant="caption" color="mutedText">
          {formatAge(link.createdAt)}
        </Text>
      </Row>
      <LinkRequestNotes link={link} />
      {link.requesterCompanyId === link.company.id ? (
        <AnswerButtons key={link.id}><LinkActionButton {...buttonProps} action="accept" /><LinkActionButton {...buttonProps} action="decline" /></AnswerButtons>
      ) : (
        <Row>
          <LinkActionButton {...buttonProps} action="cancel" />
        </Row>
      )}
    </Card>
  );
}
