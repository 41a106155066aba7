import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
      <Row gap="md" justify="flex-end" wraps>
        <Row gap="md" style={styles.identity}>
          {avatar}
          <Column isFlexible>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" color="mutedText">
              Blocked {formatDate(createdAt)}
            </Text>
          </Column>
        </Row>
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

// The button wraps below the name when the two do not fit side by side.
const styles = StyleSheet.create({ identity: { flexGrow: 1, flexShrink: 1, flexBasis: 200 } });
