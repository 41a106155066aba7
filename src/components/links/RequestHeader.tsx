import type { ComponentProps, ReactNode } from 'react';
import { CompanyLink } from '@/components/companies/CompanyIdentity';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatAge } from '@/lib/dates';

type RequestHeaderProps = ComponentProps<typeof CompanyLink> & { createdAt: string };

/** The company and age of a link request or an introduction. */
export function RequestHeader({ createdAt, ...linkProps }: RequestHeaderProps): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <CompanyLink {...linkProps} />
      <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.2}>
        {formatAge(createdAt)}
      </Text>
    </Row>
  );
}
