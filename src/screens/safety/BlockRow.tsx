import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/dates';

interface BlockRowProps {
  name: string;
  avatar: ReactNode;
  createdAt: string;
  isLoading: boolean;
  onUnblock(): void;
}

export function BlockRow({
  name,
  avatar,
  createdAt,
  isLoading,
  onUnblock,
}: BlockRowProps): ReactNode {
  return (
    <Card style={{ padding: SPACING.md }}>
      <Row gap="md">
        {avatar}
        <Column isFlexible>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="mutedText">
            Blocked {formatDate(createdAt)}
          </Text>
        </Column>
        <Button
          label="Unblock"
          aria-label={`Unblock ${name}`}
          variant="secondary"
          isLoading={isLoading}
          onPress={() => onUnblock()}
        />
      </Row>
    </Card>
  );
}
