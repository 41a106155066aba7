import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useAccount';

export function AdminAnswerHint(): ReactNode {
  return (
    <Text variant="small" color="mutedText">
      An admin of your company can answer this.
    </Text>
  );
}

/** The row of buttons that answer a request. A non-admin gets a hint instead. */
export function AnswerButtons({ children }: { children: ReactNode }): ReactNode {
  if (!useMember().isAdmin) return <AdminAnswerHint />;
  return (
    <Row gap="sm" wraps>
      {children}
    </Row>
  );
}
